import { randomUUID } from 'node:crypto';
import { LIMITS } from '@berthbook/domain/limits';
import { beforeEach, describe, expect, test } from 'vitest';
import { createHiringHelpers, joinCompany, postJob, requestMembership } from '../../../test-support/hiring';
import {
  buildDraft,
  connectSocket,
  getThread,
  listMessages,
  postMessage,
  sendMessage,
} from '../../../test-support/messaging';
import { buildErrorResponse } from '../../../test-support/test-client';
import { setUpTestServer } from '../../../test-support/test-server';

const server = await setUpTestServer();
const { registerCompany, addMember, setStatus } = createHiringHelpers(server);
let admin, member, threadId;

beforeEach(async () => {
  admin = await registerCompany();
  member = await addMember(admin);
  threadId = (await getThread(member, admin)).id;
  await member.post(`/api/threads/${threadId}/read`, {});
});

async function sendReply() {
  const { socket } = await connectSocket(server.url, member);
  return socket.emitWithAck('message:send', buildDraft({ threadId }));
}

const leaveCompany = () => member.post(`/api/memberships/${member.membershipId}/leave`);
const getAsAdmin = async (path) => (await admin.get(`/api/company${path}`)).body;

describe('sending', () => {
  test.each(['<img src=x onerror=alert(1)>', '⚓👩🏽‍✈️', '\u200fمرحبا بك'])(
    'stores %s as typed',
    async (body) => {
      await sendMessage(admin, member, { body });
      expect((await listMessages(member, admin))[0]).toMatchObject({
        body,
        senderName: 'Test Admin',
        notice: null,
      });
    },
  );

  test.each([
    ['the system category', { category: 'system' }],
    ['a blank body', { body: ' ' }],
    ['a NUL character', { body: 'a\0' }],
    ['an oversized body', { body: 'a'.repeat(LIMITS.messageLength + 1) }],
  ])('rejects %s', async (_description, overrides) => {
    expect(await postMessage(admin, member, overrides)).toMatchObject(
      buildErrorResponse(422, 'validation_failed'),
    );
  });

  test('concurrent replays make one message', async () => {
    const id = randomUUID();
    const copies = await Promise.all([1, 2, 3].map(() => sendMessage(admin, member, { id })));
    expect(copies.map(({ sequence }) => sequence)).toEqual([2, 2, 2]);
    expect((await getThread(member, admin)).unreadCount).toBe(1);
  });

  test("rejects the id of another thread's message", async () => {
    const { id } = await sendMessage(admin, await addMember(admin));
    expect(await postMessage(admin, member, { id })).toMatchObject(buildErrorResponse(409, 'id_conflict'));
  });

  test("rejects a link to another company's job", async () => {
    const job = await postJob(await registerCompany());
    expect((await postMessage(admin, member, { jobId: job.id })).status).toBe(404);
  });

  test('pushes the name of the company without the text', async () => {
    await member.post('/api/devices', { pushToken: 'token', platform: 'ios' });
    await sendMessage(admin, member);
    await expect
      .poll(() => server.sentPushes, { timeout: 20_000 })
      .toEqual([
        {
          pushToken: 'token',
          threadId,
          title: 'Example Shipping',
          body: expect.not.stringContaining('flight'),
        },
      ]);
  });

  test('pages the history, newest first', async () => {
    await Promise.all(Array.from({ length: LIMITS.listPageSize + 1 }, () => sendMessage(admin, member)));
    const { nextCursor } = (await member.get(`/api/threads/${threadId}/messages`)).body;
    expect((await member.get(`/api/threads/${threadId}/messages?cursor=${nextCursor}`)).body).toMatchObject({
      items: [{ sequence: 2 }, { sequence: 1 }],
      nextCursor: null,
    });
  });

  test.each(['/api/threads', '/api/threads/{id}/messages'])(
    'answers an unchanged %s with 304',
    async (template) => {
      const path = template.replace('{id}', threadId);
      const { headers } = await member.get(path);
      expect((await member.get(path, { 'If-None-Match': headers.etag })).status).toBe(304);
    },
  );
});

