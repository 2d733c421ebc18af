import { requiresAcknowledgement } from '@berthbook/domain/rules/acknowledgement';
import type { User } from '@berthbook/domain/schemas/auth';
import type { ListPage } from '@berthbook/domain/schemas/http';
import type { Message } from '@berthbook/domain/schemas/message';
import type { Thread } from '@berthbook/domain/schemas/thread';
import { and, desc, eq, isNull, sql } from 'drizzle-orm';
import { ApiError } from '../../core/api-error';
import { toMessage } from '../../core/messaging/message-record';
import type { Services } from '../../core/services';
import type { Transaction } from '../../db/database';
import { accounts, files, messages, threads } from '../../db/schema';
import { NOW } from '../../db/schema/columns';
import { createMessageReader } from './message-pages';
import { lockThread } from './thread-lock';
import { createThreadOperations } from './thread-operations';
import { IS_LAST_MESSAGE, THREAD_COLUMNS } from './thread-sql';

interface MessageOperations {
  /** Most recent first. */
  listThreads: (seafarer: User) => Promise<Thread[]>;
  listMessages: (seafarer: User, threadId: string, cursor?: string) => Promise<ListPage<Message>>;
  markThreadRead: (seafarer: User, threadId: string, upToSequence?: number) => Promise<Thread>;
  /** Acknowledging again keeps the first time. */
  acknowledgeMessage: (seafarer: User, id: string) => Promise<Message>;
}

const IS_OWN_THREAD = sql`exists (
  select from ${threads}
  where ${eq(threads.id, sql.placeholder('threadId'))} and ${eq(threads.userId, sql.placeholder('userId'))}
)`;

async function requireMessage(transaction: Transaction, id: string): Promise<Message> {
  const [row] = await transaction
    .select({ message: messages, file: files })
    .from(messages)
    .leftJoin(files, eq(files.id, messages.attachmentId))
    .where(eq(messages.id, id));
  if (!row) throw new ApiError('not_found');
  return toMessage(row);
}

export function createMessageOperations(services: Services): MessageOperations {
  const { database, realtime } = services;
  const { markMessagesRead } = createThreadOperations(services);
  const readOwnMessages = createMessageReader(database, 'list_seafarer_messages', IS_OWN_THREAD);
  const listQuery = database
    .select({
      ...THREAD_COLUMNS,
      userId: threads.userId,
      unreadCount: threads.seafarerUnreadCount,
      accountName: accounts.name,
      isDefault: accounts.isDefault,
    })
    .from(threads)
    .innerJoin(accounts, eq(accounts.id, threads.accountId))
    .leftJoin(messages, IS_LAST_MESSAGE)
    .where(eq(threads.userId, sql.placeholder('userId')))
    .orderBy(desc(threads.lastMessageAt), threads.id)
    .prepare('list_threads');

  function listThreads(seafarer: User): Promise<Thread[]> {
    return listQuery.execute({ userId: seafarer.id });
  }

  async function getThread(seafarer: User, id: string): Promise<Thread> {
    const thread = (await listThreads(seafarer)).find((row) => row.id === id);
    if (!thread) throw new ApiError('not_found');
    return thread;
  }

  return {
    listThreads,

    async listMessages(seafarer, threadId, cursor) {
      const page = await readOwnMessages({ threadId, userId: seafarer.id }, cursor);
      // Another user's thread also yields an empty page; `getThread` rejects for it.
      if (page.items.length === 0) await getThread(seafarer, threadId);
      return page;
    },

    async markThreadRead(seafarer, threadId, upToSequence) {
      await markMessagesRead({ seafarer }, threadId, upToSequence);
      return getThread(seafarer, threadId);
    },

    acknowledgeMessage: (seafarer, id) =>
      database.transaction(async (transaction) => {
        const message = await requireMessage(transaction, id);
        const thread = await lockThread(transaction, { seafarer }, message.threadId);
        if (message.acknowledgedAt) return message;
        if (!requiresAcknowledgement(message)) throw new ApiError('forbidden');
        if (!thread.isWritable) throw new ApiError('thread_read_only');

        await transaction
          .update(messages)
          .set({ acknowledgedAt: NOW, awaitsAcknowledgement: false })
          .where(and(eq(messages.id, id), isNull(messages.acknowledgedAt)));
        transaction.afterCommit(() =>
          realtime.toThread(thread).emit('thread:updated', { threadId: thread.id }),
        );
        return requireMessage(transaction, id);
      }),
  };
}
