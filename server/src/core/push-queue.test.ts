import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { beforeEach, expect, test, vi } from 'vitest';
import { buildErrorResponse, createTestClient } from '../../test-support/test-client';
import { buildRegistration, setUpTestServer } from '../../test-support/test-server';
import { devices } from '../db/schema';
import { createPushQueue } from './push-queue';

const { url, anonymous, database, services, registerSeafarer } = await setUpTestServer();
const sendPush = vi.fn(async () => 'accepted');
const pushQueue = createPushQueue({ ...services, pushSenders: { ios: { sendPush } } });
const threadId = randomUUID();
let seafarer;
let pushToken;

async function registerToken(client, token = randomUUID(), platform = 'ios') {
  expect((await client.post('/api/devices', { pushToken: token, platform })).status).toBe(204);
  return token;
}

async function startSecondSession() {
  const { password } = buildRegistration();
  const { body } = await anonymous.post('/api/auth/login', { email: seafarer.user.email, password });
  return createTestClient(url, body.token);
}

function enqueuePush(transaction, { user } = seafarer) {
  return pushQueue.enqueuePushes(transaction, [
    { userId: user.id, threadId, accountName: 'Example Shipping' },
  ]);
}

function stopWorkers() {
  return services.taskQueue.offWork('push-v1', { wait: true });
}

async function countPendingPushes() {
  return (await database.execute(`select from pgboss.job where name = 'push-v1' and state < 'completed'`))
    .rowCount;
}

/** Runs the worker until the queue is empty, and returns the token of each attempt. */
async function drainQueue() {
  await pushQueue.startWorker();
  await expect.poll(countPendingPushes, { timeout: 20_000 }).toBe(0);
  return sendPush.mock.calls.map(([push]) => push.pushToken);
}

beforeEach(async () => {
  await stopWorkers();
  sendPush.mockReset();
  seafarer = await registerSeafarer();
  pushToken = await registerToken(seafarer);
});

test('sends a push that names the company and the thread', async () => {
  await database.transaction(enqueuePush);
  await drainQueue();
  expect(sendPush.mock.calls).toEqual([
    [{ pushToken, threadId, title: 'Example Shipping', body: 'You have a new message.' }],
  ]);
});

test('enqueues nothing when the transaction rolls back', async () => {
  const result = database.transaction(async (transaction) => {
    await enqueuePush(transaction);
    transaction.rollback();
  });
  await expect(result).rejects.toThrow('Rollback');
  expect(await countPendingPushes()).toBe(0);
});

test.each([
  ['fil', 'May bago kang mensahe.'],
  ['id', 'Anda memiliki pesan baru.'],
  ['uk', 'У вас нове повідомлення.'],
])('sends the body in the device language %s', async (language, expectedBody) => {
  await seafarer.post('/api/devices', { pushToken, platform: 'ios', language });
  await database.transaction(enqueuePush);
  await drainQueue();
  expect(sendPush.mock.calls).toMatchObject([[{ body: expectedBody }]]);
});

test('enqueues nothing while notifications are disabled', async () => {
  await seafarer.put('/api/me/preferences', { notificationsEnabled: false });
  await database.transaction(enqueuePush);
  expect(await countPendingPushes()).toBe(0);
});

test('enqueues nothing for a platform without a sender', async () => {
  await registerToken(seafarer, pushToken, 'android');
  await database.transaction(enqueuePush);
  expect(await countPendingPushes()).toBe(0);
});

test('retries only the device whose push failed', async () => {
  const secondToken = await registerToken(await startSecondSession());
  sendPush.mockRejectedValueOnce(new Error('APNs request failed: ServiceUnavailable'));
  await database.transaction(enqueuePush);
  const acceptedTokens = (await drainQueue()).slice(1);
  expect(acceptedTokens.toSorted()).toEqual([pushToken, secondToken].toSorted());
});

test('deletes a token that the provider reports as invalid', async () => {
  sendPush.mockResolvedValueOnce('invalid_token');
  await database.transaction(enqueuePush);
  await drainQueue();
  expect(await database.$count(devices, eq(devices.pushToken, pushToken))).toBe(0);
});

test('sends a queued push to the token that replaced the previous one', async () => {
  await database.transaction(enqueuePush);
  const nextToken = await registerToken(seafarer);
  expect(await drainQueue()).toEqual([nextToken]);
});

test('drops a queued push after sign-out', async () => {
  await database.transaction(enqueuePush);
  await seafarer.post('/api/auth/logout');
  expect(await drainQueue()).toEqual([]);
});

test('drops a queued push after its token has moved to another user', async () => {
  await database.transaction(enqueuePush);
  await registerToken(await registerSeafarer(), pushToken);
  expect(await drainQueue()).toEqual([]);
});

test('sends to a moved token for its new user, also after the previous user signs out', async () => {
  const nextSeafarer = await registerSeafarer();
  await registerToken(nextSeafarer, pushToken);
  await seafarer.post('/api/auth/logout');
  await database.transaction((transaction) => enqueuePush(transaction, nextSeafarer));
  expect(await drainQueue()).toEqual([pushToken]);
});

test('keeps one token after concurrent registrations in one session', async () => {
  await Promise.all(Array.from({ length: 5 }, () => registerToken(seafarer)));
  await database.transaction(enqueuePush);
  expect(await drainQueue()).toHaveLength(1);
});

test.each(['', 'a/b', 'a b'])('refuses the token %j', async (token) => {
  expect(await seafarer.post('/api/devices', { pushToken: token, platform: 'ios' })).toMatchObject(
    buildErrorResponse(422, 'validation_failed'),
  );
});
