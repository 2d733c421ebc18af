import { beforeEach, expect, test } from 'vitest';
import { buildDocument, createImage } from '../../../test-support/fixtures';
import { createHiringHelpers } from '../../../test-support/hiring';
import { setUpTestServer } from '../../../test-support/test-server';

const server = await setUpTestServer();
const { registerCompany, addMember } = createHiringHelpers(server);
const admin = await registerCompany();
const image = await createImage().toBuffer();

let member, scan;
beforeEach(async () => {
  member = await addMember(admin);
  const { id } = (await member.post('/api/documents', buildDocument())).body;
  [scan] = (await member.postFile(`/api/documents/${id}/image`, image)).body.pages;
});

const getMembership = async () => (await member.get('/api/memberships')).body.items[1];

test('downloading the CV counts as opening the record', async () => {
  await admin.get(`/api/company/seafarers/${member.user.id}/cv`);
  expect(await getMembership()).toMatchObject({ recordOpenedAt: expect.any(String), scansOpenedAt: null });
});

test.each(['url', 'thumbnailUrl'])(
  "requesting a scan's %s counts as opening the scans",
  async (fieldName) => {
    await admin.get(scan[fieldName]);
    expect(await getMembership()).toMatchObject({ recordOpenedAt: null, scansOpenedAt: expect.any(String) });
  },
);

test('the profile photo is not a scan', async () => {
  const { photoUrl } = (await member.postFile('/api/profile/photo', image)).body;
  expect((await admin.get(photoUrl)).status).toBe(200);
  expect(await getMembership()).toMatchObject({ recordOpenedAt: null, scansOpenedAt: null });
});

test('a refused request is not an opening', async () => {
  await member.post(`/api/memberships/${member.membershipId}/leave`);
  await admin.get(scan.url);
  expect((await getMembership()).scansOpenedAt).toBeNull();
});
