import { formatDate } from '@berthbook/domain/dates/date-text';
import type { IsoDate } from '@berthbook/domain/dates/iso-date';

export const DETAIL_SEPARATOR = ' · ';

export function formatNumber(value: number): string {
  return value.toLocaleString('en');
}

export function formatOptionalDate(date: IsoDate | null): string | null {
  return date && formatDate(date);
}

export function joinDetails(...details: (string | null | undefined)[]): string {
  return details.filter(Boolean).join(DETAIL_SEPARATOR);
}

/** `noun` is singular and has a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${count === 1 ? noun : `${noun}s`}`;
}
