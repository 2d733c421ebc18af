import { randomUUID } from 'node:crypto';
import { mergeMessages } from '@berthbook/domain/rules/message-history';
import { Client } from 'pg';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createHiringHelpers } from '../../../test-support/hiring';
import { connectSocket, getThread } from '../../../test-support/messaging';
import { spawnServer } from '../../../test-support/server-process';
import { startSmtpListener } from '../../../test-support/smtp-listener';
import { createTestClient } from '../../../test-support/test-client';
import { createTestDatabase } from '../../../test-support/test-database';
import { startTestServer } from '../../../test-support/test-server';

const MESSAGES_PER_SIDE = 100;
const SOCKET_FAULT_INTERVAL = 11;
const DATABASE_FAULT_INTERVAL = 40;
const RETRY_OPTIONS = { timeout: 20_000, interval: 25 };

async function seedThread(databaseUrl) {
  const server = await startTestServer(databaseUrl);
  const { registerCompany, addMember } = createHiringHelpers(server);
  const admin = await registerCompany();
  const member = await addMember(admin);
  const { id: threadId } = await getThread(member, admin);
  await server.close();
  return { threadId, token: member.token, cookie: admin.cookie };
}

async function terminateConnections(databaseUrl) {
  const client = new Client({ connectionString: databaseUrl, application_name: 'fault_injector' });
  await client.connect();
  await client.query(`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name <> 'fault_injector'`);
  await client.end();
}

/** Behaves as the front ends do: keeps events and acknowledgements, and refetches only when it connects. */
function createParticipant(serverUrl, credentials, threadPath) {
  const client = createTestClient(serverUrl, credentials.token, credentials.cookie);
  const receivedMessages = [];
  let syncedSocket;

  async function fetchHistory(cursor) {
    const { body } = await client.get(`${threadPath}/messages${cursor ? `?cursor=${cursor}` : ''}`);
    receivedMessages.push(...body.items);
    if (body.nextCursor) await fetchHistory(body.nextCursor);
  }

  async function ensureConnected() {
    if (syncedSocket?.connected) return syncedSocket;
    const { socket } = await connectSocket(serverUrl, credentials);
    socket.on('message:new', (message) => receivedMessages.push(message));
    await fetchHistory();
    syncedSocket = socket;
    return socket;
  }

  async function sendMessage(request) {
    const result = await (await ensureConnected()).timeout(5000).emitWithAck('message:send', request);
    expect(result.error).toBeUndefined();
    receivedMessages.push(result);
  }

  async function listShownBodies() {
    await ensureConnected();
    const history = mergeMessages(receivedMessages).toReversed();
    return history.filter(({ senderRole }) => senderRole !== 'system').map(({ body }) => body);
  }

  return { client, ensureConnected, sendMessage, listShownBodies };
}

function buildBodies(prefix) {
  return Array.from({ length: MESSAGES_PER_SIDE }, (_value, index) => `${prefix} ${index}`);
}

test('two processes deliver 200 messages once and in order while sockets and database connections are cut', async () => {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  const smtpListener = await startSmtpListener();
  onTestFinished(smtpListener.close);
  const [{ threadId, token, cookie }, ...servers] = await Promise.all([
    seedThread(database.url),
    spawnServer(database.url, smtpListener.url),
    spawnServer(database.url, smtpListener.url),
  ]);
  const seafarer = createParticipant(servers[0].url, { token }, `/api/threads/${threadId}`);
  const company = createParticipant(servers[1].url, { cookie }, `/api/company/threads/${threadId}`);

  async function sendWithFaults(participant, prefix) {
    for (const [index, body] of buildBodies(prefix).entries()) {
      const request = { id: randomUUID(), threadId, category: 'general', body };
      if ((index + 1) % SOCKET_FAULT_INTERVAL === 0) {
        // The acknowledgement is lost, so the send below is a replay.
        const socket = await vi.waitFor(participant.ensureConnected, RETRY_OPTIONS);
        socket.emit('message:send', request).io.engine.close();
      }
      await Promise.all([
        vi.waitFor(() => participant.sendMessage(request), RETRY_OPTIONS),
        (index + 1) % DATABASE_FAULT_INTERVAL === 0 && terminateConnections(database.url),
      ]);
    }
  }
  await Promise.all([sendWithFaults(seafarer, 'seafarer'), sendWithFaults(company, 'company')]);

  await expect.poll(seafarer.listShownBodies, RETRY_OPTIONS).toHaveLength(2 * MESSAGES_PER_SIDE);
  const shownBodies = await vi.waitFor(seafarer.listShownBodies, RETRY_OPTIONS);
  await expect.poll(company.listShownBodies, RETRY_OPTIONS).toEqual(shownBodies);
  for (const prefix of ['seafarer', 'company']) {
    expect(shownBodies.filter((body) => body.startsWith(prefix))).toEqual(buildBodies(prefix));
  }
  // The seafarer's count includes the activation notice.
  expect((await seafarer.client.get('/api/threads')).body.items[0].unreadCount).toBe(MESSAGES_PER_SIDE + 1);
  expect((await company.client.get('/api/company/threads')).body.items[0].unreadCount).toBe(
    MESSAGES_PER_SIDE,
  );
  expect(servers.map(({ hasExited }) => hasExited())).toEqual([false, false]);
});
