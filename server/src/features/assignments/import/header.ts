import { LIMITS } from '@berthbook/domain/limits';
import { toSearchKey } from '@berthbook/domain/text';
import { COLUMNS, FIELD_NAMES, type FieldName } from '../columns';
import { MAX_NON_DATA_ROWS, type Sheet, type SheetRow } from '../spreadsheet/sheet';

const MAX_HEADER_COLUMNS = 256;
const MIN_HEADER_FIELDS = 2;
// A hint such as `(dd/mm/yyyy)` is ignored, unless it changes the meaning of the column.
const HINT_PATTERN = /\((?![^)]*(kw|hp|planned|expected|port|place))[^)]*\)|\b(dd|mm|yyyy)[dmy./-]{4,}/gi;
const POWER_KEY_PATTERN = /^((main)?engine|eng|me)?((horse)?power|[bs]?hp|ps|kw(or)?)+$/;

export interface Header extends SheetRow {
  columnIndexes: Map<FieldName, number[]>;
  missingFields: FieldName[];
}

function toHeaderKey(text: string): string {
  return text.length > LIMITS.lineLength ? '' : toSearchKey(text.replace(HINT_PATTERN, ''));
}

function findIndexes(keys: string[], pattern: RegExp | undefined): number[] {
  return keys.flatMap((key, index) => (pattern?.test(key) ? [index] : []));
}

function parseHeader(row: SheetRow): Header {
  const keys = row.cells.slice(0, MAX_HEADER_COLUMNS).map(toHeaderKey);
  const columnIndexes = new Map<FieldName, number[]>();
  for (const field of FIELD_NAMES) {
    const exactIndexes = findIndexes(keys, COLUMNS[field].pattern);
    const indexes =
      exactIndexes.length > 0 ? exactIndexes : findIndexes(keys, COLUMNS[field].fallbackPattern);
    if (indexes.length > 0) columnIndexes.set(field, indexes);
  }
  const missingFields = FIELD_NAMES.filter((field) => COLUMNS[field].isRequired && !columnIndexes.has(field));
  return { ...row, columnIndexes, missingFields };
}

/** The first row that names every required column, or else the row that misses the fewest. */
export function findHeader({ rows }: Sheet): Header | undefined {
  let bestHeader: Header | undefined;
  for (const row of rows.slice(0, MAX_NON_DATA_ROWS)) {
    const header = parseHeader(row);
    if (header.missingFields.length === 0) return header;
    if (header.columnIndexes.size < MIN_HEADER_FIELDS) continue;
    if (!bestHeader || header.missingFields.length < bestHeader.missingFields.length) bestHeader = header;
  }
  return bestHeader;
}

/** The header of a power column that is in horsepower or has no single unit, unless there is one in kW. */
export function findUnreadPowerColumn({ cells, columnIndexes }: Header): string | undefined {
  if (columnIndexes.has('enginePowerKw')) return undefined;
  return cells.slice(0, MAX_HEADER_COLUMNS).find((cell) => POWER_KEY_PATTERN.test(toHeaderKey(cell)));
}

interface Cell {
  column: string | null;
  value: string | null;
}

/** The cells of every column that holds `field`, non-empty ones first. */
export function getCells(header: Header, row: SheetRow, field: FieldName): Cell[] {
  return (header.columnIndexes.get(field) ?? [])
    .map((index) => ({ column: header.cells[index] ?? null, value: row.cells[index] || null }))
    .sort((first, second) => Number(first.value === null) - Number(second.value === null));
}

export function getCellText(header: Header, row: SheetRow, field: FieldName): string {
  return getCells(header, row, field)[0]?.value ?? '';
}
