import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { buildDocument, createImage } from '../../../test-support/fixtures';
import { createHiringHelpers, joinCompany } from '../../../test-support/hiring';
import { checkDocument } from '../../../test-support/recruitment';
import { buildErrorResponse } from '../../../test-support/test-client';
import { setUpTestServer } from '../../../test-support/test-server';
import { documentPages, files } from '../../db/schema';

const server = await setUpTestServer();
const { registerCompany, addMember } = createHiringHelpers(server);
const admin = await registerCompany();
const image = await createImage().toBuffer();

let member, document, path, pageIds;
beforeEach(async () => {
  member = await addMember(admin);
  const documentId = (await member.post('/api/documents', buildDocument())).body.id;
  path = `/api/documents/${documentId}`;
  pageIds = [randomUUID(), randomUUID()];
  for (const [position, id] of pageIds.entries()) {
    await server.database
      .insert(files)
      .values({ id, ownerUserId: member.user.id, contentType: 'image/jpeg', byteSize: 1 });
    await server.database.insert(documentPages).values({ id, documentId, fileId: id, position });
  }
  document = (await member.get(path)).body;
  await checkDocument(admin, document);
});

const listChecks = async (staff = admin) =>
  (await staff.get(`/api/company/seafarers/${member.user.id}`)).body.documentChecks;
const orderPages = (orderedIds) => member.put(`${path}/page-order`, { pageIds: orderedIds });
const CHANGES = [
  ['editing a field', () => member.put(path, { number: 'P1' })],
  ['replacing a page', () => member.postFile(`${path}/image`, image)],
  ['deleting a page', () => member.delete(`${path}/pages/${pageIds[0]}`)],
  ['reordering pages', () => orderPages(pageIds.toReversed())],
];

test('a mark names its checker', async () => {
  expect(await listChecks()).toMatchObject([{ documentId: document.id, checkerName: 'Test Admin' }]);
});

test("the member's other company does not see the mark", async () => {
  const otherAdmin = await registerCompany();
  await joinCompany(member, otherAdmin);
  expect(await listChecks(otherAdmin)).toEqual([]);
});

test('staff can remove the mark', async () => {
  await admin.delete(`/api/company/documents/${document.id}/check`);
  expect(await listChecks()).toEqual([]);
});

test.each(CHANGES)('%s clears the mark', async (_name, changeDocument) => {
  await changeDocument();
  expect(await listChecks()).toEqual([]);
});

test.each(CHANGES)('after %s the earlier version cannot be marked', async (_name, changeDocument) => {
  await changeDocument();
  expect(await checkDocument(admin, document)).toMatchObject(buildErrorResponse(409, 'stale_update'));
});

test('undoing a change does not restore the mark', async () => {
  await orderPages(pageIds.toReversed());
  await orderPages(pageIds);
  expect(await listChecks()).toEqual([]);
});

test('writes that change nothing keep the mark', async () => {
  await member.put(path, { title: document.title });
  await orderPages(pageIds);
  expect(await listChecks()).toHaveLength(1);
});
