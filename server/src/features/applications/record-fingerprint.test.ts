import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { buildAssignment, buildDocument, createImage } from '../../../test-support/fixtures';
import { applyToJob, createHiringHelpers, postJob } from '../../../test-support/hiring';
import { setUpTestServer } from '../../../test-support/test-server';

const { registerCompany, addMember } = createHiringHelpers(await setUpTestServer());
const admin = await registerCompany();
const job = await postJob(admin);
const image = await createImage().toBuffer();
const pageId = randomUUID();

let member, document, assignment, application;
beforeEach(async () => {
  member = await addMember(admin);
  document = buildDocument();
  assignment = buildAssignment();
  await member.post('/api/documents', document);
  await member.postFile(`/api/documents/${document.id}/image`, image, { pageId });
  await member.post('/api/assignments', assignment);
  application = await applyToJob(member, job);
});

test.each([
  ['a profile edit', true, () => member.put('/api/profile', { homePort: 'Split' })],
  ['a new photo', true, () => member.postFile('/api/profile/photo', image)],
  ['a new document', true, () => member.post('/api/documents', buildDocument())],
  ['a document edit', true, () => member.put(`/api/documents/${document.id}`, { number: '2' })],
  ['a document deletion', true, () => member.delete(`/api/documents/${document.id}`)],
  ['a replaced page', true, () => member.postFile(`/api/documents/${document.id}/image`, image)],
  ['a page deletion', true, () => member.delete(`/api/documents/${document.id}/pages/${pageId}`)],
  ['a new assignment', true, () => member.post('/api/assignments', buildAssignment())],
  ['an assignment edit', true, () => member.put(`/api/assignments/${assignment.id}`, { rank: 'Master' })],
  ['an assignment deletion', true, () => member.delete(`/api/assignments/${assignment.id}`)],
  ['a replayed create', false, () => member.post('/api/documents', document)],
  ['a save that changes nothing', false, () => member.put('/api/profile', { fullName: 'Test Seafarer' })],
  [
    "another member's edit",
    false,
    async () => (await addMember(admin)).post('/api/documents', buildDocument()),
  ],
])('after %s, hasChangedSinceApplying is %s', async (_description, expected, sendWrite) => {
  await sendWrite();
  const { body } = await admin.get(`/api/company/applications/${application.id}`);
  expect(body.applicant.hasChangedSinceApplying).toBe(expected);
});
