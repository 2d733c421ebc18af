import { beforeEach, expect, test } from 'vitest';
import { createHiringHelpers } from '../../../test-support/hiring';
import { buildErrorResponse } from '../../../test-support/test-client';
import { setUpTestServer } from '../../../test-support/test-server';
import { RATE_LIMITS } from '../../core/rate-limiter';

const server = await setUpTestServer();
const { anonymous, database } = server;
const { registerCompany, inviteStaff, addStaff } = createHiringHelpers(server);
const INVITATIONS_PATH = '/api/company/staff-invitations';
const INVALID_INVITATION = buildErrorResponse(422, 'invitation_invalid');
const acceptInvitation = (request) => anonymous.post('/api/company/auth/invitation/accept', request);

let admin;
beforeEach(async () => {
  admin = await registerCompany();
});

test('the preview names the company and the invited address', async () => {
  const { token, email } = await inviteStaff(admin);
  expect((await anonymous.post('/api/company/auth/invitation/preview', { token })).body).toEqual({
    accountName: 'Example Shipping',
    email,
  });
});

test.each(['admin', 'recruiter'])('accepting joins the company as %s', async (role) => {
  const colleague = await addStaff(admin, role);
  expect((await colleague.get('/api/company/me')).body).toMatchObject({
    user: { role },
    account: { id: admin.account.id },
  });
});

test('an invitation works once, also under concurrent requests', async () => {
  const request = await inviteStaff(admin);
  const responses = await Promise.all([request, request, request].map(acceptInvitation));
  expect(responses.map(({ status }) => status).sort()).toEqual([201, 422, 422]);
});

test('an invitation works only for the invited address', async () => {
  const request = await inviteStaff(admin);
  expect(await acceptInvitation({ ...request, email: 'other@example.com' })).toMatchObject(
    INVALID_INVITATION,
  );
  expect((await acceptInvitation(request)).status).toBe(201);
});

test('an invitation expires', async () => {
  const request = await inviteStaff(admin);
  await database.execute(`update staff_invitations set expires_at = expires_at - interval '7 days 1 minute'`);
  expect(await acceptInvitation(request)).toMatchObject(INVALID_INVITATION);
});

test('a revoked invitation does not work', async () => {
  const request = await inviteStaff(admin);
  const [{ id }] = (await admin.get(INVITATIONS_PATH)).body.items;
  await admin.delete(`${INVITATIONS_PATH}/${id}`);
  expect(await acceptInvitation(request)).toMatchObject(INVALID_INVITATION);
});

test('inviting an address again replaces the earlier invitation', async () => {
  const request = await inviteStaff(admin, 'admin');
  await admin.post(INVITATIONS_PATH, { email: request.email, role: 'recruiter' });
  expect(await acceptInvitation(request)).toMatchObject(INVALID_INVITATION);
});

test.each([
  ['removed', (path) => admin.delete(path)],
  ['demoted', (path) => admin.put(path, { role: 'recruiter' })],
])('the invitation of a %s admin does not work', async (_description, changeStaff) => {
  const inviter = await addStaff(admin, 'admin');
  const request = await inviteStaff(inviter, 'admin');
  await changeStaff(`/api/company/staff/${inviter.user.id}`);
  expect(await acceptInvitation(request)).toMatchObject(INVALID_INVITATION);
});

test('rejects an invitation to a colleague', async () => {
  expect(await admin.post(INVITATIONS_PATH, { email: admin.user.email, role: 'admin' })).toMatchObject(
    buildErrorResponse(409, 'already_staff'),
  );
});

test('limits the rate of invitations', async () => {
  const sendInvitation = () => admin.post(INVITATIONS_PATH, { email: 'new@example.com', role: 'admin' });
  await Promise.all(
    Array.from({ length: RATE_LIMITS.staffInvitationsPerCompany.maxAttempts }, sendInvitation),
  );
  expect(await sendInvitation()).toMatchObject(buildErrorResponse(429, 'rate_limited'));
});
