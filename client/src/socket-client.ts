import type { ErrorBody } from '@berthbook/domain/errors';
import type { Message } from '@berthbook/domain/schemas/message';
import {
  SOCKET_PATH,
  type ClientEvents,
  type MessageSend,
  type ServerEvents,
} from '@berthbook/domain/schemas/realtime';
import { io, type Socket } from 'socket.io-client';
import { ApiError, createOfflineError } from './api-error';
import type { Connection } from './http-client';
import type { RealtimeClient, RealtimeListeners } from './realtime';

type ClientSocket = Socket<ServerEvents, ClientEvents>;

const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;
/** A handshake takes five round trips, each about 700 ms on a satellite link. */
const SEND_CONNECT_TIMEOUT_MS = 5000;
const ACKNOWLEDGEMENT_TIMEOUT_MS = 15_000;

/** An acknowledgement has no HTTP status, so the codes that callers tell apart by status are mapped here. */
const STATUS_BY_CODE: Record<string, number> = { unauthorized: 401, rate_limited: 429, internal_error: 500 };
const DEFAULT_ERROR_STATUS = 400;

/** Exponential, with jitter so that the clients of a restarted server do not all return at once. */
function computeReconnectDelay(failureCount: number): number {
  const maxDelay = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return (maxDelay * (1 + Math.random())) / 2;
}

function waitForConnectionAttempt(socket: ClientSocket): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(stopWaiting, SEND_CONNECT_TIMEOUT_MS);
    function stopWaiting(): void {
      clearTimeout(timer);
      socket.off('connect', stopWaiting).off('connect_error', stopWaiting);
      resolve();
    }
    socket.on('connect', stopWaiting).on('connect_error', stopWaiting);
  });
}

/** Authenticates with `connection.token`, or else the staff cookie. Stays connected until `connection.signal` aborts. */
export function connectRealtime(connection: Connection, listeners: RealtimeListeners): RealtimeClient {
  const socket: ClientSocket = io(connection.serverUrl || '/', {
    path: SOCKET_PATH,
    auth: { token: connection.token },
    // Some ships' proxies block WebSocket.
    transports: ['websocket', 'polling'],
    tryAllTransports: true,
    forceNew: true,
    autoConnect: false,
    // Socket.IO would not retry a handshake that the server refused because of a transient fault.
    reconnection: false,
  });
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isClosed = connection.signal?.aborted ?? false;

  function cancelReconnect(): void {
    clearTimeout(reconnectTimer);
    reconnectTimer = undefined;
  }

  function reconnectNow(): void {
    if (reconnectTimer === undefined) return;
    cancelReconnect();
    socket.connect();
  }

  function scheduleReconnect(): void {
    if (!isClosed) reconnectTimer ??= setTimeout(reconnectNow, computeReconnectDelay(failureCount++));
  }

  function closeSocket(): void {
    isClosed = true;
    cancelReconnect();
    socket.disconnect();
  }

  function handleUnauthorized(): void {
    if (isClosed) return;
    closeSocket();
    connection.onUnauthorized?.();
  }

  async function emitMessage(request: MessageSend): Promise<Message | ErrorBody> {
    try {
      return await socket.timeout(ACKNOWLEDGEMENT_TIMEOUT_MS).emitWithAck('message:send', request);
    } catch {
      // After a timeout the transport has stalled, so the next send needs a new one.
      if (socket.connected) socket.disconnect();
      throw createOfflineError();
    }
  }

  async function sendMessage(request: MessageSend): Promise<Message> {
    if (!socket.connected && !isClosed) {
      reconnectNow();
      await waitForConnectionAttempt(socket);
    }
    if (!socket.connected) throw createOfflineError();

    const result = await emitMessage(request);
    if (!('error' in result)) return result;
    if (result.error.code === 'unauthorized') handleUnauthorized();
    throw new ApiError(STATUS_BY_CODE[result.error.code] ?? DEFAULT_ERROR_STATUS, result.error);
  }

  socket.on('connect', () => {
    failureCount = 0;
    listeners.connect();
  });
  socket.on('connect_error', ({ message }) => {
    if (message === 'unauthorized') handleUnauthorized();
    else scheduleReconnect();
  });
  socket.on('disconnect', (reason) => {
    // Socket.IO buffers an emit that finds the heartbeat expired, and would send it after reconnecting.
    socket.sendBuffer = [];
    if (reason === 'io server disconnect') handleUnauthorized();
    else scheduleReconnect();
  });
  socket.on('message:new', listeners['message:new']);
  socket.on('thread:read', listeners['thread:read']);
  socket.on('thread:updated', listeners['thread:updated']);

  connection.signal?.addEventListener('abort', closeSocket);
  if (!isClosed) socket.connect();
  return { sendMessage, reconnectNow };
}
