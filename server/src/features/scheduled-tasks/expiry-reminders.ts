import { shiftByDays, type IsoDate } from '@berthbook/domain/dates/iso-date';
import { LIMITS } from '@berthbook/domain/limits';
import { partitionByArchived } from '@berthbook/domain/rules/document-archive';
import { listReminderDates } from '@berthbook/domain/rules/reminders';
import { and, between, eq, exists, isNull } from 'drizzle-orm';
import { findAndLockUser } from '../../core/auth/users';
import { enqueueUserMail, type MailContent } from '../../core/mail-queue';
import type { Services } from '../../core/services';
import type { Transaction } from '../../db/database';
import { documents, sentReminders, users } from '../../db/schema';
import { processInBatches } from './batches';

/** A reminder that fell due during an outage is still sent this many days later. */
const CATCH_UP_DAYS = 7;
const IS_SUBSCRIBED = and(eq(users.notificationsEnabled, true), isNull(users.deletionRequestedAt));
const DATE_FORMAT = new Intl.DateTimeFormat('en-GB', { dateStyle: 'long', timeZone: 'UTC' });
const GENERIC_TEXT =
  'A document in your Berthbook account is due for renewal. Open Berthbook to see which one, and confirm your e-mail address so that reminders can name it.';

interface DueDocument {
  title: string;
  expiryDate: IsoDate;
}

function describeDocuments(dueDocuments: DueDocument[], today: IsoDate): string {
  const lines = dueDocuments.map(
    ({ title, expiryDate }) =>
      `- ${title} ${expiryDate < today ? 'expired' : 'expires'} on ${DATE_FORMAT.format(new Date(expiryDate))}`,
  );
  return `It is time to renew:\n\n${lines.join('\n')}`;
}

function buildReminderMail(text: string): MailContent {
  return {
    subject: 'Document expiry reminder from Berthbook',
    text: `${text}\n\nYou can turn these reminders off in Settings.`,
    linkPath: '/documents',
  };
}

/** Records the due reminders as sent, and returns the documents that had an unsent one. */
async function claimDueDocuments(
  transaction: Transaction,
  userId: string,
  today: IsoDate,
): Promise<DueDocument[]> {
  const earliestDate = shiftByDays(today, -CATCH_UP_DAYS);
  const rows = await transaction
    .select()
    .from(documents)
    .where(eq(documents.userId, userId))
    .orderBy(documents.expiryDate, documents.title);

  const dueDocuments: DueDocument[] = [];
  for (const { id: documentId, title, expiryDate, alertLeadDays } of partitionByArchived(rows).current) {
    const dueReminders = listReminderDates({ expiryDate, alertLeadDays })
      .filter((date) => date >= earliestDate && date <= today)
      .map((reminderDate) => ({ documentId, reminderDate }));
    if (!expiryDate || dueReminders.length === 0) continue;
    const { rowCount } = await transaction.insert(sentReminders).values(dueReminders).onConflictDoNothing();
    if (rowCount) dueDocuments.push({ title, expiryDate });
  }
  return dueDocuments;
}

/** Sends each seafarer one mail for all of their due reminders. */
export function sendExpiryReminders(services: Services, today: IsoDate): Promise<void> {
  const { database, taskQueue } = services;
  const canBeDue = between(
    documents.expiryDate,
    shiftByDays(today, -CATCH_UP_DAYS),
    shiftByDays(today, LIMITS.alertLeadDays),
  );
  const hasCandidateDocument = exists(
    database
      .select()
      .from(documents)
      .where(and(eq(documents.userId, users.id), canBeDue)),
  );

  return processInBatches(services, users, and(IS_SUBSCRIBED, hasCandidateDocument), (userId) =>
    database.transaction(async (transaction) => {
      const user = await findAndLockUser(transaction, and(eq(users.id, userId), IS_SUBSCRIBED));
      if (!user) return;
      const dueDocuments = await claimDueDocuments(transaction, userId, today);
      if (dueDocuments.length === 0) return;

      const text = user.emailConfirmedAt ? describeDocuments(dueDocuments, today) : GENERIC_TEXT;
      await enqueueUserMail(taskQueue, transaction, user, buildReminderMail(text));
    }),
  );
}
