import { LIMITS } from '@berthbook/domain/limits';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { createHiringHelpers } from '../../../test-support/hiring';
import { buildDraft, connectSocket, getThread, sendMessage } from '../../../test-support/messaging';
import { setUpTestServer, startTestServer } from '../../../test-support/test-server';
import { sessions } from '../../db/schema';
import { postNotice } from '../messaging/notices';
import { RATE_LIMITS } from '../rate-limiter';

const POLL_OPTIONS = { timeout: 20_000 };

const server = await setUpTestServer();
const { registerCompany, addMember, addStaff } = createHiringHelpers(server);
// The invitation goes first, because a second server could take its mail from the queue.
const colleagueAdmin = await registerCompany();
const colleague = await addStaff(colleagueAdmin);

// Requests go to one server and sockets to another, so events cross the adapter.
const socketServer = await startTestServer(server.databaseUrl);
afterAll(socketServer.close);
const connectAs = (credentials, transport) => connectSocket(socketServer.url, credentials, transport);
let admin, member, threadId;

beforeEach(async () => {
  admin = await registerCompany();
  member = await addMember(admin);
  const { events } = await connectAs(member);
  threadId = (await getThread(member, admin)).id;
  // Events arrive in order, so none of the activation's is in flight after this one.
  await member.post(`/api/threads/${threadId}/read`, {});
  await expect.poll(() => events.at(-1)?.[0], POLL_OPTIONS).toBe('thread:read');
});

function emitSend({ socket }, overrides) {
  return socket.emitWithAck('message:send', buildDraft({ threadId, ...overrides }));
}

test.each([[undefined], ['unknown'], [{ length: 1 }]])(
  'refuses a handshake with the token %j',
  async (token) => {
    await expect(connectAs({ token })).rejects.toThrow('unauthorized');
  },
);

test('refuses the staff cookie from a foreign origin', async () => {
  await expect(connectAs({ ...admin, origin: 'https://other.example' })).rejects.toThrow('forbidden');
});

test.each(['websocket', 'polling'])("delivers a seafarer's message to staff over %s", async (transport) => {
  const { events } = await connectAs(admin, transport);
  const message = await emitSend(await connectAs(member, transport), { senderRole: 'system' });
  await expect
    .poll(() => events, POLL_OPTIONS)
    .toEqual([['message:new', { ...message, senderRole: 'seafarer' }]]);
});

test('staff can send over the socket', async () => {
  expect(await emitSend(await connectAs(admin))).toMatchObject({
    senderRole: 'company',
    senderName: 'Test Admin',
  });
});

test("refuses a send to someone else's thread", async () => {
  for (const outsider of [await addMember(admin), await registerCompany()]) {
    expect((await emitSend(await connectAs(outsider))).error.code).toBe('not_found');
  }
});

test("does not deliver another member's message", async () => {
  const { events } = await connectAs(member);
  await sendMessage(admin, await addMember(admin));
  const message = await sendMessage(admin, member);
  await expect.poll(() => events, POLL_OPTIONS).toEqual([['message:new', message]]);
});

test('delivers a message that is too large for NOTIFY', async () => {
  const { events } = await connectAs(member);
  const message = await sendMessage(admin, member, { body: '船'.repeat(LIMITS.messageLength) });
  await expect.poll(() => events, POLL_OPTIONS).toEqual([['message:new', message]]);
});

test('emits nothing for a transaction that rolls back', async () => {
  const { events } = await connectAs(member);
  const result = server.database.transaction(async (transaction) => {
    await postNotice(
      server.services,
      transaction,
      { userId: member.user.id, accountId: admin.account.id },
      { kind: 'welcome' },
    );
    transaction.rollback();
  });
  await expect(result).rejects.toThrow('Rollback');
  const message = await sendMessage(admin, member);
  await expect.poll(() => events, POLL_OPTIONS).toEqual([['message:new', message]]);
});

test("announces a read to the reader's other devices and to staff", async () => {
  const connections = [await connectAs(member), await connectAs(admin)];
  await sendMessage(admin, member);
  await member.post(`/api/threads/${threadId}/read`, {});
  for (const { events } of connections) {
    await expect
      .poll(() => events.at(-1), POLL_OPTIONS)
      .toEqual(['thread:read', { threadId, readerRole: 'seafarer' }]);
  }
});

test('announces an acknowledgement', async () => {
  const { events } = await connectAs(admin);
  await member.post(`/api/messages/${(await sendMessage(admin, member)).id}/acknowledge`);
  await expect.poll(() => events.at(-1), POLL_OPTIONS).toEqual(['thread:updated', { threadId }]);
});

test('announces that a thread became read-only', async () => {
  const { events } = await connectAs(admin);
  await member.post(`/api/memberships/${member.membershipId}/leave`);
  await expect.poll(() => events, POLL_OPTIONS).toEqual([['thread:updated', { threadId }]]);
});

test("signing out ends only that session's socket", async () => {
  const { socket } = await connectAs(member);
  const otherDevice = await connectAs({
    token: await server.services.sessionStore.createSession(member.user.id),
  });
  await member.post('/api/auth/logout');
  await expect.poll(() => socket.connected, POLL_OPTIONS).toBe(false);
  expect(await emitSend(otherDevice)).toMatchObject({ threadId });
});

test('removal from staff ends the socket', async () => {
  const { socket } = await connectAs(colleague);
  await colleagueAdmin.delete(`/api/company/staff/${colleague.user.id}`);
  await expect.poll(() => socket.connected, POLL_OPTIONS).toBe(false);
});

test('checks the session on every send', async () => {
  const connection = await connectAs(member);
  await emitSend(connection);
  await server.database.delete(sessions);
  expect((await emitSend(connection)).error.code).toBe('unauthorized');
});

test('answers a send without a payload, after one without a callback', async () => {
  const { socket } = await connectAs(member);
  socket.emit('message:send', null, 'not a callback');
  expect((await socket.emitWithAck('message:send')).error.code).toBe('validation_failed');
});

test('limits the send rate', async () => {
  const connection = await connectAs(member);
  const length = RATE_LIMITS.messagesPerSender.maxAttempts;
  await Promise.all(Array.from({ length }, () => emitSend(connection, { body: '' })));
  expect((await emitSend(connection)).error.code).toBe('rate_limited');
});

test('makes clients reconnect after each loss of the LISTEN connection', async () => {
  for (let lossCount = 0; lossCount < 2; lossCount++) {
    const { socket } = await connectAs(member);
    const { socket: otherSocket } = await connectSocket(server.url, member);
    const reasons = [socket, otherSocket].map(
      (client) => new Promise((resolve) => client.on('disconnect', resolve)),
    );
    await server.database.execute(`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and query like 'LISTEN "socket.io%'`);
    expect(await Promise.all(reasons)).toEqual(['transport close', 'transport close']);
  }
});
