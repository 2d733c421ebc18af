import { getBOMEncoding } from '@exodus/bytes/encoding.js';
import Papa from 'papaparse';
import { createSpreadsheetError, MAX_SHEET_ROWS, type Sheet } from './sheet';

const DELIMITERS = [',', ';', '\t', '|'];
const CONTENT_PATTERN = /[\p{L}\p{N}]/u;

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw createSpreadsheetError('spreadsheet_unreadable');
  }
}

function parseCsv(text: string, delimiter: string): Sheet {
  // Splitting at LF and trimming the cells also reads files that mix LF with CRLF.
  const newline = text.includes('\n') ? '\n' : '\r';
  const { data, errors, meta } = Papa.parse<string[]>(text, {
    delimiter,
    newline,
    preview: MAX_SHEET_ROWS,
    // Fast mode splits the whole text before it applies `preview`.
    fastMode: false,
  });
  if (meta.truncated && CONTENT_PATTERN.test(text.slice(meta.cursor))) {
    throw createSpreadsheetError('spreadsheet_row_limit');
  }
  const malformedIndexes = new Set(errors.map(({ row }) => row));
  const rows = data.map((cells, index) => ({
    rowNumber: index + 1,
    cells: cells.map((cell) => cell.trim()),
    hasUnbalancedQuote: malformedIndexes.has(index),
  }));
  return { name: null, rows };
}

/** Returns one sheet per delimiter. Title rows defeat delimiter guessing, so the header decides. */
export function readCsv(bytes: Uint8Array): Sheet[] {
  const text = decodeText(bytes);
  if (text.includes('\0')) throw createSpreadsheetError('spreadsheet_unreadable');
  return DELIMITERS.map((delimiter) => parseCsv(text, delimiter));
}
