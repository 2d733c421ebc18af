import { randomUUID } from 'node:crypto';
import type { StaffSession } from '@berthbook/domain/schemas/company';
import type { BulkResult } from '@berthbook/domain/schemas/http';
import type { Broadcast, CompanyMessage, Message } from '@berthbook/domain/schemas/message';
import { messageSendSchema } from '@berthbook/domain/schemas/realtime';
import { and, eq } from 'drizzle-orm';
import { assertApproved, type Viewer } from '../../core/access';
import { ApiError, createFieldError, parseInput } from '../../core/api-error';
import { requireAttachment, retainAttachment } from '../../core/files/attachments';
import { buildBulkResult } from '../../core/hiring/bulk-result';
import { appendMessage, appendMessages, type NewMessage } from '../../core/messaging/append-message';
import { toMessage } from '../../core/messaging/message-record';
import type { Services } from '../../core/services';
import { computeSha256 } from '../../core/sha256';
import type { Transaction } from '../../db/database';
import { jobs, messages } from '../../db/schema';
import { lockMemberThreads, lockThread, type LockedThread } from './thread-lock';

const REPLAY_FIELDS = ['senderRole', 'category', 'body', 'jobId'] as const;

interface SendOperations {
  /** Handles `message:send`, whose `request` has not been validated. */
  sendToThread: (viewer: Viewer, request: unknown) => Promise<Message>;
  sendToMember: (staff: StaffSession, userId: string, request: CompanyMessage) => Promise<Message>;
  broadcastMessage: (staff: StaffSession, request: Broadcast) => Promise<BulkResult>;
}

/** A name-based UUID (version 8), so a replayed broadcast gives each recipient's copy the same id. */
function deriveMessageId(broadcastId: string, threadId: string): string {
  return computeSha256(`${broadcastId}:${threadId}`).replace(
    /^(.{8})(.{4})(.{3})(.{3})(.{12}).*/,
    '$1-$2-8$3-8$4-$5',
  );
}

async function buildMessage(
  transaction: Transaction,
  viewer: Viewer,
  request: CompanyMessage,
): Promise<NewMessage> {
  const { id = randomUUID(), category, body, attachmentId, jobId = null } = request;
  const content = { id, category, body, notice: null };
  if ('seafarer' in viewer)
    return { ...content, senderRole: 'seafarer', senderName: null, jobId: null, file: null };

  const { user, account } = viewer.staff;
  if (jobId) {
    const jobCount = await transaction.$count(jobs, and(eq(jobs.id, jobId), eq(jobs.accountId, account.id)));
    if (jobCount === 0) throw createFieldError('not_found', 'jobId');
  }
  const file = attachmentId ? await requireAttachment(transaction, account.id, attachmentId) : null;
  return { ...content, senderRole: 'company', senderName: user.fullName, jobId, file };
}

/** Rejects with `id_conflict` when the id belongs to a different message. */
async function findReplayedMessage(
  transaction: Transaction,
  threadId: string,
  request: NewMessage,
): Promise<Message | undefined> {
  const message = await transaction.query.messages.findFirst({ where: eq(messages.id, request.id) });
  if (!message) return undefined;
  const isIdentical =
    message.threadId === threadId &&
    message.attachmentId === (request.file?.id ?? null) &&
    REPLAY_FIELDS.every((field) => message[field] === request[field]);
  if (!isIdentical) throw new ApiError('id_conflict');
  return toMessage({ message, file: request.file });
}

export function createSendOperations(services: Services): SendOperations {
  const { database, messageLimiter } = services;

  /** A replay also succeeds in a read-only thread. */
  async function sendMessage(
    transaction: Transaction,
    viewer: Viewer,
    thread: LockedThread,
    request: CompanyMessage,
  ): Promise<Message> {
    const newMessage = await buildMessage(transaction, viewer, request);
    const appendedMessage = thread.isWritable
      ? await appendMessage(services, transaction, thread, newMessage)
      : undefined;
    const message = appendedMessage ?? (await findReplayedMessage(transaction, thread.id, newMessage));
    if (!message) throw new ApiError('thread_read_only');
    if (message.attachment) await retainAttachment(transaction, message.attachment.id);
    return message;
  }

  return {
    async sendToThread(viewer, request) {
      await messageLimiter.consumeAttempt('seafarer' in viewer ? viewer.seafarer.id : viewer.staff.user.id);
      const { threadId, ...draft } = parseInput(messageSendSchema, request);
      return database.transaction(async (transaction) =>
        sendMessage(transaction, viewer, await lockThread(transaction, viewer, threadId), draft),
      );
    },

    async sendToMember(staff, userId, request) {
      assertApproved(staff.account);
      await messageLimiter.consumeAttempt(staff.user.id);
      return database.transaction(async (transaction) => {
        const [thread] = await lockMemberThreads(transaction, staff.account.id, [userId]);
        if (!thread) throw new ApiError('not_found');
        return sendMessage(transaction, { staff }, thread, request);
      });
    },

    async broadcastMessage(staff, { userIds, ...request }) {
      assertApproved(staff.account);
      await messageLimiter.consumeAttempt(staff.user.id);
      return database.transaction(async (transaction) => {
        const memberThreads = await lockMemberThreads(transaction, staff.account.id, userIds);
        const message = await buildMessage(transaction, { staff }, request);
        const targets = memberThreads.map((thread) => ({
          thread,
          messageId: deriveMessageId(message.id, thread.id),
        }));
        const writableTargets = targets.filter(({ thread }) => thread.isWritable);
        const appendedMessages = await appendMessages(services, transaction, writableTargets, message);
        const recipientIds = new Set(appendedMessages.map(({ thread }) => thread.userId));
        for (const { thread, messageId } of targets) {
          if (recipientIds.has(thread.userId)) continue;
          const replayedMessage = await findReplayedMessage(transaction, thread.id, {
            ...message,
            id: messageId,
          });
          if (replayedMessage) recipientIds.add(thread.userId);
        }
        if (message.file && recipientIds.size > 0) await retainAttachment(transaction, message.file.id);
        return buildBulkResult(userIds, recipientIds);
      });
    },
  };
}
