import type { Device } from '@berthbook/domain/schemas/device';
import type { ListPage } from '@berthbook/domain/schemas/http';
import type { Message } from '@berthbook/domain/schemas/message';
import type { Thread } from '@berthbook/domain/schemas/thread';
import type { HttpClient, VersionedList } from '../http-client';

export interface MessagesApi {
  /** All of the user's threads, most recent first. */
  listThreads: (previousList?: VersionedList<Thread>) => Promise<VersionedList<Thread>>;
  listRecentMessages: (
    threadId: string,
    previousList?: VersionedList<Message>,
  ) => Promise<VersionedList<Message>>;
  listMessagesBefore: (threadId: string, sequence: number) => Promise<ListPage<Message>>;
  markThreadRead: (threadId: string, upToSequence: number) => Promise<Thread>;
  acknowledgeMessage: (messageId: string) => Promise<Message>;
  registerDevice: (device: Device) => Promise<void>;
}

export function createMessagesApi({ requestJson, requestList }: HttpClient): MessagesApi {
  return {
    listThreads: (previousList) => requestList('/threads', previousList),
    listRecentMessages: (threadId, previousList) =>
      requestList(`/threads/${threadId}/messages`, previousList),
    listMessagesBefore: (threadId, cursor) =>
      requestJson('GET', `/threads/${threadId}/messages`, { query: { cursor } }),
    markThreadRead: (threadId, upToSequence) =>
      requestJson('POST', `/threads/${threadId}/read`, { body: { upToSequence } }),
    acknowledgeMessage: (messageId) => requestJson('POST', `/messages/${messageId}/acknowledge`),
    registerDevice: (body) => requestJson('POST', '/devices', { body }),
  };
}
