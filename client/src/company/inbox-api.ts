import type { BulkResult, ListPage } from '@berthbook/domain/schemas/http';
import type {
  Attachment,
  Broadcast,
  CompanyMessage,
  Message,
  UnacknowledgedMessage,
} from '@berthbook/domain/schemas/message';
import type { CompanyThread, CompanyThreadQuery } from '@berthbook/domain/schemas/thread';
import type { HttpClient } from '../http-client';
import { buildUploadForm } from '../upload-form';

export interface InboxApi {
  listThreads: (query: CompanyThreadQuery) => Promise<ListPage<CompanyThread>>;
  getThread: (id: string) => Promise<CompanyThread>;
  /** Newest first. */
  listMessages: (threadId: string, cursor?: string) => Promise<ListPage<Message>>;
  markThreadRead: (threadId: string, upToSequence: number) => Promise<CompanyThread>;
  sendMessage: (userId: string, message: CompanyMessage) => Promise<Message>;
  /** Each member gets the message in their own thread. The result lists user ids. */
  broadcastMessage: (broadcast: Broadcast) => Promise<BulkResult>;
  uploadAttachment: (file: File) => Promise<Attachment>;
  listUnacknowledgedMessages: (cursor?: string) => Promise<ListPage<UnacknowledgedMessage>>;
}

export function createInboxApi({ requestJson }: HttpClient): InboxApi {
  return {
    listThreads: (query) => requestJson('GET', '/company/threads', { query }),
    getThread: (id) => requestJson('GET', `/company/threads/${encodeURIComponent(id)}`),
    listMessages: (threadId, cursor) =>
      requestJson('GET', `/company/threads/${threadId}/messages`, { query: { cursor } }),
    markThreadRead: (threadId, upToSequence) =>
      requestJson('POST', `/company/threads/${threadId}/read`, { body: { upToSequence } }),
    sendMessage: (userId, body) => requestJson('POST', `/company/seafarers/${userId}/messages`, { body }),
    broadcastMessage: (body) => requestJson('POST', '/company/broadcasts', { body }),
    uploadAttachment: (file) =>
      requestJson('POST', '/company/attachments', { body: buildUploadForm(file, { fileName: file.name }) }),
    listUnacknowledgedMessages: (cursor) =>
      requestJson('GET', '/company/messages/unacknowledged', { query: { cursor } }),
  };
}
