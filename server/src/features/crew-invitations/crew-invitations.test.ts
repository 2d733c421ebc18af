import { randomUUID } from 'node:crypto';
import { LIMITS } from '@berthbook/domain/limits';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  applyToJob,
  createHiringHelpers,
  joinCompany,
  postJob,
  requestMembership,
} from '../../../test-support/hiring';
import { createInvitationHelpers } from '../../../test-support/recruitment';
import { buildErrorResponse } from '../../../test-support/test-client';
import { setUpTestServer } from '../../../test-support/test-server';
import { crewInvitationCounts, crewInvitations } from '../../db/schema';
import { consumeQuota } from './daily-quota';

const PATH = '/api/company/crew-invitations';
const INVALID_RESPONSE = buildErrorResponse(422, 'invitation_invalid');
const server = await setUpTestServer();
const { database } = server;
const { registerCompany, addMember, setStatus } = createHiringHelpers(server);
const { inviteSeafarer } = createInvitationHelpers(server);

let admin, seafarer, email;
beforeEach(async () => {
  [admin, seafarer] = await Promise.all([registerCompany(), server.registerSeafarer()]);
  email = seafarer.user.email;
});

const buildEmail = () => `${randomUUID()}@example.com`;
const inviteCrew = (emails) => admin.post(PATH, { emails });
const previewText = async (text) => (await admin.post(`${PATH}/preview`, { text })).body;
const listInvitations = async () => (await admin.get(PATH)).body.items;
const revokeInvitation = async () => admin.delete(`${PATH}/${(await listInvitations())[0].id}`);
const acceptInvitation = (request) => seafarer.post('/api/crew-invitations/accept', request);
const expireInvitation = () =>
  database
    .update(crewInvitations)
    .set({ expiresAt: '2020-01-01T00:00:00.000Z' })
    .where(eq(crewInvitations.email, email));

test('the preview tells members and invited addresses apart, but not registered ones', async () => {
  const [invitedEmail, unregisteredEmail] = [buildEmail(), buildEmail()];
  const member = await addMember(admin);
  await inviteCrew([invitedEmail]);
  const { entries } = await previewText(
    [member.user.email, invitedEmail, email, unregisteredEmail].join('\n'),
  );
  expect(entries.map(({ status }) => status)).toEqual(['member', 'invited', 'new', 'new']);
});

test('members and repeated addresses are skipped', async () => {
  const member = await addMember(admin);
  expect((await inviteCrew([email, email.toUpperCase(), member.user.email])).body.items).toMatchObject([
    { email },
  ]);
});

test('concurrent requests invite an address once', async () => {
  const responses = await Promise.all([inviteCrew([email]), inviteCrew([email])]);
  expect(responses.flatMap(({ body }) => body.items)).toMatchObject([{ email }]);
});

test('a company that is not approved cannot invite', async () => {
  await setStatus(admin, 'suspended');
  expect(await inviteCrew([email])).toMatchObject(buildErrorResponse(403, 'company_not_approved'));
});

describe('with one invitation left today', () => {
  beforeEach(() =>
    database.transaction((transaction) =>
      consumeQuota(transaction, admin.account.id, LIMITS.crewInvitationsPerDay - 1),
    ),
  );

  test('a larger request is refused whole', async () => {
    expect(await inviteCrew([email, buildEmail()])).toMatchObject(
      buildErrorResponse(409, 'invitation_limit'),
    );
    expect(await previewText(email)).toMatchObject({ entries: [{ status: 'new' }], remainingToday: 1 });
  });

  test('only one of two concurrent requests succeeds', async () => {
    await Promise.all([inviteCrew([email]), inviteCrew([buildEmail()])]);
    expect(await listInvitations()).toHaveLength(1);
  });

  test('revoking does not restore the quota', async () => {
    await inviteCrew([email]);
    await revokeInvitation();
    expect((await previewText(email)).remainingToday).toBe(0);
  });

  test('a later day has the full quota', async () => {
    await database
      .update(crewInvitationCounts)
      .set({ sentDate: '2020-01-01' })
      .where(eq(crewInvitationCounts.accountId, admin.account.id));
    expect((await previewText(email)).remainingToday).toBe(LIMITS.crewInvitationsPerDay);
  });
});

describe('accepting', () => {
  test.each([
    ['no', () => undefined],
    ['a pending', () => requestMembership(seafarer, admin)],
    ['an ended', async () => seafarer.post(`/api/memberships/${await joinCompany(seafarer, admin)}/leave`)],
    ['an active', () => joinCompany(seafarer, admin)],
  ])('with %s membership gives an active one', async (_name, prepareMembership) => {
    const request = await inviteSeafarer(admin, email);
    await prepareMembership();
    expect((await acceptInvitation(request)).body).toMatchObject({
      accountId: admin.account.id,
      status: 'active',
      endedBy: null,
    });
  });

  test('makes a membership from an application permanent', async () => {
    const { id } = await applyToJob(seafarer, await postJob(admin, { isCommunity: true }));
    await acceptInvitation(await inviteSeafarer(admin, email));
    await seafarer.post(`/api/applications/${id}/withdraw`);
    expect((await seafarer.get('/api/memberships')).body.items[1].status).toBe('active');
  });

  test('confirms the address', async () => {
    await acceptInvitation(await inviteSeafarer(admin, email));
    expect((await seafarer.get('/api/me')).body.emailConfirmedAt).toEqual(expect.any(String));
  });

  test.each([
    ['an acceptance', acceptInvitation],
    ['a revocation', revokeInvitation],
    ['the expiry', expireInvitation],
    ['a suspension', () => setStatus(admin, 'suspended')],
    [
      'a removal',
      async () => admin.post(`/api/company/memberships/${await joinCompany(seafarer, admin)}/remove`),
    ],
  ])('is refused after %s', async (_name, invalidateInvitation) => {
    const request = await inviteSeafarer(admin, email);
    await invalidateInvitation(request);
    expect(await acceptInvitation(request)).toMatchObject(INVALID_RESPONSE);
  });

  test('works with the invitation that replaces an expired one', async () => {
    await inviteSeafarer(admin, email);
    await expireInvitation();
    expect((await acceptInvitation(await inviteSeafarer(admin, email))).status).toBe(200);
  });
});
