import { ERROR_MESSAGES } from '@berthbook/domain/errors';
import { LIMITS } from '@berthbook/domain/limits';
import type { AssignmentFields } from '@berthbook/domain/schemas/assignment';
import type { DateOrder, ImportPreview, ImportProblem } from '@berthbook/domain/schemas/assignment-import';
import { COLUMNS, type FieldName } from '../columns';
import { readSpreadsheet } from '../spreadsheet/read-spreadsheet';
import { createSpreadsheetError, type Sheet } from '../spreadsheet/sheet';
import { selectDataRows } from './data-rows';
import { DATE_FIELDS, detectDateOrder } from './dates';
import { findHeader, findUnreadPowerColumn, getCells, getCellText, type Header } from './header';
import { createProblem, parseRow } from './parse-row';
import { createRowClassifier, type RowRejection } from './row-classifier';

const REJECTIONS: Record<RowRejection, { field: FieldName; message: string }> = {
  id_conflict: { field: 'vesselName', message: ERROR_MESSAGES.import_differs_from_saved },
  open_assignment_exists: { field: 'signOff', message: ERROR_MESSAGES.open_assignment_exists },
  assignment_limit: { field: 'vesselName', message: ERROR_MESSAGES.assignment_limit },
};

interface Table {
  sheet: Sheet;
  header: Header;
}

/** Sheets that have a header, the most complete first. */
function findTables(sheets: Sheet[]): Table[] {
  return sheets
    .flatMap((sheet) => {
      const header = findHeader(sheet);
      return header ? [{ sheet, header }] : [];
    })
    .sort((first, second) => first.header.missingFields.length - second.header.missingFields.length);
}

function listHeaderProblems(header: Header, otherTables: Table[]): ImportProblem[] {
  const powerColumn = findUnreadPowerColumn(header);
  const unreadTables = otherTables.filter((table) => table.header.missingFields.length === 0);
  return [
    ...header.missingFields.map((field) =>
      createProblem(header, ERROR_MESSAGES.import_column_missing, { column: COLUMNS[field].header }),
    ),
    ...(powerColumn
      ? [createProblem(header, ERROR_MESSAGES.import_power_column_skipped, { column: powerColumn })]
      : []),
    ...unreadTables.map((table) =>
      createProblem(table.header, ERROR_MESSAGES.import_sheet_skipped, { value: table.sheet.name }),
    ),
  ];
}

function previewRows(
  { header, sheet }: Table,
  stored: AssignmentFields[],
  chosenOrder?: DateOrder,
): ImportPreview {
  const dataRows = header.missingFields.length > 0 ? [] : selectDataRows(header, sheet);
  if (dataRows.length > LIMITS.spreadsheetRows) throw createSpreadsheetError('spreadsheet_row_limit');

  const dateTexts = dataRows.flatMap((row) => DATE_FIELDS.map((field) => getCellText(header, row, field)));
  const { dateOrder, ambiguousDate = null } = chosenOrder
    ? { dateOrder: chosenOrder }
    : detectDateOrder(dateTexts);
  const preview: ImportPreview = { rows: [], problems: [], duplicateCount: 0, ambiguousDate };
  const classifyRow = createRowClassifier(stored);

  for (const row of dataRows) {
    const { fields, problems } = parseRow(header, row, dateOrder);
    preview.problems.push(...problems);
    if (!fields) continue;

    const outcome = classifyRow(fields);
    if (outcome === 'duplicate') preview.duplicateCount += 1;
    if (outcome === 'new' || outcome === 'duplicate') {
      preview.rows.push(fields);
    } else {
      const { field, message } = REJECTIONS[outcome];
      preview.problems.push(createProblem(row, message, getCells(header, row, field)[0]));
    }
  }
  return preview;
}

/** Each data row ends up in either `rows` or `problems`, and `rows` can be saved beside `stored`. */
export async function buildImportPreview(
  bytes: Uint8Array,
  stored: AssignmentFields[],
  dateOrder?: DateOrder,
): Promise<ImportPreview> {
  const [table, ...otherTables] = findTables(await readSpreadsheet(bytes));
  if (!table) throw createSpreadsheetError('spreadsheet_header_missing');
  const preview = previewRows(table, stored, dateOrder);
  return { ...preview, problems: [...listHeaderProblems(table.header, otherTables), ...preview.problems] };
}
