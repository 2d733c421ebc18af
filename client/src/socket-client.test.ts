import { once } from 'node:events';
import { createServer } from 'node:http';
import { SOCKET_PATH } from '@berthbook/domain/schemas/realtime';
import { Server } from 'socket.io';
import { expect, onTestFinished, test, vi } from 'vitest';
import { connectRealtime } from './socket-client';

const REQUEST = { threadId: 'thread', category: 'general', body: 'Confirmed' };

/** The server refuses handshakes with `state.handshakeError`, and answers a send with `state.reply` or an echo. */
async function setUpClient(state = {}) {
  const httpServer = createServer();
  const io = new Server(httpServer, { path: SOCKET_PATH, transports: state.transports ?? ['websocket'] });
  const requests = [];
  io.use((_socket, next) => next(state.handshakeError && new Error(state.handshakeError)));
  io.on('connection', (socket) =>
    socket.on('message:send', (request, acknowledge) => {
      requests.push(request);
      if (state.dropsSends) socket.conn.close();
      else acknowledge(state.reply ?? request);
    }),
  );
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');

  const controller = new AbortController();
  const onUnauthorized = vi.fn();
  const listeners = {
    connect: vi.fn(),
    'message:new': vi.fn(),
    'thread:read': vi.fn(),
    'thread:updated': vi.fn(),
  };
  const serverUrl = `http://127.0.0.1:${httpServer.address().port}`;
  const client = connectRealtime(
    { serverUrl, token: 'token', signal: controller.signal, onUnauthorized },
    listeners,
  );
  onTestFinished(async () => {
    controller.abort();
    await io.close();
  });
  return { io, client, state, requests, listeners, controller, onUnauthorized };
}

function waitForCalls(mock, callCount = 1) {
  return vi.waitFor(() => expect(mock).toHaveBeenCalledTimes(callCount), { timeout: 4000 });
}

test.each(['websocket', 'polling'])(
  'a send waits for the connection to a server with only %s',
  async (transport) => {
    const { client } = await setUpClient({ transports: [transport] });
    expect(await client.sendMessage(REQUEST)).toEqual(REQUEST);
  },
);

test("a refused send rejects with the server's error", async () => {
  const error = { code: 'thread_read_only', message: 'This conversation is read-only.' };
  const { client } = await setUpClient({ reply: { error } });
  await expect(client.sendMessage(REQUEST)).rejects.toMatchObject(error);
});

test('an offline send is not delivered after reconnecting', async () => {
  const { client, state, requests } = await setUpClient({ handshakeError: 'internal_error' });
  await expect(client.sendMessage({ ...REQUEST, body: 'Offline' })).rejects.toMatchObject({
    code: 'offline',
  });
  state.handshakeError = undefined;
  await client.sendMessage(REQUEST);
  expect(requests).toEqual([REQUEST]);
});

test('reconnects after a lost acknowledgement without sending again', async () => {
  const { client, listeners, requests } = await setUpClient({ dropsSends: true });
  await expect(client.sendMessage(REQUEST)).rejects.toMatchObject({ code: 'offline' });
  await waitForCalls(listeners.connect, 2);
  expect(requests).toEqual([REQUEST]);
});

test('an unauthorized handshake calls onUnauthorized', async () => {
  const { onUnauthorized } = await setUpClient({ handshakeError: 'unauthorized' });
  await waitForCalls(onUnauthorized);
});

test('a disconnect by the server calls onUnauthorized', async () => {
  const { io, listeners, onUnauthorized } = await setUpClient();
  await waitForCalls(listeners.connect);
  io.disconnectSockets(true);
  await waitForCalls(onUnauthorized);
});

test('a send after the signal aborts does not reconnect', async () => {
  const { client, controller, listeners } = await setUpClient();
  await waitForCalls(listeners.connect);
  controller.abort();
  await expect(client.sendMessage(REQUEST)).rejects.toMatchObject({ code: 'offline' });
});
