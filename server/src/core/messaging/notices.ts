import { randomUUID } from 'node:crypto';
import { formatNotice, type Notice } from '@berthbook/domain/notices';
import { and, eq, inArray } from 'drizzle-orm';
import type { Transaction } from '../../db/database';
import { accounts, DEFAULT_ACCOUNT_ID, jobs, threads, type ThreadRow } from '../../db/schema';
import type { Services } from '../services';
import { appendMessage } from './append-message';

type ThreadKey = Pick<ThreadRow, 'userId' | 'accountId'>;

/** A seafarer who rejoins a company keeps the earlier thread. */
export async function openThread(transaction: Transaction, { userId, accountId }: ThreadKey): Promise<void> {
  await transaction.insert(threads).values({ userId, accountId }).onConflictDoNothing();
}

/** Emits `thread:updated` after the commit, if the thread exists. */
export async function announceThreadUpdate(
  { realtime }: Services,
  transaction: Transaction,
  { userId, accountId }: ThreadKey,
): Promise<void> {
  const thread = await transaction.query.threads.findFirst({
    where: and(eq(threads.userId, userId), eq(threads.accountId, accountId)),
  });
  if (!thread) return;
  transaction.afterCommit(() => realtime.toThread(thread).emit('thread:updated', { threadId: thread.id }));
}

/**
 * Posts in the thread with `accountId`, or in the default account's thread when there is none.
 * The caller holds the seafarer's user lock.
 */
export async function postNotice(
  services: Services,
  transaction: Transaction,
  { userId, accountId }: ThreadKey,
  { kind, jobId }: { kind: Notice['kind']; jobId?: string },
): Promise<void> {
  const [thread] = await transaction
    .select({
      id: threads.id,
      userId: threads.userId,
      accountId: threads.accountId,
      accountName: accounts.name,
    })
    .from(threads)
    .innerJoin(accounts, eq(accounts.id, accountId))
    .where(and(eq(threads.userId, userId), inArray(threads.accountId, [accountId, DEFAULT_ACCOUNT_ID])))
    .orderBy(eq(threads.accountId, DEFAULT_ACCOUNT_ID));
  if (!thread) throw new Error(`User ${userId} has no thread with the default account`);

  const job = jobId
    ? await transaction.query.jobs.findFirst({ columns: { title: true }, where: eq(jobs.id, jobId) })
    : undefined;
  const notice = { kind, accountName: thread.accountName, jobTitle: job?.title };
  await appendMessage(services, transaction, thread, {
    id: randomUUID(),
    senderRole: 'system',
    senderName: null,
    category: 'system',
    body: formatNotice(notice),
    notice,
    jobId: jobId ?? null,
    file: null,
  });
}
