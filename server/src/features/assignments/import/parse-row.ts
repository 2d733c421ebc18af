import { isAmbiguousDate } from '@berthbook/domain/dates/date-text';
import { ERROR_MESSAGES, type ErrorCode } from '@berthbook/domain/errors';
import { assignmentFieldsSchema, type AssignmentFields } from '@berthbook/domain/schemas/assignment';
import type { DateOrder, ImportProblem } from '@berthbook/domain/schemas/assignment-import';
import { toSearchKey } from '@berthbook/domain/text';
import { unescapeCsvText } from '../../../core/csv';
import { FIELD_NAMES, type FieldName } from '../columns';
import type { SheetRow } from '../spreadsheet/sheet';
import { DATE_FIELDS, parseDateCell } from './dates';
import { getCells, type Header } from './header';

const OPEN_SIGN_OFF_PATTERN =
  /^((to|till|until|upto)?(present|now|date)|current|ongoing|(still|currently)?(on|a)board)$/;
const NO_VALUE_PATTERN = /^(\p{Pd}+|n\/?a|n\.a\.|nil|none|null|unknown)$/iu;
const ZERO_FRACTION_PATTERN = /[.,]00?$/;
const SCIENTIFIC_PATTERN = /^(\d)[.,](\d+)e\+?(\d{1,2})$/i;
const HORSEPOWER_PATTERN = /(hp|ps)$/i;
/** The units and separators that may be removed from each numeric field. */
const NUMBER_NOISE_PATTERNS: Partial<Record<FieldName, RegExp>> = {
  imo: /,(?=\d{3})/g,
  grossTonnage: /(?<=\d\s?)(gr?t|t|tons)$/i,
  deadweight: /(?<=\d\s?)(dwt|m?t|tons|tonnes)$/i,
  enginePowerKw: /(?<=\d\s?)kw$/i,
};

type FieldInput = { text: string; errorCode?: never } | { text?: never; errorCode: ErrorCode };

interface ParsedRow {
  /** Undefined when the row has problems. */
  fields?: AssignmentFields;
  problems: ImportProblem[];
}

export function createProblem(
  { rowNumber }: SheetRow,
  message: string,
  cell?: Partial<Pick<ImportProblem, 'column' | 'value'>>,
): ImportProblem {
  return { rowNumber, column: null, value: null, ...cell, message };
}

function normalizeDate(text: string, dateOrder: DateOrder | undefined): FieldInput {
  const readings = parseDateCell(text);
  const anyReading = readings.dayFirst ?? readings.monthFirst;
  if (!anyReading) return { errorCode: 'invalid_date' };
  if (!dateOrder) return isAmbiguousDate(readings) ? { errorCode: 'ambiguous_date' } : { text: anyReading };
  const date = readings[dateOrder];
  return date ? { text: date } : { errorCode: 'import_date_order_mismatch' };
}

/** Leaves `4.46E+04` as it is, because a spreadsheet has rounded its last digits away. */
function expandScientificNotation(text: string): string {
  return text.replace(SCIENTIFIC_PATTERN, (match, digit: string, fraction: string, exponent: string) =>
    fraction.length < Number(exponent) ? match : String(Number(`${digit}.${fraction}e${exponent}`)),
  );
}

function normalizeValue(field: FieldName, text: string, dateOrder: DateOrder | undefined): FieldInput {
  if (text === '') return { text };
  if (field === 'signOff' && OPEN_SIGN_OFF_PATTERN.test(toSearchKey(text))) return { text: '' };
  if (field === 'plannedSignOff' && NO_VALUE_PATTERN.test(text)) return { text: '' };
  if (DATE_FIELDS.includes(field)) return normalizeDate(text, dateOrder);
  if (field === 'enginePowerKw' && HORSEPOWER_PATTERN.test(text)) return { errorCode: 'import_power_not_kw' };

  const noisePattern = NUMBER_NOISE_PATTERNS[field];
  if (!noisePattern) return { text: unescapeCsvText(text) };
  if (NO_VALUE_PATTERN.test(text)) return { text: '' };
  const numberText = text.normalize('NFKC').replace(noisePattern, '').trim();
  return { text: expandScientificNotation(numberText).replace(ZERO_FRACTION_PATTERN, '') };
}

function readField(header: Header, row: SheetRow, field: FieldName, dateOrder?: DateOrder): FieldInput {
  const [text = '', conflictingText] = new Set(
    getCells(header, row, field).flatMap(({ value }) => value ?? []),
  );
  return conflictingText ? { errorCode: 'import_columns_conflict' } : normalizeValue(field, text, dateOrder);
}

export function parseRow(header: Header, row: SheetRow, dateOrder: DateOrder | undefined): ParsedRow {
  if (row.hasUnbalancedQuote)
    return { problems: [createProblem(row, ERROR_MESSAGES.import_quote_unbalanced)] };
  const surplusText = row.cells.slice(header.cells.length).find(Boolean);
  if (surplusText) {
    return { problems: [createProblem(row, ERROR_MESSAGES.import_surplus_cells, { value: surplusText })] };
  }
  const [firstText, secondText] = row.cells.filter(Boolean);
  if (!secondText)
    return { problems: [createProblem(row, ERROR_MESSAGES.import_not_assignment, { value: firstText })] };

  const inputs = FIELD_NAMES.map((field) => ({ field, ...readField(header, row, field, dateOrder) }));
  const result = assignmentFieldsSchema.safeParse(
    Object.fromEntries(inputs.map(({ field, text }) => [field, text])),
  );
  const problems = inputs.flatMap(({ field, errorCode }) => {
    const message = errorCode
      ? ERROR_MESSAGES[errorCode]
      : result.error?.issues.find(({ path }) => path[0] === field)?.message;
    return message ? [createProblem(row, message, getCells(header, row, field)[0])] : [];
  });
  return problems.length > 0 ? { problems } : { fields: result.data, problems };
}
