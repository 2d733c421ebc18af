import { seafarerRecordSchema } from '@berthbook/domain/schemas/crew';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { buildAssignment, buildDocument, createImage } from '../../../test-support/fixtures';
import { applyToJob, createHiringHelpers, joinCompany, postJob } from '../../../test-support/hiring';
import { buildErrorResponse } from '../../../test-support/test-client';
import { setUpTestServer } from '../../../test-support/test-server';
import { users } from '../../db/schema';

const server = await setUpTestServer();
const { registerCompany, addMember } = createHiringHelpers(server);
const buildRecordPath = ({ user }) => `/api/company/seafarers/${user.id}`;
const listCrew = (staff, query) => staff.get(`/api/company/seafarers?${new URLSearchParams(query)}`);

async function uploadScan(member) {
  const {
    body: { id },
  } = await member.post('/api/documents', buildDocument());
  return (await member.postFile(`/api/documents/${id}/image`, await createImage().toBuffer())).body.imageUrl;
}

describe("a member's record", async () => {
  const [admin, otherAdmin] = await Promise.all([registerCompany(), registerCompany()]);

  test('holds the profile, documents, assignments and sea time, and no undocumented field', async () => {
    const member = await addMember(admin);
    const imageUrl = await uploadScan(member);
    await member.post('/api/assignments', buildAssignment());
    const { body } = await admin.get(buildRecordPath(member));
    expect(body).toEqual(seafarerRecordSchema.parse(body));
    expect(body).toMatchObject({
      profile: { fullName: 'Test Seafarer' },
      documents: [{ imageUrl }],
      assignments: [{ vesselName: 'MV Example' }],
      seaTime: { totalDays: 10, byRank: [{ label: 'Chief Officer', days: 10 }] },
    });
  });

  test('shows one edit at every active company', async () => {
    const member = await addMember(admin);
    await joinCompany(member, otherAdmin);
    await member.put('/api/profile', { homePort: 'Split' });
    for (const staff of [admin, otherAdmin]) {
      expect((await staff.get(buildRecordPath(member))).body.profile.homePort).toBe('Split');
    }
  });

  test('does not reveal other companies or applications', async () => {
    const member = await addMember(admin);
    await joinCompany(member, otherAdmin);
    const { jobId } = await applyToJob(member, await postJob(otherAdmin));
    expect(JSON.stringify((await admin.get(buildRecordPath(member))).body)).not.toContain(
      otherAdmin.account.id,
    );
    expect((await admin.get(`/api/company/applications?jobId=${jobId}`)).body.items).toEqual([]);
  });

  test.each([
    ['leaving', (member) => member.post(`/api/memberships/${member.membershipId}/leave`)],
    ['removal', (member) => admin.post(`/api/company/memberships/${member.membershipId}/remove`)],
    [
      'a deletion request',
      ({ user }) =>
        server.database
          .update(users)
          .set({ deletionRequestedAt: new Date().toISOString() })
          .where(eq(users.id, user.id)),
    ],
  ])('is closed with its scans after %s', async (_description, revokeAccess) => {
    const member = await addMember(admin);
    const imageUrl = await uploadScan(member);
    const paths = [buildRecordPath(member), imageUrl, `${imageUrl}/thumbnail`];
    const getStatuses = () => Promise.all(paths.map(async (path) => (await admin.get(path)).status));
    expect(await getStatuses()).toEqual([200, 200, 200]);
    await revokeAccess(member);
    expect(await getStatuses()).toEqual([404, 404, 404]);
  });

  test('stays readable for its owner in a browser that also holds a staff cookie', async () => {
    const member = await addMember(admin);
    expect((await member.get(await uploadScan(member), { Cookie: otherAdmin.cookie })).status).toBe(200);
  });
});

describe('the member list', async () => {
  const admin = await registerCompany();
  const members = await Promise.all(Array.from({ length: 52 }, () => addMember(admin)));
  await members[0].put('/api/profile', { fullName: 'Ángel Peña', rank: 'C/O', nationality: 'México' });
  await members[1].put('/api/profile', { fullName: 'Zoe Sample', rank: 'Second Engineer' });

  test.each([
    ['PENA angel', ['Ángel Peña']],
    ['zoë', ['Zoe Sample']],
    ['mexico chief', ['Ángel Peña']],
    ['2/E', ['Zoe Sample']],
    [members[1].user.email.toUpperCase(), ['Zoe Sample']],
    ['%', []],
  ])('a search for %s finds %j', async (search, names) => {
    expect((await listCrew(admin, { search })).body.items.map(({ fullName }) => fullName)).toEqual(names);
  });

  test.each([
    ['asc', 'Ángel Peña'],
    ['desc', 'Zoe Sample'],
  ])('in %s name order starts with %s', async (order, fullName) => {
    expect((await listCrew(admin, { order })).body.items[0].fullName).toBe(fullName);
  });

  test.each([
    ['name', 'asc'],
    ['rank', 'desc'],
    ['nationality', 'asc'],
    ['joinedAt', 'desc'],
  ])('pages by %s %s with each member once', async (sort, order) => {
    const { body: firstPage } = await listCrew(admin, { sort, order });
    const { body: lastPage } = await listCrew(admin, { sort, order, cursor: firstPage.nextCursor });
    const userIds = [...firstPage.items, ...lastPage.items].map(({ userId }) => userId);
    expect(userIds.sort()).toEqual(members.map(({ user }) => user.id).sort());
    expect(lastPage.nextCursor).toBeNull();
  });

  test.each([
    ['invalid JSON', 'name', '{'],
    ['another order', 'rank', JSON.stringify(['crew:name:asc', '', admin.user.id])],
    ['a NUL character', 'name', JSON.stringify(['crew:name:asc', '\0', admin.user.id])],
    [
      'the year 0000',
      'joinedAt',
      JSON.stringify(['crew:joinedAt:asc', '0000-01-01T00:00:00.000Z', admin.user.id]),
    ],
  ])('rejects a cursor with %s', async (_description, sort, cursorText) => {
    const cursor = Buffer.from(cursorText).toString('base64url');
    expect(await listCrew(admin, { sort, cursor })).toMatchObject(
      buildErrorResponse(422, 'validation_failed'),
    );
  });
});
