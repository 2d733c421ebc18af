import { formatDate } from '@berthbook/domain/dates/date-text';
import type { IsoDate } from '@berthbook/domain/dates/iso-date';

export function formatOptionalDate(date: IsoDate | null): string | null {
  return date && formatDate(date);
}
