import { toIsoDate } from '@berthbook/domain/dates/iso-date';
import { candidateSchema } from '@berthbook/domain/schemas/crew';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { buildAssignment, buildDocument } from '../../../test-support/fixtures';
import { applyToJob, createHiringHelpers, postJob } from '../../../test-support/hiring';
import { setUpTestServer } from '../../../test-support/test-server';

const { registerCompany, addMember } = createHiringHelpers(await setUpTestServer());
const today = toIsoDate(new Date());
const WITHOUT_REQUIREMENTS = { requirements: { documents: [] } };

async function listItems(staff, path) {
  return (await staff.get(`/api/company${path}`)).body.items;
}

async function exportRows(staff, query = '') {
  const { body } = await staff.get(`/api/company/crew-export?${query}`);
  return Papa.parse(body.toString(), { header: true, skipEmptyLines: true }).data;
}

async function setUpMember() {
  const admin = await registerCompany();
  const member = await addMember(admin);
  await member.put('/api/profile', { rank: 'Chief Officer' });
  return { admin, member };
}

describe('the search follows', () => {
  test('an imported assignment', async () => {
    const { admin, member } = await setUpMember();
    await member.post('/api/assignments/import', { rows: [buildAssignment()] });
    expect(await listItems(admin, '/seafarers?vesselType=Oil Tanker')).toHaveLength(1);
  });

  test.each([
    ['an edited assignment', (member, path) => member.put(path, { signOff: '2024-02-01' })],
    ['a deleted assignment', (member, path) => member.delete(path)],
  ])('%s', async (_description, changeAssignment) => {
    const { admin, member } = await setUpMember();
    const { body } = await member.post('/api/assignments', buildAssignment({ signOff: null }));
    expect(await listItems(admin, '/vessels')).toEqual(['MV Example']);
    await changeAssignment(member, `/api/assignments/${body.id}`);
    expect(await listItems(admin, '/vessels')).toEqual([]);
  });

  test('an archived document', async () => {
    const { admin, member } = await setUpMember();
    const { body } = await member.post('/api/documents', buildDocument({ expiryDate: today }));
    expect(await listItems(admin, '/seafarers?documentType=Passport')).toHaveLength(1);
    await member.put(`/api/documents/${body.id}`, { isArchived: true });
    expect(await listItems(admin, '/seafarers?documentType=Passport')).toEqual([]);
  });

  test('a deleted renewal, which restores its predecessor', async () => {
    const { admin, member } = await setUpMember();
    const { body: predecessor } = await member.post('/api/documents', buildDocument({ expiryDate: today }));
    const { body: renewal } = await member.post(
      '/api/documents',
      buildDocument({ replacesId: predecessor.id }),
    );
    await member.delete(`/api/documents/${renewal.id}`);
    expect(await listItems(admin, '/boards/expiring')).toMatchObject([{ id: predecessor.id }]);
  });
});

describe('a member who accepted a berth', async () => {
  const { admin, member } = await setUpMember();
  const job = await postJob(admin, WITHOUT_REQUIREMENTS);
  const { id } = await applyToJob(member, job);
  await admin.post('/api/company/applications/decisions', { ids: [id], step: 'offer' });
  await member.post(`/api/applications/${id}/accept`);

  test('stays ready for that berth', async () => {
    expect(await listItems(admin, `/jobs/${job.id}/candidates`)).toMatchObject([
      { ready: true, applicationStatus: 'accepted' },
    ]);
  });

  test('is not ready for an overlapping berth', async () => {
    const otherJob = await postJob(admin, WITHOUT_REQUIREMENTS);
    expect(await listItems(admin, `/jobs/${otherJob.id}/candidates`)).toMatchObject([
      { ready: false, gaps: [{ reason: 'accepted', subject: job.title }], applicationStatus: null },
    ]);
  });

  test('is not listed as available', async () => {
    expect(await listItems(admin, `/seafarers?availableBy=${today}`)).toEqual([]);
  });
});

describe('a crew of more than one page', async () => {
  const [admin, otherAdmin] = await Promise.all([registerCompany(), registerCompany()]);
  const members = await Promise.all(
    Array.from({ length: 52 }, async () => {
      const member = await addMember(admin);
      await member.put('/api/profile', { rank: 'C/O' });
      await member.post('/api/assignments', buildAssignment({ signOff: today }));
      await member.post('/api/documents', buildDocument({ expiryDate: today }));
      return member;
    }),
  );
  await members[0].put('/api/profile', { fullName: '=Zoe, "Sample"' });
  await members[0].post('/api/documents', buildDocument({ type: 'CoC Master', expiryDate: null }));
  const job = await postJob(admin, { requirements: { documents: ['CoC Chief Mate'] } });
  const candidatesPath = `/jobs/${job.id}/candidates`;

  test('has the ready candidate first, whatever the name', async () => {
    expect((await listItems(admin, candidatesPath)).slice(0, 2)).toMatchObject([
      { userId: members[0].user.id, ready: true },
      { ready: false, gaps: [{ reason: 'documentMissing' }] },
    ]);
  });

  test('has candidates with no undocumented field', async () => {
    const [candidate] = await listItems(admin, candidatesPath);
    expect(candidate).toEqual(candidateSchema.parse(candidate));
  });

  test.each([
    ['candidates', `${candidatesPath}?`],
    ['filtered list', '/seafarers?documentType=Passport&sort=joinedAt&order=desc'],
    ['expiring board', '/boards/expiring?days=30'],
    ['due-off board', '/boards/due-off?vesselName=MV Example'],
  ])('appears once in the pages of the %s', async (_description, path) => {
    const { items, nextCursor } = (await admin.get(`/api/company${path}`)).body;
    const allItems = [...items, ...(await listItems(admin, `${path}&cursor=${nextCursor}`))];
    expect(allItems.map(({ userId }) => userId).sort()).toEqual(members.map(({ user }) => user.id).sort());
  });

  test.each(['/boards/expiring', '/boards/due-off', '/vessels'])(
    "is absent from another company's %s",
    async (path) => {
      expect(await listItems(otherAdmin, path)).toEqual([]);
    },
  );

  test("is absent from another company's export", async () => {
    expect(await exportRows(otherAdmin)).toEqual([]);
  });

  test('is exported in full', async () => {
    expect(await exportRows(admin)).toHaveLength(members.length);
  });

  test('has a formula-like name exported as text', async () => {
    expect(await exportRows(admin, 'search=zoe')).toMatchObject([
      { Name: `'=Zoe, "Sample"`, Vessel: 'MV Example' },
    ]);
  });
});
