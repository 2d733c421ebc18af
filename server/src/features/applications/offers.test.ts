import { randomUUID } from 'node:crypto';
import { suggestRequirements } from '@berthbook/domain/rules/job-fit';
import { beforeEach, describe, expect, test } from 'vitest';
import { applyToJob, createHiringHelpers, postJob } from '../../../test-support/hiring';
import { connectSocket, getThread, listMessages } from '../../../test-support/messaging';
import { buildErrorResponse } from '../../../test-support/test-client';
import { setUpTestServer } from '../../../test-support/test-server';

const RACE_ROUND_COUNT = 10;
const server = await setUpTestServer();
const { registerCompany, addMember, setStatus } = createHiringHelpers(server);

let admin, member, job, application;
beforeEach(async () => {
  admin = await registerCompany();
  [member, job] = await Promise.all([addMember(admin), postJob(admin, { isCommunity: true })]);
  application = await applyToJob(member, job);
});

const acceptOffer = ({ id }, seafarer = member) => seafarer.post(`/api/applications/${id}/accept`);
const getApplication = async ({ id }) => (await admin.get(`/api/company/applications/${id}`)).body;
const fillJob = (staff = admin) => staff.post(`/api/company/jobs/${job.id}/fill`);
const getLatestNoticeKind = async (seafarer, staff) => (await listMessages(seafarer, staff))[0].notice.kind;
const decideApplication = async ({ id }, step) =>
  (await admin.post('/api/company/applications/decisions', { ids: [id], step })).body;

async function createOffer(jobFields) {
  const offer = await applyToJob(member, await postJob(admin, jobFields));
  await decideApplication(offer, 'offer');
  return offer;
}

test('a job without requirements gets the suggested ones', () => {
  expect(job.requirements).toEqual(suggestRequirements(job.rank, job.vesselType));
});

test("an applicant's fit follows the edited requirements", async () => {
  await admin.put(`/api/company/jobs/${job.id}`, { requirements: { documents: ['Passport'] } });
  expect((await getApplication(application)).applicant.fit).toEqual([
    { reason: 'available', isMet: true },
    { reason: 'documentMissing', isMet: false, subject: 'Passport' },
  ]);
});

test('an applicant who has not been admitted gets no offer', async () => {
  const pending = await applyToJob(await server.registerSeafarer(), job);
  expect((await decideApplication(pending, 'offer')).skippedIds).toEqual([pending.id]);
});

test('an offer posts a notice', async () => {
  await createOffer();
  expect(await getLatestNoticeKind(member, admin)).toBe('application_offered');
});

test('a retraction posts a notice', async () => {
  await decideApplication(await createOffer(), 'retract');
  expect(await getLatestNoticeKind(member, admin)).toBe('offer_retracted');
});

describe('accepting', () => {
  test('requires an offer', async () => {
    expect(await acceptOffer(application)).toMatchObject(buildErrorResponse(409, 'status_changed'));
  });

  test("returns the job's terms, also on a retry", async () => {
    const terms = { vesselName: 'MV Example', joiningDate: '2040-03-01', durationMonths: 4 };
    const offer = await createOffer(terms);
    await acceptOffer(offer);
    expect((await acceptOffer(offer)).body).toMatchObject({ status: 'accepted', jobTerms: terms });
  });

  test('allows a second overlapping berth', async () => {
    await acceptOffer(await createOffer());
    expect((await acceptOffer(await createOffer())).body.status).toBe('accepted');
  });

  test('is refused while the company is suspended', async () => {
    const offer = await createOffer();
    await setStatus(admin, 'suspended');
    expect(await acceptOffer(offer)).toMatchObject(buildErrorResponse(409, 'job_closed'));
  });

  test('emits thread:updated to the staff', async () => {
    const offer = await createOffer();
    const { id: threadId } = await getThread(member, admin);
    const { events } = await connectSocket(server.url, { cookie: admin.cookie });
    await acceptOffer(offer);
    await expect.poll(() => events).toContainEqual(['thread:updated', { threadId }]);
  });

  test('makes a membership from an application permanent', async () => {
    const applicant = await server.registerSeafarer();
    const offer = await applyToJob(applicant, job);
    await admin.post(`/api/company/memberships/${(await getApplication(offer)).membership.id}/activate`);
    await decideApplication(offer, 'offer');
    await acceptOffer(offer, applicant);
    await decideApplication(offer, 'reject');
    expect(await getApplication(offer)).toMatchObject({
      status: 'rejected',
      membership: { status: 'active' },
    });
  });

  test('has exactly one winner against a concurrent retraction', async () => {
    for (let round = 0; round < RACE_ROUND_COUNT; round += 1) {
      const offer = await createOffer();
      const [acceptance, retraction] = await Promise.all([
        acceptOffer(offer),
        decideApplication(offer, 'retract'),
      ]);
      expect([acceptance.status, retraction.updatedIds, (await getApplication(offer)).status]).toBeOneOf([
        [200, [], 'accepted'],
        [409, [offer.id], 'shortlisted'],
      ]);
    }
  });
});

