import {
  countDaysBetween,
  countDaysInclusive,
  shiftByDays,
  shiftByMonths,
  type IsoDate,
} from '../dates/iso-date';

export const MONTH_METHODS = ['thirtyDays', 'calendar'] as const;
export type MonthMethod = (typeof MONTH_METHODS)[number];

export const DAYS_PER_SERVICE_MONTH = 30;

export interface ServiceDuration {
  months: number;
  days: number;
}

interface DateRange {
  start: IsoDate;
  end: IsoDate;
}

/** A month runs from the joining date to the day before that date, clamped to the month's end, next month. */
function countCalendarMonths({ start, end }: DateRange): ServiceDuration {
  const dayAfterEnd = shiftByDays(end, 1);
  let months = 0;
  while (shiftByMonths(start, months + 1) <= dayAfterEnd) months++;
  return { months, days: countDaysBetween(shiftByMonths(start, months), dayAfterEnd) };
}

export function toServiceDays({ months, days }: ServiceDuration): number {
  return months * DAYS_PER_SERVICE_MONTH + days;
}

export function toServiceDuration(dayCount: number): ServiceDuration {
  return { months: Math.floor(dayCount / DAYS_PER_SERVICE_MONTH), days: dayCount % DAYS_PER_SERVICE_MONTH };
}

/** Both methods pool the spare days of all `ranges` at 30 to a month. */
export function measureService(ranges: readonly DateRange[], method: MonthMethod): ServiceDuration {
  const countServiceDays = (range: DateRange): number =>
    method === 'calendar'
      ? toServiceDays(countCalendarMonths(range))
      : countDaysInclusive(range.start, range.end);
  return toServiceDuration(ranges.reduce((sum, range) => sum + countServiceDays(range), 0));
}
