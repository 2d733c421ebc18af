import { UTCDateMini } from '@date-fns/utc/date/mini';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { millisecondsInDay } from 'date-fns/constants';

/** A calendar date as `YYYY-MM-DD`. String order is date order. */
export type IsoDate = string;

const ISO_DATE_PATTERN = /^(19|20|21)\d{2}-\d{2}-\d{2}$/;

// Arithmetic is in UTC because local zones skip whole days, such as 1994-12-31 in Pacific/Kiritimati.
function toUtcDate(date: IsoDate): Date {
  return new UTCDateMini(date);
}

export function buildIsoDate(year: number, month: number, day: number): IsoDate {
  return `${String(year).padStart(4, '0')}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
}

/** The calendar day of `instant` in the device's time zone. */
export function toIsoDate(instant: Date): IsoDate {
  return buildIsoDate(instant.getFullYear(), instant.getMonth() + 1, instant.getDate());
}

/** The instant at which `date` reaches `hour` in the device's time zone. */
export function toLocalInstant(date: IsoDate, hour: number): Date {
  return new Date(`${date}T${String(hour).padStart(2, '0')}:00:00`);
}

/** True for an existing date in the years 1900 to 2199. */
export function isIsoDate(text: string): boolean {
  return ISO_DATE_PATTERN.test(text) && toIsoDate(toUtcDate(text)) === text;
}

export function shiftByDays(date: IsoDate, dayCount: number): IsoDate {
  return toIsoDate(addDays(toUtcDate(date), dayCount));
}

/** A day that the target month lacks is clamped to that month's end. */
export function shiftByMonths(date: IsoDate, monthCount: number): IsoDate {
  return toIsoDate(addMonths(toUtcDate(date), monthCount));
}

/** Negative when `end` precedes `start`. */
export function countDaysBetween(start: IsoDate, end: IsoDate): number {
  return (Date.parse(end) - Date.parse(start)) / millisecondsInDay;
}

/** Counts both end days; 0 when `end` precedes `start`. */
export function countDaysInclusive(start: IsoDate, end: IsoDate): number {
  return Math.max(0, countDaysBetween(start, end) + 1);
}

export function getYear(date: IsoDate): number {
  return Number(date.slice(0, 4));
}

export function getEarlierDate(first: IsoDate, second: IsoDate): IsoDate {
  return first < second ? first : second;
}

export function getLaterDate(first: IsoDate, second: IsoDate): IsoDate {
  return first > second ? first : second;
}
