import { and, eq, isNull, lte, ne, sql } from 'drizzle-orm';
import type { Viewer } from '../../core/access';
import type { Services } from '../../core/services';
import { messages, threads } from '../../db/schema';
import { NOW } from '../../db/schema/columns';
import { MAX_SEQUENCE } from './message-pages';
import { lockThread } from './thread-lock';

const READERS = {
  seafarer: { isIncoming: ne(messages.senderRole, 'seafarer'), countField: 'seafarerUnreadCount' },
  company: { isIncoming: eq(messages.senderRole, 'seafarer'), countField: 'companyUnreadCount' },
} as const;

/** What works alike for both sides of a thread. */
interface ThreadOperations {
  markMessagesRead: (viewer: Viewer, threadId: string, upToSequence?: number) => Promise<void>;
}

export function createThreadOperations({ database, realtime }: Services): ThreadOperations {
  return {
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
