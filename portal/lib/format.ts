import { formatDate } from '@berthbook/domain/dates/date-text';
import { measureDistance } from '@berthbook/domain/dates/distance';
import { toIsoDate, type IsoDate } from '@berthbook/domain/dates/iso-date';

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

export function formatDistance(date: IsoDate, today: IsoDate): string {
  const { unit, count } = measureDistance(date, today);
  return new Intl.RelativeTimeFormat('en', { numeric: 'auto' }).format(count, unit);
}

export function joinDetails(...details: (string | null)[]): string {
  return details.filter(Boolean).join(' · ');
}
