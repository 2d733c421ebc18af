import { requiresAcknowledgement } from '@berthbook/domain/rules/acknowledgement';
import type { Message } from '@berthbook/domain/schemas/message';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { preparePerConnection, type Transaction } from '../../db/database';
import { messages, threads, type FileRow, type ThreadRow } from '../../db/schema';
import type { ThreadMessage } from '../realtime/realtime';
import type { Services } from '../services';
import { toMessage } from './message-record';

/** `accountName` is the name that the push shows. */
export type TargetThread = Pick<ThreadRow, 'id' | 'userId' | 'accountId'> & { accountName: string };

export type NewMessage = Pick<
  Message,
  'id' | 'senderRole' | 'senderName' | 'category' | 'body' | 'notice' | 'jobId'
> & { file: FileRow | null };

type MessageContent = Omit<NewMessage, 'id'>;

interface MessageTarget {
  messageId: string;
  thread: TargetThread;
}

const MESSAGE_IDS = sql`${sql.placeholder('messageIds')}::uuid[]`;
const THREAD_IDS = sql`${sql.placeholder('threadIds')}::uuid[]`;
const IS_NOTICE = sql`${messages.senderRole} = 'system'`;
const IS_TO_SEAFARER = sql`${messages.senderRole} <> 'seafarer'`;

function selectParameter(name: string): SQL.Aliased {
  return sql`${sql.placeholder(name)}`.as(name);
}

const getQueries = preparePerConnection((connection) => ({
  insertMessages: connection
    .insert(messages)
    .select(
      connection
        // Drizzle requires every column, in the table's order.
        .select({
          id: sql`(${MESSAGE_IDS})[array_position(${THREAD_IDS}, ${threads.id})]`.as('messageId'),
          threadId: threads.id,
          sequence: sql`${threads.lastSequence} + 1`.as('sequence'),
          senderRole: selectParameter('senderRole'),
          senderName: selectParameter('senderName'),
          category: selectParameter('category'),
          body: selectParameter('body'),
          notice: selectParameter('notice'),
          attachmentId: selectParameter('attachmentId'),
          jobId: selectParameter('jobId'),
          sentAt: sql`clock_timestamp()`.as('sentAt'),
          readAt: sql`null`.as('readAt'),
          acknowledgedAt: sql`null`.as('acknowledgedAt'),
          awaitsAcknowledgement: selectParameter('awaitsAcknowledgement'),
        })
        .from(threads)
        .where(sql`${threads.id} = any(${THREAD_IDS})`),
    )
    .onConflictDoNothing({ target: messages.id })
    .returning()
    .prepare('insert_messages'),
  advanceThreads: connection
    .update(threads)
    .set({
      lastSequence: messages.sequence,
      lastMessageAt: messages.sentAt,
      inboxSequence: sql`case when ${IS_NOTICE} then ${threads.inboxSequence} else ${messages.sequence} end`,
      inboxMessageAt: sql`case when ${IS_NOTICE} then ${threads.inboxMessageAt} else ${messages.sentAt} end`,
      seafarerUnreadCount: sql`${threads.seafarerUnreadCount} + (${IS_TO_SEAFARER})::int`,
      companyUnreadCount: sql`${threads.companyUnreadCount} + (not ${IS_TO_SEAFARER})::int`,
    })
    .from(messages)
    .where(and(eq(messages.threadId, threads.id), sql`${messages.id} = any(${MESSAGE_IDS})`))
    .prepare('advance_threads'),
}));

/**
 * The only function that adds messages: one copy for each of `targets`, whose threads must differ, in a constant
 * number of queries. It queues the pushes, and emits `message:new` after the commit. A target whose `messageId`
 * exists is skipped and omitted from the result. The caller holds the seafarers' user locks.
 */
export async function appendMessages(
  { pushQueue, realtime }: Services,
  transaction: Transaction,
  targets: MessageTarget[],
  { file, ...fields }: MessageContent,
): Promise<ThreadMessage[]> {
  const { insertMessages, advanceThreads } = getQueries(transaction);
  const rows = await insertMessages.execute({
    ...fields,
    messageIds: targets.map(({ messageId }) => messageId),
    threadIds: targets.map(({ thread }) => thread.id),
    attachmentId: file?.id ?? null,
    awaitsAcknowledgement: requiresAcknowledgement(fields),
  });
  if (rows.length === 0) return [];
  await advanceThreads.execute({ messageIds: rows.map(({ id }) => id) });

  const rowsByThreadId = new Map(rows.map((row) => [row.threadId, row]));
  const threadMessages = targets.flatMap(({ thread }) => {
    const row = rowsByThreadId.get(thread.id);
    return row ? [{ thread, message: toMessage({ message: row, file }) }] : [];
  });
  if (fields.senderRole !== 'seafarer') {
    await pushQueue.enqueuePushes(
      transaction,
      threadMessages.map(({ thread: { id, userId, accountName } }) => ({
        userId,
        threadId: id,
        accountName,
      })),
    );
  }
  transaction.afterCommit(() => realtime.publishMessages(threadMessages));
  return threadMessages;
}

/** Returns undefined, with nothing changed, when the id exists. */
export async function appendMessage(
  services: Services,
  transaction: Transaction,
  thread: TargetThread,
  { id, ...content }: NewMessage,
): Promise<Message | undefined> {
  const [threadMessage] = await appendMessages(services, transaction, [{ messageId: id, thread }], content);
  return threadMessage?.message;
}
