import { beforeEach, describe, expect, test } from 'vitest';
import { applyToJob, createHiringHelpers, postJob } from '../../../test-support/hiring';
import { buildErrorResponse } from '../../../test-support/test-client';
import { setUpTestServer } from '../../../test-support/test-server';

const RACE_ROUND_COUNT = 10;
const server = await setUpTestServer();
const { registerCompany, addMember, setStatus } = createHiringHelpers(server);

let admin, member, job;
beforeEach(async () => {
  admin = await registerCompany();
  [member, job] = await Promise.all([addMember(admin), postJob(admin, { isCommunity: true })]);
});

const sendApplication = (seafarer, { id }) => seafarer.post(`/api/jobs/${id}/apply`);
const withdrawApplication = (seafarer, id) => seafarer.post(`/api/applications/${id}/withdraw`);
const listStatuses = async (seafarer) =>
  (await seafarer.get('/api/applications')).body.items.map(({ status }) => status);
const getMembership = async (seafarer) => (await seafarer.get('/api/memberships')).body.items[1];
const getCompanyApplication = async (id) => (await admin.get(`/api/company/applications/${id}`)).body;
const decideApplications = async (ids, step, staff = admin) =>
  (await staff.post('/api/company/applications/decisions', { ids, step })).body;

test.each([
  ['view', 'viewed'],
  ['shortlist', 'shortlisted'],
  ['reject', 'rejected'],
])('after the step %s the seafarer sees %s', async (step, status) => {
  await decideApplications([(await applyToJob(member, job)).id], step);
  expect(await listStatuses(member)).toEqual([status]);
});

test('viewing does not undo a shortlisting', async () => {
  const { id } = await applyToJob(member, job);
  await decideApplications([id], 'shortlist');
  expect(await decideApplications([id], 'view')).toEqual({ updatedIds: [], skippedIds: [id] });
});

test("another company's decision is skipped", async () => {
  await decideApplications([(await applyToJob(member, job)).id], 'reject', await registerCompany());
  expect(await listStatuses(member)).toEqual(['submitted']);
});

test('a job counts its applications by status', async () => {
  const members = [member, await addMember(admin), await addMember(admin)];
  const ids = await Promise.all(members.map(async (applicant) => (await applyToJob(applicant, job)).id));
  await withdrawApplication(member, ids[0]);
  await decideApplications(ids, 'shortlist');
  await applyToJob(member, await postJob(admin));
  expect((await admin.get(`/api/company/jobs/${job.id}`)).body.applicationCounts).toEqual({
    submitted: 0,
    viewed: 0,
    shortlisted: 2,
    offered: 0,
    accepted: 0,
    rejected: 0,
    withdrawn: 1,
  });
});

test('a withdrawn application cannot be made again', async () => {
  await withdrawApplication(member, (await applyToJob(member, job)).id);
  expect(await sendApplication(member, job)).toMatchObject(buildErrorResponse(409, 'already_applied'));
});

test('a rejected application cannot be withdrawn', async () => {
  const { id } = await applyToJob(member, job);
  await decideApplications([id], 'reject');
  expect(await withdrawApplication(member, id)).toMatchObject(buildErrorResponse(409, 'status_changed'));
});

test('a membership made by a code outlives its last application', async () => {
  await withdrawApplication(member, (await applyToJob(member, job)).id);
  expect((await getMembership(member)).status).toBe('active');
});

test('leaving withdraws open applications, and their rows keep only the name', async () => {
  const { id } = await applyToJob(member, job);
  await member.post(`/api/memberships/${member.membershipId}/leave`);
  expect(await getCompanyApplication(id)).toMatchObject({
    status: 'withdrawn',
    applicant: null,
    membership: { fullName: 'Test Seafarer', userId: null, email: null },
  });
});

test('removal rejects open applications', async () => {
  await applyToJob(member, job);
  await admin.post(`/api/company/memberships/${member.membershipId}/remove`);
  expect(await listStatuses(member)).toEqual(['rejected']);
});

