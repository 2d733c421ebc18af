import { and, eq, sql } from 'drizzle-orm';
import { IS_WRITABLE_THREAD } from '../../core/access';
import { messages, threads } from '../../db/schema';

const PREVIEW_LENGTH = 140;

export const IS_LAST_MESSAGE = and(
  eq(messages.threadId, threads.id),
  eq(messages.sequence, threads.lastSequence),
);

/** What both sides see of a thread. Left-join `messages` on the message to preview. */
export const THREAD_COLUMNS = {
  id: threads.id,
  accountId: threads.accountId,
  isWritable: IS_WRITABLE_THREAD,
  lastMessageAt: threads.lastMessageAt,
  lastMessage: {
    sequence: messages.sequence,
    senderRole: messages.senderRole,
    category: messages.category,
    body: sql<string>`left(${messages.body}, ${PREVIEW_LENGTH})`,
    notice: messages.notice,
  },
};
