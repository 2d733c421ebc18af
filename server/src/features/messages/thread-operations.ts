import { LIMITS } from '@berthbook/domain/limits';
import type { ListPage } from '@berthbook/domain/schemas/http';
import type { Message } from '@berthbook/domain/schemas/message';
import { and, desc, eq, isNull, lt, lte, ne, sql } from 'drizzle-orm';
import type { Viewer } from '../../core/access';
import { toMessage } from '../../core/messaging/message-record';
import type { Services } from '../../core/services';
import { files, messages, threads } from '../../db/schema';
import { NOW } from '../../db/schema/columns';
import { lockThread } from './thread-lock';

const MAX_SEQUENCE = 2 ** 31 - 1;

const READERS = {
  seafarer: { isIncoming: ne(messages.senderRole, 'seafarer'), countField: 'seafarerUnreadCount' },
  company: { isIncoming: eq(messages.senderRole, 'seafarer'), countField: 'companyUnreadCount' },
} as const;

/** What works alike for both sides of a thread. */
interface ThreadOperations {
  /** Newest first. The caller checks access. */
  readMessages: (threadId: string, cursor?: string) => Promise<ListPage<Message>>;
  markMessagesRead: (viewer: Viewer, threadId: string, upToSequence?: number) => Promise<void>;
}

export function createThreadOperations({ database, realtime }: Services): ThreadOperations {
  const pageQuery = database
    .select({ message: messages, file: files })
    .from(messages)
    .leftJoin(files, eq(files.id, messages.attachmentId))
    .where(
      and(
        eq(messages.threadId, sql.placeholder('threadId')),
        lt(messages.sequence, sql.placeholder('beforeSequence')),
      ),
    )
    .orderBy(desc(messages.sequence))
    .limit(LIMITS.listPageSize)
    .prepare('list_messages');

  return {
    async readMessages(threadId, cursor) {
      const items = (await pageQuery.execute({ threadId, beforeSequence: cursor ?? MAX_SEQUENCE })).map(
        toMessage,
      );
      const oldestSequence = items.at(-1)?.sequence ?? 1;
      return { items, nextCursor: oldestSequence > 1 ? String(oldestSequence) : null };
    },

    markMessagesRead(viewer, threadId, upToSequence = MAX_SEQUENCE) {
      const readerRole = 'seafarer' in viewer ? 'seafarer' : 'company';
      const { isIncoming, countField } = READERS[readerRole];
      return database.transaction(async (transaction) => {
        const thread = await lockThread(transaction, viewer, threadId);
        const { rowCount } = await transaction
          .update(messages)
          .set({ readAt: NOW })
          .where(
            and(
              eq(messages.threadId, threadId),
              isNull(messages.readAt),
              isIncoming,
              lte(messages.sequence, upToSequence),
            ),
          );
        if (!rowCount) return;

        await transaction
          .update(threads)
          .set({ [countField]: sql`${threads[countField]} - ${rowCount}` })
          .where(eq(threads.id, threadId));
        transaction.afterCommit(() =>
          realtime.toThread(thread).emit('thread:read', { threadId, readerRole }),
        );
      });
    },
  };
}
