import { expect, test } from 'vitest';
import { createHiringHelpers } from '../../../test-support/hiring';
import { buildErrorResponse } from '../../../test-support/test-client';
import { buildRegistration, setUpTestServer } from '../../../test-support/test-server';
import { STAFF_COOKIE_NAME } from '../../core/auth/staff-cookie';

const server = await setUpTestServer();
const { anonymous, database, registerSeafarer } = server;
const { registerCompany, addStaff } = createHiringHelpers(server);
const buildStaffPath = ({ user }) => `/api/company/staff/${user.id}`;

test("a seafarer's password does not sign in to the portal", async () => {
  const { user } = await registerSeafarer();
  expect(
    await anonymous.post('/api/company/auth/login', buildRegistration({ email: user.email })),
  ).toMatchObject(buildErrorResponse(401, 'invalid_credentials'));
});

test("a seafarer's token is not accepted as a staff cookie", async () => {
  const { token } = await registerSeafarer();
  expect((await anonymous.get('/api/company', { Cookie: `${STAFF_COOKIE_NAME}=${token}` })).status).toBe(401);
});

test('signing out ends the session on the server', async () => {
  const admin = await registerCompany();
  await admin.post('/api/company/auth/logout');
  expect((await admin.get('/api/company/me')).status).toBe(401);
});

test('a staff session expires after its idle timeout', async () => {
  const admin = await registerCompany();
  await database.execute(`update sessions set last_used_at = now() - interval '32 days'`);
  expect((await admin.get('/api/company/me')).status).toBe(401);
});

test.each([
  ['/api/company/join-code', 'https://other.example.com', 403],
  ['/api/company/auth/login', 'https://other.example.com', 403],
  ['/api/company/join-code', 'http://localhost', 200],
])('POST %s with the origin %s answers %i', async (path, origin, status) => {
  const admin = await registerCompany();
  expect((await admin.sendRequest(path, { method: 'POST', headers: { Origin: origin } })).status).toBe(
    status,
  );
});

test('removal ends access on the next request', async () => {
  const admin = await registerCompany();
  const recruiter = await addStaff(admin);
  await admin.delete(buildStaffPath(recruiter));
  expect((await recruiter.get('/api/company/seafarers')).status).toBe(401);
});

test('a recruiter cannot manage staff', async () => {
  const admin = await registerCompany();
  const recruiter = await addStaff(admin);
  const invitation = { email: 'new@example.com', role: 'admin' };
  const {
    body: { id },
  } = await admin.post('/api/company/staff-invitations', invitation);
  const responses = await Promise.all([
    recruiter.delete(buildStaffPath(admin)),
    recruiter.put(buildStaffPath(recruiter), { role: 'admin' }),
    recruiter.post('/api/company/staff-invitations', invitation),
    recruiter.delete(`/api/company/staff-invitations/${id}`),
  ]);
  expect(responses.map(({ status }) => status)).toEqual([403, 403, 403, 403]);
});

test('a recruiter can leave', async () => {
  const recruiter = await addStaff(await registerCompany());
  expect((await recruiter.delete(buildStaffPath(recruiter))).status).toBe(204);
});

test('the last admin can neither leave nor become a recruiter', async () => {
  const admin = await registerCompany();
  const expected = buildErrorResponse(409, 'last_admin');
  expect(await admin.delete(buildStaffPath(admin))).toMatchObject(expected);
  expect(await admin.put(buildStaffPath(admin), { role: 'recruiter' })).toMatchObject(expected);
});

test('one admin remains when both leave at once', async () => {
  const firstAdmin = await registerCompany();
  const admins = [firstAdmin, await addStaff(firstAdmin, 'admin')];
  const responses = await Promise.all(admins.map((admin) => admin.delete(buildStaffPath(admin))));
  expect(responses.map(({ status }) => status).sort()).toEqual([204, 409]);
});
