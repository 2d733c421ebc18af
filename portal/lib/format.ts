import { formatDate } from '@berthbook/domain/dates/date-text';
import { countDaysBetween, toIsoDate, type IsoDate } from '@berthbook/domain/dates/iso-date';
import { EXPIRY_WINDOW_DAYS } from '@berthbook/domain/rules/document-status';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { parseISO } from 'date-fns/parseISO';

export function formatNumber(value: number): string {
  return value.toLocaleString('en');
}

/** `noun` is singular and has a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatTimestamp(timestamp: string): string {
  return formatDate(toIsoDate(new Date(timestamp)));
}

/** Rounds down, so that a document never looks valid for longer than it is. */
export function formatDistance(date: IsoDate, today: IsoDate): string {
  const dayCount = countDaysBetween(today, date);
  if (Math.abs(dayCount) <= EXPIRY_WINDOW_DAYS) {
    return new Intl.RelativeTimeFormat('en', { numeric: 'auto' }).format(dayCount, 'day');
  }
  return formatDistanceStrict(parseISO(date), parseISO(today), { addSuffix: true, roundingMethod: 'floor' });
}

export function joinDetails(...details: (string | null)[]): string {
  return details.filter(Boolean).join(' · ');
}
