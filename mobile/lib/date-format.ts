import { formatDate, parseDateText } from '@berthbook/domain/dates/date-text';
import { measureDistance } from '@berthbook/domain/dates/distance';
import { toIsoDate, type IsoDate } from '@berthbook/domain/dates/iso-date';
import type { TFunction } from 'i18next';

export interface DateFormat {
  formatDate: (date: IsoDate) => string;
  /** A null `end` is the present. */
  formatPeriod: (start: IsoDate, end: IsoDate | null) => string;
  formatTime: (instant: number | string) => string;
  formatDateTime: (instant: number | string) => string;
  /** Such as `in 30 days` or `2 years ago`.  */
  formatDistance: (date: IsoDate, today: IsoDate) => string;
  parseDate: (text: string) => IsoDate | null;
}

function formatTime(instant: number | string): string {
  return new Date(instant).toTimeString().slice(0, 5);
}

export function createDateFormat(t: TFunction): DateFormat {
  const monthLabels = t('dates.monthLabels').split(' ');
  return {
    formatDate: (date) => formatDate(date, monthLabels),
    formatPeriod: (start, end) =>
      `${formatDate(start, monthLabels)} – ${end ? formatDate(end, monthLabels) : t('assignments.noSignOff')}`,
    formatTime,
    formatDateTime: (instant) =>
      `${formatDate(toIsoDate(new Date(instant)), monthLabels)}, ${formatTime(instant)}`,
    formatDistance: (date, today) => {
      if (date === today) return t('dates.today');
      const { unit, count } = measureDistance(date, today);
      return t(date > today ? 'dates.future' : 'dates.past', {
        duration: t(`dates.${unit}`, { count: Math.abs(count) }),
      });
    },
    parseDate: (text) => parseDateText(text, monthLabels),
  };
}
