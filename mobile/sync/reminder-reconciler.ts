import type { Reminder, ReminderSchedule } from '@/services/reminders/reminder-service';
import type { IsoDate } from '@berthbook/domain/dates/iso-date';
import type { Expiry } from '@berthbook/domain/rules/document-status';
import { planReminders, type DatedReminder } from '@berthbook/domain/rules/reminders';
import { shallow } from 'zustand/vanilla/shallow';

export interface ReminderDocument extends Expiry {
  id: string;
  title: string;
}

export interface ExpiringDocument extends ReminderDocument {
  expiryDate: IsoDate;
}

/** A reminder that is due and that the system has not delivered. */
export interface OverdueReminder {
  id: string;
  document: ExpiringDocument;
}

interface ReconcileOptions {
  schedule: ReminderSchedule;
  documents: readonly ReminderDocument[];
  now: Date;
  /** When false, obsolete reminders are cancelled and none is added. */
  canSchedule: boolean;
  formatContent: (reminder: DatedReminder<ExpiringDocument>) => Pick<Reminder, 'title' | 'body'>;
  /** Ids of the overdue reminders that the user has seen in the app. */
  acknowledgedIds: ReadonlySet<string>;
}

function hasExpiryDate(document: ReminderDocument): document is ExpiringDocument {
  return document.expiryDate !== null;
}

function getReminderId({ document, date }: DatedReminder<ExpiringDocument>): string {
  return `${document.id}:${date}`;
}

/**
 * Makes `schedule` match the plan for `documents`, writing only the differences. Resolves to the overdue
 * reminders, which stay pending until they are acknowledged.
 */
export async function reconcileReminders(options: ReconcileOptions): Promise<OverdueReminder[]> {
  const { schedule, documents, now, canSchedule, formatContent, acknowledgedIds } = options;
  const { upcoming, elapsed } = planReminders(documents.filter(hasExpiryDate), now);
  const pendingById = new Map((await schedule.listPending()).map((reminder) => [reminder.id, reminder]));
  const plannedReminders = upcoming.map((reminder): Reminder => ({
    id: getReminderId(reminder),
    documentId: reminder.document.id,
    fireAt: reminder.fireAt,
    ...formatContent(reminder),
  }));
  const retainedIds = new Set(
    plannedReminders
      .filter((reminder) => shallow(reminder, pendingById.get(reminder.id)))
      .map(({ id }) => id),
  );

  // A browser delivers nothing, Android defers inexact alarms, and a time zone change can skip 09:00.
  const overdueReminders = elapsed
    .map((reminder) => ({ id: getReminderId(reminder), document: reminder.document }))
    .filter(({ id }) => pendingById.has(id) && !acknowledgedIds.has(id));
  for (const { id } of overdueReminders) retainedIds.add(id);

  // Cancelling first keeps the count under the system's limit.
  for (const id of pendingById.keys()) {
    if (!retainedIds.has(id)) await schedule.cancelReminder(id);
  }
  for (const reminder of plannedReminders) {
    if (canSchedule && !retainedIds.has(reminder.id)) await schedule.scheduleReminder(reminder);
  }
  return overdueReminders;
}
