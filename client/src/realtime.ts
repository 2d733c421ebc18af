import type { Message } from '@berthbook/domain/schemas/message';
import type { MessageSend, ServerEvents } from '@berthbook/domain/schemas/realtime';

export interface RealtimeListeners extends ServerEvents {
  /** Events are not replayed, so each connection is a reason to refetch. */
  connect: () => void;
}

export interface RealtimeClient {
  /** Rejects with an `ApiError`. A rejected message is never sent later. */
  sendMessage: (request: MessageSend) => Promise<Message>;
  /** Skips the remaining backoff delay, as when the network has returned. */
  reconnectNow: () => void;
}
