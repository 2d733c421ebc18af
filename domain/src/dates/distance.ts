import { countDaysBetween, type IsoDate } from './iso-date';

const DAYS_PER_YEAR = 365;
const DAYS_PER_MONTH = DAYS_PER_YEAR / 12;
const MAX_DISTANCE_IN_DAYS = 120;

interface Distance {
  unit: 'days' | 'months' | 'years';
  /** Negative for a past date. */
  count: number;
}

/** Rounds toward zero, so that a document never looks valid for longer than it is. */
export function measureDistance(date: IsoDate, today: IsoDate): Distance {
  const dayCount = countDaysBetween(today, date);
  if (Math.abs(dayCount) <= MAX_DISTANCE_IN_DAYS) return { unit: 'days', count: dayCount };
  if (Math.abs(dayCount) < 2 * DAYS_PER_YEAR)
    return { unit: 'months', count: Math.trunc(dayCount / DAYS_PER_MONTH) };
  return { unit: 'years', count: Math.trunc(dayCount / DAYS_PER_YEAR) };
}
