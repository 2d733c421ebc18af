import { shiftByDays, toLocalInstant, type IsoDate } from '../dates/iso-date';
import { compareStrings } from '../text';
import type { Expiry } from './document-status';

const REMINDER_HOUR = 9;
/** iOS keeps at most 64 pending notifications per app. */
const MAX_PLANNED_REMINDERS = 60;

export interface DatedReminder<Item> {
  document: Item;
  date: IsoDate;
  /** `REMINDER_HOUR` on `date` in the device's time zone, in epoch milliseconds. */
  fireAt: number;
}

export interface ReminderPlan<Item> {
  /** The nearest `MAX_PLANNED_REMINDERS` after `now`, earliest first. */
  upcoming: DatedReminder<Item>[];
  /** Those at or before `now`, earliest first. They are never scheduled. */
  elapsed: DatedReminder<Item>[];
}

/** Earliest first. */
export function listReminderDates({ expiryDate, alertLeadDays }: Expiry): IsoDate[] {
  if (expiryDate === null) return [];
  return alertLeadDays === 0 ? [expiryDate] : [shiftByDays(expiryDate, -alertLeadDays), expiryDate];
}

export function planReminders<Item extends Expiry & { id: string }>(
  documents: readonly Item[],
  now: Date,
): ReminderPlan<Item> {
  const reminders = documents
    .flatMap((document) =>
      listReminderDates(document).map((date) => ({
        document,
        date,
        fireAt: toLocalInstant(date, REMINDER_HOUR).getTime(),
      })),
    )
    .sort(
      (first, second) =>
        first.fireAt - second.fireAt || compareStrings(first.document.id, second.document.id),
    );
  return {
    upcoming: reminders.filter(({ fireAt }) => fireAt > now.getTime()).slice(0, MAX_PLANNED_REMINDERS),
    elapsed: reminders.filter(({ fireAt }) => fireAt <= now.getTime()),
  };
}
