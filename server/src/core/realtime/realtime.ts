import type { Server as HttpServer } from 'node:http';
import { LIMITS } from '@berthbook/domain/limits';
import type { Message } from '@berthbook/domain/schemas/message';
import { SOCKET_PATH, type ClientEvents, type ServerEvents } from '@berthbook/domain/schemas/realtime';
import type { Logger } from 'pino';
import { Server, type Socket } from 'socket.io';
import { createPool } from '../../db/database';
import type { ThreadRow } from '../../db/schema';
import { authenticateHandshake, type SocketSession, type Viewer } from '../access';
import { ApiError, toErrorBody } from '../api-error';
import type { SessionStore } from '../auth/session-store';
import { createPostgresAdapter } from './postgres-adapter';

/** One connection listens and one publishes, which keeps a process's events in order. */
const ADAPTER_CONNECTION_COUNT = 2;

type ThreadParties = Pick<ThreadRow, 'userId' | 'accountId'>;

export interface ThreadMessage {
  thread: ThreadParties;
  message: Message;
}

/** Sent between server processes. */
interface ProcessEvents {
  'messages:appended': (threadMessages: ThreadMessage[]) => void;
}

type UnvalidatedEvents = Record<keyof ClientEvents, (...eventArguments: unknown[]) => void>;
type SocketServer = Server<UnvalidatedEvents, ServerEvents, ProcessEvents, SocketSession>;
type ServerSocket = Socket<UnvalidatedEvents, ServerEvents, ProcessEvents, SocketSession>;

export type SessionSelector = { sessionId: string } | { userId: string };
export type SendHandler = (viewer: Viewer, request: unknown) => Promise<object>;

export interface Realtime {
  /** Resolves once events from other processes arrive. Call it after adding the server's `request` listener. */
  start: (httpServer: HttpServer, handleSend: SendHandler) => Promise<void>;
  /** Addresses the seafarer's devices and the company's staff, on every process. */
  toThread: (thread: ThreadParties) => ReturnType<SocketServer['to']>;
  /** Emits `message:new` to each thread. The batch reaches the other processes as one event. */
  publishMessages: (threadMessages: ThreadMessage[]) => void;
  disconnectSockets: (selector: SessionSelector) => void;
  /** Also closes the HTTP server. */
  close: () => Promise<void>;
}

interface RealtimeOptions {
  databaseUrl: string;
  publicUrl: URL;
  sessionStore: SessionStore;
  logger: Logger;
}

function buildRoomName(kind: 'session' | 'user' | 'company', id: string): string {
  return `${kind}:${id}`;
}

function listRooms({ id, viewer }: SocketSession): string[] {
  const sessionRoom = buildRoomName('session', id);
  if ('seafarer' in viewer) return [sessionRoom, buildRoomName('user', viewer.seafarer.id)];
  const { user, account } = viewer.staff;
  return [sessionRoom, buildRoomName('user', user.id), buildRoomName('company', account.id)];
}

function isCallback(value: unknown): value is (result: object) => void {
  return typeof value === 'function';
}

export function createRealtime({ databaseUrl, publicUrl, sessionStore, logger }: RealtimeOptions): Realtime {
  const pool = createPool(databaseUrl, logger, ADAPTER_CONNECTION_COUNT);
  const io: SocketServer = new Server({
    path: SOCKET_PATH,
    serveClient: false,
    maxHttpBufferSize: LIMITS.jsonBodyBytes,
  });

  function authenticateSocket({ handshake }: ServerSocket): Promise<SocketSession> {
    return authenticateHandshake(handshake, sessionStore, publicUrl);
  }

  function reportError(error: unknown): ApiError {
    if (error instanceof ApiError) return error;
    logger.error({ err: error }, 'Socket request failed');
    return new ApiError('internal_error');
  }

  function acceptSocket(socket: ServerSocket, handleSend: SendHandler): void {
    void socket.join(listRooms(socket.data));
    // A sign-out between the handshake and the join found no socket to disconnect.
    authenticateSocket(socket).catch(() => socket.conn.close());

    socket.on('message:send', (...eventArguments) => {
      void authenticateSocket(socket)
        .then(({ viewer }) => handleSend(viewer, eventArguments[0]))
        .catch((error: unknown) => toErrorBody(reportError(error)))
        .then(eventArguments.find(isCallback));
    });
  }

  /** Events and sign-outs are lost while the adapter is not listening. A client that reconnects is authenticated and refetches. */
  function forceReconnects(): void {
    for (const socket of io.sockets.sockets.values()) socket.conn.close();
  }

  const toThread: Realtime['toThread'] = ({ userId, accountId }) =>
    io.to([buildRoomName('user', userId), buildRoomName('company', accountId)]);

  function emitToLocalSockets(threadMessages: ThreadMessage[]): void {
    for (const { thread, message } of threadMessages) toThread(thread).local.emit('message:new', message);
  }

  io.on('messages:appended', emitToLocalSockets);

  io.use((socket, next) => {
    authenticateSocket(socket).then(
      (session) => {
        socket.data = session;
        next();
      },
      (error: unknown) => next(new Error(reportError(error).code)),
    );
  });

  return {
    async start(httpServer, handleSend) {
      await new Promise<void>((resolve) => {
        io.adapter(
          createPostgresAdapter(pool, logger, () => {
            forceReconnects();
            resolve();
          }),
        );
      });
      io.on('connection', (socket) => acceptSocket(socket, handleSend));
      io.attach(httpServer);
    },

    toThread,

    publishMessages(threadMessages) {
      io.serverSideEmit('messages:appended', threadMessages);
      emitToLocalSockets(threadMessages);
    },

    disconnectSockets(selector) {
      const room =
        'userId' in selector
          ? buildRoomName('user', selector.userId)
          : buildRoomName('session', selector.sessionId);
      io.in(room).disconnectSockets(true);
    },

    async close() {
      if (io.httpServer) await io.close();
      await pool.end();
    },
  };
}
