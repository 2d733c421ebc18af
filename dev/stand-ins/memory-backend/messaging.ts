import type { RealtimeClient } from '@berthbook/client/realtime';
import type { HiringApi } from '@berthbook/client/seafarer/hiring-api';
import type { MessagesApi } from '@berthbook/client/seafarer/messages-api';
import { NOTICE_TEXTS } from '@berthbook/domain/notices';
import { deviceSchema } from '@berthbook/domain/schemas/device';
import type { Membership } from '@berthbook/domain/schemas/membership';
import type { Message } from '@berthbook/domain/schemas/message';
import { messageSendSchema } from '@berthbook/domain/schemas/realtime';
import type { Thread } from '@berthbook/domain/schemas/thread';
import { createApiError, parseRequest, rejectUnsupportedCall } from './api-errors';

export type MemoryMessaging = MessagesApi & Pick<RealtimeClient, 'sendMessage'>;
type MessageContent = Pick<Message, 'senderRole' | 'category' | 'body'> & { id?: string };

const WELCOME: MessageContent = { senderRole: 'system', category: 'system', body: NOTICE_TEXTS.welcome };
const SAMPLE_MESSAGE: MessageContent = {
  senderRole: 'company',
  category: 'general',
  body: 'Welcome to our fictional fleet.',
};

/** A thread has the id of its membership. */
export function createMemoryMessaging(
  { listMemberships }: HiringApi,
  generateId: () => string,
): MemoryMessaging {
  const messagesByThreadId = new Map<string, Message[]>();
  const listMessages = (threadId: string): Message[] => messagesByThreadId.get(threadId) ?? [];

  function appendMessage(threadId: string, content: MessageContent): Message {
    const emptyFields = {
      senderName: null,
      notice: null,
      attachment: null,
      jobId: null,
      readAt: null,
      acknowledgedAt: null,
    };
    const message = {
      ...emptyFields,
      ...content,
      id: content.id ?? generateId(),
      threadId,
      sequence: listMessages(threadId).length + 1,
      sentAt: new Date().toISOString(),
    };
    messagesByThreadId.set(threadId, [message, ...listMessages(threadId)]);
    return message;
  }

  function openThread({ id, userId, accountId, accountName, isDefault, status }: Membership): Thread {
    const lastMessage = listMessages(id)[0] ?? appendMessage(id, isDefault ? WELCOME : SAMPLE_MESSAGE);
    const unreadCount = listMessages(id).filter(
      ({ senderRole, readAt }) => senderRole !== 'seafarer' && !readAt,
    ).length;
    return {
      id,
      userId,
      accountId,
      accountName,
      isDefault,
      isWritable: !isDefault && status === 'active',
      unreadCount,
      lastMessage,
      lastMessageAt: lastMessage.sentAt,
    };
  }

  async function listThreads(): Promise<Thread[]> {
    return (await listMemberships()).items.filter(({ status }) => status !== 'pending').map(openThread);
  }

  async function getThread(threadId: string): Promise<Thread> {
    const thread = (await listThreads()).find(({ id }) => id === threadId);
    if (!thread) throw createApiError(404, 'not_found');
    return thread;
  }

  return {
    listThreads: async () => ({ items: await listThreads(), nextCursor: null }),
    listRecentMessages: async (threadId) => ({ items: listMessages(threadId), nextCursor: null }),
    listMessagesBefore: rejectUnsupportedCall,
    acknowledgeMessage: rejectUnsupportedCall,
    registerDevice: async (device) => void parseRequest(deviceSchema, device),
    markThreadRead(threadId) {
      const readAt = new Date().toISOString();
      messagesByThreadId.set(
        threadId,
        listMessages(threadId).map((message) =>
          message.senderRole === 'seafarer' ? message : { ...message, readAt },
        ),
      );
      return getThread(threadId);
    },
    async sendMessage(request) {
      const { threadId, ...draft } = parseRequest(messageSendSchema, request);
      if (!(await getThread(threadId)).isWritable) throw createApiError(409, 'thread_read_only');
      return (
        listMessages(threadId).find(({ id }) => id === draft.id) ??
        appendMessage(threadId, { ...draft, senderRole: 'seafarer' })
      );
    },
  };
}
