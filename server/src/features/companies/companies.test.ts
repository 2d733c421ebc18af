import { JOIN_CODE_ALPHABET } from '@berthbook/domain/rules/join-code';
import { describe, expect, test } from 'vitest';
import { createImage } from '../../../test-support/fixtures';
import {
  applyToJob,
  buildCompanyRegistration,
  createHiringHelpers,
  postJob,
  requestMembership,
} from '../../../test-support/hiring';
import { buildErrorResponse } from '../../../test-support/test-client';
import { OPERATOR_EMAIL, setUpTestServer } from '../../../test-support/test-server';

const server = await setUpTestServer();
const { anonymous, registerSeafarer, smtpListener } = server;
const { registerCompany, registerPendingCompany, setStatus, addMember, inviteStaff } =
  createHiringHelpers(server);

test('a new company is pending, has a join code, and its first user is an admin', async () => {
  expect(await registerPendingCompany()).toMatchObject({
    user: { role: 'admin' },
    account: {
      status: 'pending',
      joinCode: expect.stringMatching(new RegExp(`^[${JOIN_CODE_ALPHABET}]{8}$`)),
    },
  });
});

test('mails the approval command to the operator', async () => {
  const { account } = await registerPendingCompany();
  const { text } = await smtpListener.waitForMail(OPERATOR_EMAIL, account.id);
  expect(text).toContain(`npm run admin -- approve-company ${account.id}`);
});

test('rejects a staff address that is already registered', async () => {
  const { user } = await registerPendingCompany();
  expect(
    await anonymous.post('/api/company/auth/register', buildCompanyRegistration({ email: user.email })),
  ).toMatchObject(buildErrorResponse(409, 'email_taken'));
});

test('a replaced join code stops working and the new one works', async () => {
  const [admin, seafarer] = await Promise.all([registerCompany(), registerSeafarer()]);
  const { body: company } = await admin.post('/api/company/join-code');
  expect((await seafarer.post('/api/memberships', { joinCode: admin.account.joinCode })).status).toBe(404);
  expect((await seafarer.post('/api/memberships', { joinCode: company.joinCode })).status).toBe(201);
});

test('the overview counts join requests, new applications, open jobs and members', async () => {
  const admin = await registerCompany();
  const [job, closedJob, member] = await Promise.all([
    postJob(admin),
    postJob(admin),
    addMember(admin),
    addMember(admin),
  ]);
  await requestMembership(await registerSeafarer(), admin);
  await applyToJob(member, job);
  const { id } = await applyToJob(member, closedJob);
  await admin.post('/api/company/applications/decisions', { ids: [id], step: 'view' });
  await admin.post(`/api/company/jobs/${closedJob.id}/close`);
  expect((await admin.get('/api/company/overview')).body).toEqual({
    joinRequestCount: 1,
    unreadThreadCount: 0,
    newApplicationCount: 1,
    openJobCount: 1,
    memberCount: 2,
  });
});

describe.each(['pending', 'suspended'])('a %s company', async (status) => {
  const admin = await registerCompany();
  const member = await addMember(admin);
  const { body: profile } = await member.postFile('/api/profile/photo', await createImage().toBuffer());
  const application = await applyToJob(member, await postJob(admin));
  const invitation = await inviteStaff(admin);
  await setStatus(admin, status);

  test('can prepare a job that no seafarer sees or applies for', async () => {
    const job = await postJob(admin, { isCommunity: true });
    expect((await member.get('/api/jobs')).body.items).toEqual([]);
    expect((await member.post(`/api/jobs/${job.id}/apply`)).status).toBe(404);
  });

  test('has no working join code', async () => {
    const seafarer = await registerSeafarer();
    expect(await seafarer.post('/api/memberships', { joinCode: admin.account.joinCode })).toMatchObject(
      buildErrorResponse(404, 'join_code_unknown'),
    );
  });

  test('cannot invite staff', async () => {
    expect(
      await admin.post('/api/company/staff-invitations', { email: 'new@example.com', role: 'admin' }),
    ).toMatchObject(buildErrorResponse(403, 'company_not_approved'));
  });

  test('has no working invitation', async () => {
    expect(await anonymous.post('/api/company/auth/invitation/accept', invitation)).toMatchObject(
      buildErrorResponse(422, 'invitation_invalid'),
    );
  });

  test.each(['memberships', 'seafarers', 'applications'])('lists no %s', async (resource) => {
    expect((await admin.get(`/api/company/${resource}`)).body.items).toEqual([]);
  });

  test.each([
    ['record', `/api/company/seafarers/${member.user.id}`],
    ['application', `/api/company/applications/${application.id}`],
    ['file', profile.photoUrl],
  ])("cannot read a member's %s", async (_resource, path) => {
    expect((await admin.get(path)).status).toBe(404);
  });
});
