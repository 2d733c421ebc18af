import { ERROR_MESSAGES } from '@berthbook/domain/errors';
import { buildJoinLink, formatJoinCode } from '@berthbook/domain/rules/join-code';
import { beforeEach, expect, test } from 'vitest';
import { createHiringHelpers, joinCompany, requestMembership } from '../../../test-support/hiring';
import { buildErrorResponse } from '../../../test-support/test-client';
import { setUpTestServer } from '../../../test-support/test-server';
import { RATE_LIMITS } from '../../core/rate-limiter';

const server = await setUpTestServer();
const { registerSeafarer } = server;
const { registerCompany } = createHiringHelpers(server);

let admin, seafarer;
beforeEach(async () => {
  [admin, seafarer] = await Promise.all([registerCompany(), registerSeafarer()]);
});

const listOwnMemberships = async () => (await seafarer.get('/api/memberships')).body.items;
const listCompanyMemberships = async (status) =>
  (await admin.get(`/api/company/memberships?status=${status}`)).body.items;
const leaveMembership = (id) => seafarer.post(`/api/memberships/${id}/leave`);
const decideMembership = (id, step) => admin.post(`/api/company/memberships/${id}/${step}`);
const buildJoinCodeError = (status, code) =>
  buildErrorResponse(status, code, { joinCode: ERROR_MESSAGES[code] });

test('a new seafarer has one active membership, in the default account', async () => {
  expect(await listOwnMemberships()).toMatchObject([
    { userId: seafarer.user.id, accountName: 'Berthbook Community', isDefault: true, status: 'active' },
  ]);
});

test('the default account cannot be left', async () => {
  const [{ id }] = await listOwnMemberships();
  expect(await leaveMembership(id)).toMatchObject(buildErrorResponse(409, 'default_account_required'));
});

test.each([
  ['in lower case with a dash', (code) => formatJoinCode(code).toLowerCase()],
  ['with spaces', (code) => ` ${[...code].join(' ')} `],
  ['as a link', (code) => buildJoinLink('https://example.com', code)],
])('a code %s makes a pending membership', async (_description, formatCode) => {
  expect(
    await seafarer.post('/api/memberships', { joinCode: formatCode(admin.account.joinCode) }),
  ).toMatchObject({ status: 201, body: { accountId: admin.account.id, status: 'pending' } });
});

test('the preview names the company and sends no request', async () => {
  expect(
    (await seafarer.post('/api/memberships/preview', { joinCode: admin.account.joinCode })).body,
  ).toEqual({ accountName: 'Example Shipping' });
  expect(await listCompanyMemberships('pending')).toEqual([]);
});

test.each(['WRONG123', '---'])('rejects the unknown code %s', async (joinCode) => {
  expect(await seafarer.post('/api/memberships', { joinCode })).toMatchObject(
    buildJoinCodeError(404, 'join_code_unknown'),
  );
});

test.each([
  ['already_requested', requestMembership],
  ['already_member', joinCompany],
])('a second use of a code answers %s', async (code, createMembership) => {
  await createMembership(seafarer, admin);
  for (const path of ['/api/memberships/preview', '/api/memberships']) {
    expect(await seafarer.post(path, { joinCode: admin.account.joinCode })).toMatchObject(
      buildJoinCodeError(409, code),
    );
  }
});

test('previews and requests share one rate limit', async () => {
  const previewWrongCode = () => seafarer.post('/api/memberships/preview', { joinCode: 'WRONG123' });
  await Promise.all(Array.from({ length: RATE_LIMITS.joinCodesPerAccount.maxAttempts }, previewWrongCode));
  expect((await seafarer.post('/api/memberships', { joinCode: admin.account.joinCode })).status).toBe(429);
});

test('a pending request shows only the name and address that were sent with it', async () => {
  const { id, joinedAt } = await requestMembership(seafarer, admin);
  await seafarer.put('/api/profile', { fullName: 'Later Name' });
  const { id: userId, email } = seafarer.user;
  expect(await listCompanyMemberships('pending')).toEqual([
    { id, userId, email, joinedAt, fullName: 'Test Seafarer', status: 'pending', origin: 'code' },
  ]);
});

test('after leaving, the row keeps only the name', async () => {
  await leaveMembership(await joinCompany(seafarer, admin));
  expect(await listCompanyMemberships('left')).toMatchObject([
    { fullName: 'Test Seafarer', userId: null, email: null },
  ]);
});

test('after leaving, the code makes a new pending request', async () => {
  await leaveMembership(await joinCompany(seafarer, admin));
  expect(await requestMembership(seafarer, admin)).toMatchObject({ status: 'pending', endedBy: null });
});

test.each([[['decline']], [['activate', 'remove']]])('the steps %j end a membership', async (steps) => {
  const { id } = await requestMembership(seafarer, admin);
  for (const step of steps) await decideMembership(id, step);
  expect((await listOwnMemberships())[1]).toMatchObject({ status: 'left', endedBy: steps.at(-1) });
});

test("a bulk decision skips an active membership and another company's request", async () => {
  const { id: pendingId } = await requestMembership(seafarer, admin);
  const { id: foreignId } = await requestMembership(seafarer, await registerCompany());
  const activeId = await joinCompany(await registerSeafarer(), admin);
  const decision = { ids: [pendingId, pendingId, foreignId, activeId], step: 'activate' };
  expect((await admin.post('/api/company/memberships/decisions', decision)).body).toEqual({
    updatedIds: [pendingId],
    skippedIds: [foreignId, activeId],
  });
});

test('activating a withdrawn request does not revive it', async () => {
  const { id } = await requestMembership(seafarer, admin);
  await leaveMembership(id);
  expect(await decideMembership(id, 'activate')).toMatchObject(buildErrorResponse(409, 'status_changed'));
  expect((await listOwnMemberships())[1].status).toBe('left');
});

test('an activation that races a withdrawal always ends as left', async () => {
  for (let round = 0; round < 10; round++) {
    const { id } = await requestMembership(seafarer, admin);
    await Promise.all([decideMembership(id, 'activate'), leaveMembership(id)]);
    expect((await listOwnMemberships())[1].status).toBe('left');
  }
});
