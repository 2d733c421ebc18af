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

interface ReconcileOptions {
  schedule: ReminderSchedule;
  documents: readonly ReminderDocument[];
  now: Date;
  /** When false, obsolete reminders are cancelled and none is added. */
  canSchedule: boolean;
  formatContent: (reminder: DatedReminder<ExpiringDocument>) => Pick<Reminder, 'title' | 'body'>;
  /** Receives the documents with a due, undelivered reminder. Returning false leaves those pending. */
  showOverdue: (documents: ExpiringDocument[]) => boolean;
}

function hasExpiryDate(document: ReminderDocument): document is ExpiringDocument {
  return document.expiryDate !== null;
}

function getReminderId({ document, date }: DatedReminder<ExpiringDocument>): string {
  return `${document.id}:${date}`;
}

/** Makes `schedule` match the plan for `documents`, writing only the differences. */
export async function reconcileReminders(options: ReconcileOptions): Promise<void> {
  const { schedule, documents, now, canSchedule, formatContent, showOverdue } = options;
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
  const overdueReminders = elapsed.filter((reminder) => pendingById.has(getReminderId(reminder)));
  const overdueDocuments = [...new Set(overdueReminders.map(({ document }) => document))];
  if (overdueDocuments.length > 0 && !showOverdue(overdueDocuments)) {
    for (const reminder of overdueReminders) retainedIds.add(getReminderId(reminder));
  }

  // Cancelling first keeps the count under the system's limit.
  for (const id of pendingById.keys()) {
    if (!retainedIds.has(id)) await schedule.cancelReminder(id);
  }
  if (!canSchedule) return;
  for (const reminder of plannedReminders) {
    if (!retainedIds.has(reminder.id)) await schedule.scheduleReminder(reminder);
  }
}
