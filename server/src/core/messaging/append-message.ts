import { requiresAcknowledgement } from '@berthbook/domain/rules/acknowledgement';
import type { Message } from '@berthbook/domain/schemas/message';
import { eq, sql } from 'drizzle-orm';
import { preparePerConnection, type Transaction } from '../../db/database';
import { messages, threads, type FileRow, type ThreadRow } from '../../db/schema';
import type { Services } from '../services';
import { toMessage } from './message-record';

/** `accountName` is the name that the push shows. */
export type TargetThread = Pick<ThreadRow, 'id' | 'userId' | 'accountId'> & { accountName: string };

export type NewMessage = Pick<
  Message,
  'id' | 'senderRole' | 'senderName' | 'category' | 'body' | 'notice' | 'jobId'
> & { file: FileRow | null };

const IS_TARGET_THREAD = eq(threads.id, sql.placeholder('threadId'));
const IS_NOTICE = sql.placeholder('isNotice');

const getQueries = preparePerConnection((connection) => ({
  insertMessage: connection
    .insert(messages)
    .values({
      id: sql.placeholder('id'),
      threadId: sql.placeholder('threadId'),
      sequence: sql`(select ${threads.lastSequence} + 1 from ${threads} where ${IS_TARGET_THREAD})`,
      senderRole: sql.placeholder('senderRole'),
      senderName: sql.placeholder('senderName'),
      category: sql.placeholder('category'),
      body: sql.placeholder('body'),
      // The column's encoder would store a null parameter as JSON null.
      notice: sql`${sql.placeholder('notice')}`,
      attachmentId: sql.placeholder('attachmentId'),
      jobId: sql.placeholder('jobId'),
      awaitsAcknowledgement: sql.placeholder('awaitsAcknowledgement'),
    })
    .onConflictDoNothing({ target: messages.id })
    .returning()
    .prepare('insert_message'),
  advanceThread: connection
    .update(threads)
    .set({
      lastSequence: sql`${threads.lastSequence} + 1`,
      lastMessageAt: sql`${sql.placeholder('sentAt')}`,
      inboxSequence: sql`case when ${IS_NOTICE} then ${threads.inboxSequence} else ${threads.lastSequence} + 1 end`,
      inboxMessageAt: sql`case when ${IS_NOTICE} then ${threads.inboxMessageAt} else ${sql.placeholder('sentAt')} end`,
      seafarerUnreadCount: sql`${threads.seafarerUnreadCount} + ${sql.placeholder('seafarerIncrement')}`,
      companyUnreadCount: sql`${threads.companyUnreadCount} + ${sql.placeholder('companyIncrement')}`,
    })
    .where(IS_TARGET_THREAD)
    .prepare('advance_thread'),
}));

/**
 * The only function that adds a message. It queues the push, and emits `message:new` after the commit.
 * Returns undefined, with nothing changed, when the id exists. The caller holds the seafarer's user lock.
 */
export async function appendMessage(
  { pushQueue, realtime }: Services,
  transaction: Transaction,
  thread: TargetThread,
  { file, ...fields }: NewMessage,
): Promise<Message | undefined> {
  const { id: threadId, userId, accountName } = thread;
  const { insertMessage, advanceThread } = getQueries(transaction);
  const [row] = await insertMessage.execute({
    ...fields,
    threadId,
    attachmentId: file?.id ?? null,
    awaitsAcknowledgement: requiresAcknowledgement(fields),
  });
  if (!row) return undefined;

  const isToSeafarer = row.senderRole !== 'seafarer';
  await advanceThread.execute({
    threadId,
    sentAt: row.sentAt,
    isNotice: row.senderRole === 'system',
    seafarerIncrement: isToSeafarer ? 1 : 0,
    companyIncrement: isToSeafarer ? 0 : 1,
  });
  if (isToSeafarer) await pushQueue.enqueuePush(transaction, { userId, threadId, accountName });

  const message = toMessage({ message: row, file });
  transaction.afterCommit(() => realtime.toThread(thread).emit('message:new', message));
  return message;
}
