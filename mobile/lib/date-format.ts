import { formatDate, parseDateText } from '@berthbook/domain/dates/date-text';
import { countDaysBetween, toIsoDate, type IsoDate } from '@berthbook/domain/dates/iso-date';
import type { TFunction } from 'i18next';

const DAYS_PER_YEAR = 365;
const DAYS_PER_MONTH = DAYS_PER_YEAR / 12;
const MAX_DISTANCE_IN_DAYS = 120;

export interface DateFormat {
  formatDate: (date: IsoDate) => string;
  formatTime: (instant: number | string) => string;
  formatDateTime: (instant: number | string) => string;
  /** Such as `in 30 days` or `2 years ago`. Rounds down, so a document never looks valid for longer than it is. */
  formatDistance: (date: IsoDate, today: IsoDate) => string;
  parseDate: (text: string) => IsoDate | null;
}

function toLargestUnit(dayCount: number): { unit: 'days' | 'months' | 'years'; count: number } {
  if (dayCount <= MAX_DISTANCE_IN_DAYS) return { unit: 'days', count: dayCount };
  if (dayCount < 2 * DAYS_PER_YEAR) return { unit: 'months', count: Math.floor(dayCount / DAYS_PER_MONTH) };
  return { unit: 'years', count: Math.floor(dayCount / DAYS_PER_YEAR) };
}

function formatTime(instant: number | string): string {
  return new Date(instant).toTimeString().slice(0, 5);
}

export function createDateFormat(t: TFunction): DateFormat {
  const monthLabels = t('dates.monthLabels').split(' ');
  return {
    formatDate: (date) => formatDate(date, monthLabels),
    formatTime,
    formatDateTime: (instant) =>
      `${formatDate(toIsoDate(new Date(instant)), monthLabels)}, ${formatTime(instant)}`,
    formatDistance: (date, today) => {
      if (date === today) return t('dates.today');
      const { unit, count } = toLargestUnit(Math.abs(countDaysBetween(today, date)));
      return t(date > today ? 'dates.future' : 'dates.past', { duration: t(`dates.${unit}`, { count }) });
    },
    parseDate: (text) => parseDateText(text, monthLabels),
  };
}
