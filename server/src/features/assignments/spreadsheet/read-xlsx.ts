import { LIMITS } from '@berthbook/domain/limits';
import { Unzip, UnzipInflate, zipSync } from 'fflate';
import readWorkbook from 'read-excel-file/node';
import { ApiError } from '../../../core/api-error';
import { createSpreadsheetError, MAX_SHEET_ROWS, type Sheet } from './sheet';

// Deflate expands about 1,000 times at most, so one chunk overshoots the size limit by about 4 MiB.
const ZIP_CHUNK_BYTES = 4096;
const MAX_WORKBOOK_CELLS = 2_000_000;
/** Excel's longest cell has 32,767 characters, and escaping one takes up to 8. */
const MAX_XML_TOKEN_LENGTH = 256 * 1024;
const COLUMN_LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

const WORKBOOK_PART_PATTERN = /^(?!xl\/externalLinks\/|customXml\/).*\.(xml|rels)$/;
const EMPTY_CELL_PATTERN = /<(\w+:)?c\s[^<>]*(\/>|><\/(\w+:)?c>)\s*/g;
const EMPTY_ROW_PATTERN = /<(\w+:)?row\s[^<>]*(\/>|>\s*<\/(\w+:)?row>)\s*/g;
const ERROR_CELL_PATTERN = /(<(?:\w+:)?c\s[^<>]*\bt=)"e"/g;
const ADDRESS_PATTERN = /\sr\s*=\s*["']([A-Z]*)([^"']*)/g;
/** A comment, CDATA section, processing instruction, tag or text node. An unclosed one runs to the end. */
const XML_TOKEN_PATTERN =
  /<!--.*?(?:-->|$)|<!\[CDATA\[.*?(?:\]\]>|$)|<\?.*?(?:\?>|$)|<(?:[^>"']+|"[^"]*"?|'[^']*'?)*>?|[^<]+/gs;

/** Counts the bytes as they inflate, because the sizes that an archive declares can be false. */
function unpackParts(bytes: Uint8Array): Map<string, Uint8Array[]> {
  const chunksByPath = new Map<string, Uint8Array[]>();
  let unpackedBytes = 0;
  const archive = new Unzip((entry) => {
    if (!WORKBOOK_PART_PATTERN.test(entry.name)) return;
    const chunks: Uint8Array[] = [];
    chunksByPath.set(entry.name, chunks);
    entry.ondata = (error, chunk): void => {
      if (error) throw error;
      unpackedBytes += chunk.length;
      chunks.push(chunk);
    };
    entry.start();
  });
  archive.register(UnzipInflate);

  for (let start = 0; start < bytes.length; start += ZIP_CHUNK_BYTES) {
    const end = start + ZIP_CHUNK_BYTES;
    archive.push(bytes.subarray(start, end), end >= bytes.length);
    if (unpackedBytes > LIMITS.spreadsheetUnpackedBytes)
      throw createSpreadsheetError('spreadsheet_too_large');
  }
  return chunksByPath;
}

/** Drops cells that hold only formatting, and keeps `#REF!` as text: the library reads it as blank. */
function normalizeSheetXml(xml: string): string {
  return xml
    .replace(EMPTY_CELL_PATTERN, '')
    .replace(EMPTY_ROW_PATTERN, '')
    .replace(ERROR_CELL_PATTERN, '$1"str"');
}

function parseColumnNumber(letters: string): number {
  return [...letters].reduce(
    (sum, letter) => sum * COLUMN_LETTERS.length + COLUMN_LETTERS.indexOf(letter) + 1,
    0,
  );
}

function measureSheet(xml: string): { rowCount: number; columnCount: number } {
  let rowCount = 1;
  let columnCount = 1;
  for (const [, letters = '', digits = ''] of xml.matchAll(ADDRESS_PATTERN)) {
    if (!/^\d+$/.test(digits)) throw new ApiError('file_corrupt');
    rowCount = Math.max(rowCount, Number(digits));
    columnCount = Math.max(columnCount, parseColumnNumber(letters));
  }
  return { rowCount, columnCount };
}

/**
 * The library rescans an unfinished token with each chunk, and halves its chunk size after a slow scan. A token of
 * several megabytes drives that size to zero, so the parse never ends.
 */
function rejectOversizedTokens(xml: string): void {
  for (const [token] of xml.matchAll(XML_TOKEN_PATTERN)) {
    if (token.length > MAX_XML_TOKEN_LENGTH) throw new ApiError('file_corrupt');
  }
}

/** The library has no limits and allocates every cell up to the farthest one, so it gets a checked copy. */
function repackWithinLimits(bytes: Uint8Array): Buffer {
  const parts: Record<string, Uint8Array> = {};
  let cellCount = 0;
  for (const [path, chunks] of unpackParts(bytes)) {
    let xml = Buffer.concat(chunks).toString();
    if (xml.includes('sheetData')) {
      xml = normalizeSheetXml(xml);
      const { rowCount, columnCount } = measureSheet(xml);
      cellCount += rowCount * columnCount;
      if (rowCount > MAX_SHEET_ROWS || cellCount > MAX_WORKBOOK_CELLS) {
        throw createSpreadsheetError('spreadsheet_row_limit');
      }
    }
    rejectOversizedTokens(xml);
    // The library misses LibreOffice's spelling of this flag, which would shift every date by four years.
    parts[path] = Buffer.from(xml.replace('date1904="true"', 'date1904="1"'));
  }
  return Buffer.from(zipSync(parts, { level: 0 }));
}

function formatCell(value: unknown): string {
  return value instanceof Date ? value.toISOString().replace(/T.*/, '') : String(value ?? '');
}

export async function readXlsx(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    const sheets = await readWorkbook(repackWithinLimits(bytes));
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data.map((cells, index) => ({ rowNumber: index + 1, cells: cells.map(formatCell) })),
    }));
  } catch (error) {
    throw error instanceof ApiError ? error : new ApiError('file_corrupt');
  }
}
