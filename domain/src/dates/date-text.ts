import { buildIsoDate, isIsoDate, type IsoDate } from './iso-date';

const MONTH_NAMES =
  'January February March April May June July August September October November December'.split(' ');

export const MONTH_ABBREVIATIONS: readonly string[] = MONTH_NAMES.map((name) => name.slice(0, 3));

/** Two-digit years below this value are in the 2000s. */
const TWO_DIGIT_YEAR_PIVOT = 50;

/** Both readings of a typed date. They are equal when the text fixes the order; null is no valid date. */
export interface DateReadings {
  dayFirst: IsoDate | null;
  monthFirst: IsoDate | null;
}

/** Formats as `14 Mar 2027`, which no nationality misreads. */
export function formatDate(date: IsoDate, monthLabels: readonly string[] = MONTH_ABBREVIATIONS): string {
  const [year, month, day] = date.split('-');
  return `${Number(day)} ${monthLabels[Number(month) - 1]} ${year}`;
}

function parseMonthName(token: string, monthLabels: readonly string[]): number {
  const labelIndex = monthLabels.findIndex((label) => label.toLowerCase() === token);
  if (labelIndex >= 0) return labelIndex + 1;
  return MONTH_NAMES.findIndex((name) => token.length >= 3 && name.toLowerCase().startsWith(token)) + 1;
}

function parseYear(token: string): number {
  const year = Number(token);
  if (token.length !== 2) return year;
  return year + (year < TWO_DIGIT_YEAR_PIVOT ? 2000 : 1900);
}

function buildValidDate(yearToken: string, month: number, dayToken: string): IsoDate | null {
  const date = buildIsoDate(parseYear(yearToken), month, Number(dayToken));
  return isIsoDate(date) ? date : null;
}

function buildSingleReading(date: IsoDate | null): DateReadings {
  return { dayFirst: date, monthFirst: date };
}

/** Reads `2016-09-14`, `14/09/2016`, `14.09.16`, `14-Sep-2016`, `14SEP16` and `September 14th, 2016`. */
export function parseDateReadings(text: string, monthLabels: readonly string[] = []): DateReadings {
  // NFKC converts the full-width digits and separators of Chinese and Japanese keyboards.
  const withoutOrdinals = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/(\d)(st|nd|rd|th)\b/g, '$1');
  const [first, second, third, ...surplus] = withoutOrdinals.match(/\d+|[^\d\s.,/\u2010-\u2015-]+/g) ?? [];
  if (!first || !second || !third || surplus.length > 0) return buildSingleReading(null);

  const leadingMonth = parseMonthName(first, monthLabels);
  const middleMonth = parseMonthName(second, monthLabels);
  if (leadingMonth) return buildSingleReading(buildValidDate(third, leadingMonth, second));
  if (first.length === 4)
    return buildSingleReading(buildValidDate(first, middleMonth || Number(second), third));
  if (middleMonth) return buildSingleReading(buildValidDate(third, middleMonth, first));
  return {
    dayFirst: buildValidDate(third, Number(second), first),
    monthFirst: buildValidDate(third, Number(first), second),
  };
}

export function isAmbiguousDate({ dayFirst, monthFirst }: DateReadings): boolean {
  return dayFirst !== null && monthFirst !== null && dayFirst !== monthFirst;
}

/** Null when `text` is not a date or has two valid readings. */
export function parseDateText(text: string, monthLabels?: readonly string[]): IsoDate | null {
  const readings = parseDateReadings(text, monthLabels);
  return isAmbiguousDate(readings) ? null : (readings.dayFirst ?? readings.monthFirst);
}
