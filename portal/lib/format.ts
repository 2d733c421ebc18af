import { formatDate } from '@berthbook/domain/dates/date-text';
import { measureDistance } from '@berthbook/domain/dates/distance';
import { toIsoDate, type IsoDate } from '@berthbook/domain/dates/iso-date';
import { MEBIBYTE } from '@berthbook/domain/limits';

const KIBIBYTE = 1024;
const TIME_FORMAT = new Intl.DateTimeFormat('en', { timeStyle: 'short', hourCycle: 'h23' });

export function formatTimestamp(timestamp: string): string {
  return formatDate(toIsoDate(new Date(timestamp)));
}

export function formatTime(timestamp: string): string {
  return TIME_FORMAT.format(new Date(timestamp));
}

export function formatDateTime(timestamp: string): string {
  return `${formatTimestamp(timestamp)}, ${formatTime(timestamp)}`;
}

export function formatFileSize(byteCount: number): string {
  return byteCount < MEBIBYTE
    ? `${Math.ceil(byteCount / KIBIBYTE)} KB`
    : `${(byteCount / MEBIBYTE).toFixed(1)} MB`;
}

export function formatDistance(date: IsoDate, today: IsoDate): string {
  const { unit, count } = measureDistance(date, today);
  return new Intl.RelativeTimeFormat('en', { numeric: 'auto' }).format(count, unit);
}
