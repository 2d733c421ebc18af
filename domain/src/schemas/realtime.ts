import { z } from 'zod';
import type { ErrorBody } from '../errors';
import { idField } from './fields';
import { messageDraftSchema, type Message } from './message';

export const SOCKET_PATH = '/api/socket.io';

export const messageSendSchema = messageDraftSchema.extend({ threadId: idField });
export type MessageSend = z.output<typeof messageSendSchema>;

/** Sent to both sides: it clears the reader's count, and shows the other side what was read. */
export interface ThreadReadEvent {
  threadId: string;
  readerRole: 'seafarer' | 'company';
}

export interface ServerEvents {
  'message:new': (message: Message) => void;
  'thread:read': (event: ThreadReadEvent) => void;
  /** A message was acknowledged, or the thread became writable or read-only. */
  'thread:updated': (event: { threadId: string }) => void;
}

export interface ClientEvents {
  'message:send': (request: MessageSend, acknowledge: (result: Message | ErrorBody) => void) => void;
}
