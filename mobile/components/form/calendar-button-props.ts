import { toLocalInstant, type IsoDate } from '@berthbook/domain/dates/iso-date';

export interface CalendarButtonProps {
  label: string;
  date: IsoDate | null;
  onChange: (date: IsoDate) => void;
}

/** Noon, because a daylight-saving change can skip midnight. */
export function toPickerValue(date: IsoDate | null): Date {
  return date ? toLocalInstant(date, 12) : new Date();
}