describe("an accepted berth's assignment", () => {
  async function getFitAfterSignOff(signOff) {
    const offer = await createOffer({ joiningDate: '2040-03-01', durationMonths: 6 });
    await acceptOffer(offer);
    const { status } = await member.post('/api/assignments', {
      id: offer.id,
      vesselName: 'MV Example',
      vesselType: job.vesselType,
      rank: job.rank,
      company: 'Example Lines',
      signOn: '2020-03-01',
      signOff,
    });
    expect(status).toBe(201);
    await admin.put(`/api/company/jobs/${job.id}`, {
      joiningDate: '2040-06-01',
      requirements: { documents: [] },
    });
    return (await getApplication(application)).applicant.fit;
  }

  test('makes the seafarer available after sign-off', async () => {
    expect(await getFitAfterSignOff('2020-05-01')).toEqual([{ reason: 'available', isMet: true }]);
  });

  test('is the only availability gap while on board', async () => {
    expect(await getFitAfterSignOff(null)).toMatchObject([{ reason: 'onBoardOpenEnded' }]);
  });
});

describe('filling a job', () => {
  test('closes it and keeps only the accepted application', async () => {
    await applyToJob(await addMember(admin), job);
    await decideApplication(application, 'offer');
    await acceptOffer(application);
    expect((await fillJob()).body).toMatchObject({
      status: 'closed',
      applicationCounts: { submitted: 0, accepted: 1, rejected: 1 },
    });
  });

  test('tells another applicant once, also in concurrent requests', async () => {
    await Promise.all([fillJob(), fillJob()]);
    const messages = await listMessages(member, admin);
    expect(messages.filter(({ notice }) => notice.kind === 'berth_filled')).toHaveLength(1);
  });

  test('tells an applicant who was never admitted', async () => {
    const applicant = await server.registerSeafarer();
    await applyToJob(applicant, job);
    await fillJob();
    expect(await getLatestNoticeKind(applicant)).toBe('berth_filled');
  });

  test('of another company changes nothing', async () => {
    await fillJob(await registerCompany());
    expect((await member.get('/api/applications')).body.items).toMatchObject([
      { status: 'submitted', jobStatus: 'open' },
    ]);
  });
});

describe('notes', () => {
  const createNote = (note) => admin.post(`/api/company/applications/${application.id}/notes`, note);
  const listNotes = () => admin.get(`/api/company/applications/${application.id}/notes`);

  test('a replayed note is stored once, with its author', async () => {
    const note = { id: randomUUID(), body: 'Good references.' };
    await Promise.all([createNote(note), createNote(note)]);
    expect((await listNotes()).body.items).toMatchObject([{ ...note, authorName: 'Test Admin' }]);
  });

  test('a reused id with another body is refused', async () => {
    const { id } = (await createNote({ body: 'First' })).body;
    expect(await createNote({ id, body: 'Second' })).toMatchObject(buildErrorResponse(409, 'id_conflict'));
  });

  test('are not found after the seafarer leaves', async () => {
    await createNote({ body: 'Good references.' });
    await member.post(`/api/memberships/${member.membershipId}/leave`);
    expect(await listNotes()).toMatchObject(buildErrorResponse(404, 'not_found'));
  });
});