describe('an application at a company that is then suspended', () => {
  let application;
  beforeEach(async () => {
    application = await applyToJob(member, job);
    await setStatus(admin, 'suspended');
  });

  test('no longer makes its job readable', async () => {
    expect((await member.get(`/api/jobs/${job.id}`)).status).toBe(404);
  });

  test('lists its job as closed', async () => {
    expect((await member.get('/api/applications')).body.items).toMatchObject([{ jobStatus: 'closed' }]);
  });

  test('has a job title that the company cannot edit', async () => {
    const update = { title: 'Pay the agent', updatedAt: job.updatedAt };
    expect(await admin.put(`/api/company/jobs/${job.id}`, update)).toMatchObject(
      buildErrorResponse(403, 'company_not_approved'),
    );
  });

  test('can still be withdrawn', async () => {
    expect((await withdrawApplication(member, application.id)).body.status).toBe('withdrawn');
  });
});

describe('concurrent requests', () => {
  test('twenty simultaneous applies make one application', async () => {
    const responses = await Promise.all(Array.from({ length: 20 }, () => sendApplication(member, job)));
    expect(responses.map(({ status }) => status).sort()).toEqual([201, ...Array(19).fill(409)]);
    expect(await listStatuses(member)).toEqual(['submitted']);
  });

  test('an apply that races a close is stored exactly when it succeeds', async () => {
    for (let round = 0; round < RACE_ROUND_COUNT; round++) {
      const closingJob = await postJob(admin);
      const jobPath = `/api/company/jobs/${closingJob.id}`;
      const [{ status }] = await Promise.all([
        sendApplication(member, closingJob),
        admin.post(`${jobPath}/close`),
      ]);
      const { submitted } = (await admin.get(jobPath)).body.applicationCounts;
      expect({ status, submitted }).toBeOneOf([
        { status: 201, submitted: 1 },
        { status: 409, submitted: 0 },
      ]);
    }
  });

  test('an apply that races a leave ends with no open application and no membership', async () => {
    for (let round = 0; round < RACE_ROUND_COUNT; round++) {
      const leaver = await addMember(admin);
      await Promise.all([
        leaver.post(`/api/memberships/${leaver.membershipId}/leave`),
        sendApplication(leaver, job),
      ]);
      expect(await listStatuses(leaver)).toBeOneOf([[], ['withdrawn']]);
      expect((await getMembership(leaver)).status).toBe('left');
    }
  });
});

describe("a non-member's application for a community job", () => {
  let visitor, application, membership;
  beforeEach(async () => {
    visitor = await server.registerSeafarer();
    application = await applyToJob(visitor, job);
    membership = await getMembership(visitor);
  });

  test('shows staff only a join request', async () => {
    expect(await getCompanyApplication(application.id)).toMatchObject({
      applicant: null,
      membership: { status: 'pending', origin: 'application', email: visitor.user.email },
    });
    expect((await admin.get(`/api/company/seafarers/${visitor.user.id}`)).status).toBe(404);
  });

  test('can be shortlisted only after admission', async () => {
    expect((await decideApplications([application.id], 'shortlist')).updatedIds).toEqual([]);
    await admin.post(`/api/company/memberships/${membership.id}/activate`);
    expect((await decideApplications([application.id], 'shortlist')).updatedIds).toEqual([application.id]);
  });

  test('is rejected when its join request is declined', async () => {
    await admin.post(`/api/company/memberships/${membership.id}/decline`);
    expect(await listStatuses(visitor)).toEqual(['rejected']);
    expect((await getMembership(visitor)).endedBy).toBe('decline');
  });

  test.each([
    ['withdrawn', (id) => withdrawApplication(visitor, id)],
    ['rejected', (id) => decideApplications([id], 'reject')],
  ])('ends its membership when the last open application is %s', async (_status, endApplication) => {
    await admin.post(`/api/company/memberships/${membership.id}/activate`);
    const secondApplication = await applyToJob(visitor, await postJob(admin));
    await endApplication(application.id);
    expect((await getMembership(visitor)).status).toBe('active');
    await endApplication(secondApplication.id);
    expect(await getMembership(visitor)).toMatchObject({ status: 'left', endedBy: 'lapse' });
  });

  test('sends no join request when the job is closed', async () => {
    const lateVisitor = await server.registerSeafarer();
    await admin.post(`/api/company/jobs/${job.id}/close`);
    expect(await sendApplication(lateVisitor, job)).toMatchObject(buildErrorResponse(409, 'job_closed'));
    expect(await getMembership(lateVisitor)).toBeUndefined();
  });
});
