import { shiftByDays, toLocalInstant, type IsoDate } from '@berthbook/domain/dates/iso-date';
import { LIMITS } from '@berthbook/domain/limits';
import type { User } from '@berthbook/domain/schemas/auth';
import { and, eq, inArray, lt, notExists, sql } from 'drizzle-orm';
import { buildAccountKey, findAndLockUser } from '../../core/auth/users';
import { deleteUserMails } from '../../core/mail-queue';
import { deleteAttempts } from '../../core/rate-limiter';
import type { Services } from '../../core/services';
import type { Transaction } from '../../db/database';
import { crewInvitations, files, messages, socketPayloads, threads, users } from '../../db/schema';
import { NOW } from '../../db/schema/columns';
import { processInBatches } from './batches';

/** The lock serializes this with a send of the same file, and with the erasure of another recipient. */
async function lockReceivedAttachments(transaction: Transaction, userId: string): Promise<string[]> {
  const receivedIds = transaction
    .select({ id: messages.attachmentId })
    .from(messages)
    .innerJoin(threads, eq(threads.id, messages.threadId))
    .where(eq(threads.userId, userId));
  const rows = await transaction
    .select({ id: files.id })
    .from(files)
    .where(inArray(files.id, receivedIds))
    .orderBy(files.id)
    .for('update');
  return rows.map(({ id }) => id);
}

/** Foreign keys cascade from `users`. A `files` row stays until its bytes are purged. */
async function deleteRecords(transaction: Transaction, userId: string): Promise<void> {
  const attachmentIds = await lockReceivedAttachments(transaction, userId);
  await transaction
    .update(files)
    .set({ ownerUserId: null, purgeAt: NOW })
    .where(eq(files.ownerUserId, userId));
  await transaction.delete(users).where(eq(users.id, userId));

  const hasNoRecipient = notExists(
    transaction.select().from(messages).where(eq(messages.attachmentId, files.id)),
  );
  await transaction
    .update(files)
    .set({ fileName: null, purgeAt: NOW })
    .where(and(inArray(files.id, attachmentIds), hasNoRecipient));
}

/** These rows refer to the user without a foreign key. */
async function deleteTransientRows(
  { taskQueue, pushQueue }: Services,
  transaction: Transaction,
  { id, email }: User,
): Promise<void> {
  await transaction.delete(crewInvitations).where(eq(crewInvitations.email, email));
  await deleteUserMails(taskQueue, transaction, id);
  await pushQueue.deleteUserPushes(transaction, id);
  await deleteAttempts(transaction, [id, buildAccountKey('seafarer', email)]);
  // A payload holds the name of the user's room, which contains the id.
  await transaction
    .delete(socketPayloads)
    .where(sql`position(${Buffer.from(id)}::bytea in ${socketPayloads.payload}) > 0`);
}

/** Erases each user whose grace period ended before `today`. The sweeper retries a purge that fails. */
export async function eraseDueUsers(services: Services, today: IsoDate): Promise<void> {
  const { database, fileStore, uploadStore } = services;
  const cutoffTime = toLocalInstant(shiftByDays(today, -LIMITS.deletionGraceDays), 0).toISOString();
  const isDue = lt(users.deletionRequestedAt, cutoffTime);

  await processInBatches(services, users, isDue, (userId) =>
    database.transaction(async (transaction) => {
      // A login can cancel the request until the lock is held.
      const user = await findAndLockUser(transaction, and(eq(users.id, userId), isDue));
      if (!user) return;
      await deleteRecords(transaction, userId);
      await deleteTransientRows(services, transaction, user);
    }),
  );
  await fileStore.purgeFiles();
  await uploadStore.purgeUploads();
}
