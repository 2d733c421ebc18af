import { isDeepStrictEqual } from 'node:util';
import type { FieldName } from '../columns';
import type { Sheet, SheetRow } from '../spreadsheet/sheet';
import { DATE_FIELDS, parseDateCell } from './dates';
import { getCellText, type Header } from './header';

const REQUIRED_TEXT_FIELDS: FieldName[] = ['company', 'rank', 'vesselName', 'vesselType'];
const TOTAL_LABEL_PATTERN = /^((grand |sub-? ?)?totals?|sum|jumlah|kabuuan|разом|всього|итого)(?!\p{L})/iu;

function hasDate(header: Header, row: SheetRow): boolean {
  return DATE_FIELDS.some((field) =>
    Object.values(parseDateCell(getCellText(header, row, field))).some(Boolean),
  );
}

function hasSeveralNames(header: Header, row: SheetRow): boolean {
  return REQUIRED_TEXT_FIELDS.filter((field) => /\p{L}/u.test(getCellText(header, row, field))).length > 1;
}

function isDataRow(header: Header, row: SheetRow): boolean {
  if (row.hasUnbalancedQuote) return true;
  if (!row.cells.some(Boolean) || isDeepStrictEqual(row.cells, header.cells)) return false;
  // Sorting a sheet can move assignments above its header.
  if (row.rowNumber < header.rowNumber) return hasDate(header, row) && hasSeveralNames(header, row);
  // A company or a vessel can be named Total.
  const hasTotalLabel = row.cells.some((cell) => TOTAL_LABEL_PATTERN.test(cell));
  return !hasTotalLabel || hasDate(header, row) || hasSeveralNames(header, row);
}

/** Excludes title, empty, totals and repeated header rows. */
export function selectDataRows(header: Header, sheet: Sheet): SheetRow[] {
  return sheet.rows.filter((row) => isDataRow(header, row));
}
