import Papa from 'papaparse';

type CsvValue = string | number | null;

// A leading apostrophe is escaped too, so that `unescapeCsvText` is an exact inverse.
const ESCAPED_PREFIX_PATTERN = /^[=+\-@\t\r']/;

/** Prefixes formula-like text with an apostrophe. Excel needs the byte-order mark to read UTF-8. */
export function formatCsv(rows: CsvValue[][]): string {
  return `${Papa.BYTE_ORDER_MARK}${Papa.unparse(rows, { escapeFormulae: ESCAPED_PREFIX_PATTERN })}\r\n`;
}

/** Removes the apostrophe that `formatCsv` adds, and keeps any other, as in `'t Hoen`. */
export function unescapeCsvText(text: string): string {
  return text.startsWith("'") && ESCAPED_PREFIX_PATTERN.test(text.slice(1)) ? text.slice(1) : text;
}

export function buildCsvHeaders(fileName: string): Record<string, string> {
  return {
    'Content-Type': 'text/csv; charset=utf-8',
    'Content-Disposition': `attachment; filename="${encodeURIComponent(fileName)}"`,
  };
}
