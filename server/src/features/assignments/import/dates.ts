import { isAmbiguousDate, parseDateReadings, type DateReadings } from '@berthbook/domain/dates/date-text';
import { shiftByDays } from '@berthbook/domain/dates/iso-date';
import type { DateOrder } from '@berthbook/domain/schemas/assignment-import';
import type { FieldName } from '../columns';

export const DATE_FIELDS: readonly FieldName[] = ['signOn', 'signOff', 'plannedSignOff'];

const SERIAL_DATE_EPOCH = '1899-12-30';
// Serial numbers from 1954 to 2064, as a date cell shows them once it has lost its format.
const SERIAL_DATE_PATTERN = /^[2-5]\d{4}([.,]\d+)?$/;
const TIME_SUFFIX_PATTERN = /[T\s]\d{1,2}:\d{2}(:\d{2}(\.\d+)?)?\s?([ap]m|z|utc|[+-]\d{2}:?\d{2})?$/i;

export function parseDateCell(text: string): DateReadings {
  if (!SERIAL_DATE_PATTERN.test(text)) return parseDateReadings(text.replace(TIME_SUFFIX_PATTERN, ''));
  const date = shiftByDays(SERIAL_DATE_EPOCH, Number.parseInt(text, 10));
  return { dayFirst: date, monthFirst: date };
}

/** `dateOrder` is undefined when no date proves an order, or when the dates prove both. */
export function detectDateOrder(texts: string[]): { dateOrder?: DateOrder; ambiguousDate?: string } {
  const readings = texts.map(parseDateCell);
  const hasDayFirst = readings.some(({ dayFirst, monthFirst }) => dayFirst && !monthFirst);
  const hasMonthFirst = readings.some(({ dayFirst, monthFirst }) => monthFirst && !dayFirst);
  if (hasDayFirst !== hasMonthFirst) return { dateOrder: hasDayFirst ? 'dayFirst' : 'monthFirst' };
  return { ambiguousDate: texts[readings.findIndex(isAmbiguousDate)] };
}
