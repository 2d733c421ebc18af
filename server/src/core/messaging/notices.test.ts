import { expect, test } from 'vitest';
import { applyToJob, createHiringHelpers, postJob, requestMembership } from '../../../test-support/hiring';
import { getThread, listMessages } from '../../../test-support/messaging';
import { setUpTestServer } from '../../../test-support/test-server';

const server = await setUpTestServer();
const { registerCompany, addMember } = createHiringHelpers(server);
const admin = await registerCompany();
const job = await postJob(admin, { isCommunity: true });

async function listNoticeKinds(seafarer, staff) {
  return (await listMessages(seafarer, staff)).map(({ notice }) => notice.kind).toReversed();
}

function decideApplication({ id }, step) {
  return admin.post('/api/company/applications/decisions', { ids: [id], step });
}

test('a new seafarer has a welcome in the read-only default thread', async () => {
  expect(await getThread(await server.registerSeafarer())).toMatchObject({
    isWritable: false,
    unreadCount: 1,
    lastMessage: { senderRole: 'system', notice: { kind: 'welcome' } },
  });
});

test('a declined request is reported in the default thread', async () => {
  const seafarer = await server.registerSeafarer();
  await admin.post(`/api/company/memberships/${(await requestMembership(seafarer, admin)).id}/decline`);
  expect((await listMessages(seafarer))[0].body).toBe('Example Shipping declined your request to join.');
});

test("activation and removal are reported in the company's thread", async () => {
  const member = await addMember(admin);
  await admin.post(`/api/company/memberships/${member.membershipId}/remove`);
  expect(await listNoticeKinds(member, admin)).toEqual(['membership_activated', 'membership_removed']);
});

test("the seafarer's own steps make no notice", async () => {
  const member = await addMember(admin);
  await applyToJob(member, job);
  await member.post(`/api/memberships/${member.membershipId}/leave`);
  expect(await listNoticeKinds(member, admin)).toEqual(['membership_activated']);
});

test.each([
  ['view', 'application_viewed'],
  ['shortlist', 'application_shortlisted'],
  ['reject', 'application_rejected'],
])('the %s step posts %s with a link to the job', async (step, kind) => {
  const member = await addMember(admin);
  await decideApplication(await applyToJob(member, job), step);
  expect((await listMessages(member, admin))[0]).toMatchObject({
    jobId: job.id,
    notice: { kind, jobTitle: job.title },
  });
});

test('an applicant who was never admitted is told only of the rejection', async () => {
  const applicant = await server.registerSeafarer();
  await decideApplication(await applyToJob(applicant, job), 'reject');
  expect(await listNoticeKinds(applicant)).toEqual(['welcome', 'application_rejected']);
});

test('an admitted applicant is told that the membership lapsed', async () => {
  const applicant = await server.registerSeafarer();
  const application = await applyToJob(applicant, job);
  const { membership } = (await admin.get(`/api/company/applications/${application.id}`)).body;
  await admin.post(`/api/company/memberships/${membership.id}/activate`);
  await decideApplication(application, 'reject');
  expect(await listNoticeKinds(applicant, admin)).toEqual([
    'membership_activated',
    'application_rejected',
    'membership_lapsed',
  ]);
});