describe('read state', () => {
  test('messages after upToSequence stay unread', async () => {
    const { sequence } = await sendMessage(admin, member);
    await sendMessage(admin, member);
    expect(
      (await member.post(`/api/threads/${threadId}/read`, { upToSequence: sequence })).body.unreadCount,
    ).toBe(1);
  });

  test("staff read only the seafarer's messages", async () => {
    await sendMessage(admin, member);
    await sendReply();
    expect((await admin.post(`/api/company/threads/${threadId}/read`, {})).body.unreadCount).toBe(0);
    expect((await listMessages(member, admin)).slice(0, 2)).toMatchObject([
      { readAt: expect.any(String) },
      { readAt: null },
    ]);
  });

  test('the unread filter and the overview count replies but not notices', async () => {
    await addMember(admin);
    await sendReply();
    expect((await getAsAdmin('/threads?filter=unread')).items).toMatchObject([
      { id: threadId, unreadCount: 1 },
    ]);
    expect((await getAsAdmin('/overview')).unreadThreadCount).toBe(1);
  });
});

describe('after leaving', () => {
  test('neither side can write', async () => {
    await leaveCompany();
    expect((await sendReply()).error.code).toBe('thread_read_only');
    expect(await postMessage(admin, member)).toMatchObject(buildErrorResponse(409, 'thread_read_only'));
  });

  test('the unread count can still be cleared', async () => {
    await sendMessage(admin, member);
    await leaveCompany();
    expect((await member.post(`/api/threads/${threadId}/read`, {})).body).toMatchObject({
      isWritable: false,
      unreadCount: 0,
    });
  });

  test('a replay of an earlier message succeeds', async () => {
    const message = await sendMessage(admin, member);
    await leaveCompany();
    expect(await sendMessage(admin, member, { id: message.id })).toEqual(message);
  });

  test('the company does not see a later name', async () => {
    await leaveCompany();
    await member.put('/api/profile', { fullName: 'Later Name' });
    expect(await getAsAdmin(`/threads/${threadId}`)).toMatchObject({
      userId: null,
      fullName: 'Test Seafarer',
      isWritable: false,
    });
  });

  test('rejoining reopens the same thread', async () => {
    await leaveCompany();
    await joinCompany(member, admin);
    expect(await getThread(member, admin)).toMatchObject({ id: threadId, isWritable: true });
  });
});

test("a suspended company's thread is read-only", async () => {
  await setStatus(admin, 'suspended');
  expect((await sendReply()).error.code).toBe('thread_read_only');
});

describe('acknowledgement', () => {
  const acknowledgeMessage = ({ id }) => member.post(`/api/messages/${id}/acknowledge`);

  test('the company lists only the notices that await it', async () => {
    await sendMessage(admin, member, { category: 'general' });
    await acknowledgeMessage(await sendMessage(admin, member));
    const { id } = await sendMessage(admin, member, { category: 'assignment' });
    expect((await getAsAdmin('/messages/unacknowledged')).items).toMatchObject([
      { id, userId: member.user.id },
    ]);
  });

  test('repeating it keeps the first time', async () => {
    const message = await sendMessage(admin, member);
    const { body } = await acknowledgeMessage(message);
    expect(body.acknowledgedAt).toEqual(expect.any(String));
    expect((await acknowledgeMessage(message)).body).toEqual(body);
  });

  test('is refused for a general message', async () => {
    expect((await acknowledgeMessage(await sendMessage(admin, member, { category: 'general' }))).status).toBe(
      403,
    );
  });
});

describe('a broadcast', () => {
  test('skips those who are not active members', async () => {
    const [activeMember, requester] = [await addMember(admin), await server.registerSeafarer()];
    await requestMembership(requester, admin);
    await leaveCompany();
    const userIds = [activeMember, requester, member].map(({ user }) => user.id);
    expect((await admin.post('/api/company/broadcasts', buildDraft({ userIds }))).body).toEqual({
      updatedIds: userIds.slice(0, 1),
      skippedIds: userIds.slice(1),
    });
  });

  test('reaches each member once when it is replayed', async () => {
    const members = [member, await addMember(admin)];
    const request = buildDraft({ id: randomUUID(), userIds: members.map(({ user }) => user.id) });
    await admin.post('/api/company/broadcasts', request);
    expect((await admin.post('/api/company/broadcasts', request)).body.updatedIds).toEqual(request.userIds);
    for (const recipient of members) {
      expect(await listMessages(recipient, admin)).toMatchObject([
        { body: request.body },
        { category: 'system' },
      ]);
    }
  });
});
