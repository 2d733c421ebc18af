import { randomUUID } from 'node:crypto';
import { LIMITS } from '@berthbook/domain/limits';
import { documentSchema } from '@berthbook/domain/schemas/document';
import { eq } from 'drizzle-orm';
import { beforeEach, expect, test, vi } from 'vitest';
import { buildDocument, createImage } from '../../../test-support/fixtures';
import { buildErrorResponse } from '../../../test-support/test-client';
import { setUpTestServer } from '../../../test-support/test-server';
import { files } from '../../db/schema';

const server = await setUpTestServer();
const jpeg = await createImage().toBuffer();
let seafarer, document, uploadPath;

beforeEach(async () => {
  seafarer = await server.registerSeafarer();
  document = (await seafarer.post('/api/documents', buildDocument())).body;
  uploadPath = `/api/documents/${document.id}/image`;
});

const addPage = (pageId = randomUUID()) => seafarer.postFile(uploadPath, jpeg, { pageId });
const getDocument = async () => (await seafarer.get(`/api/documents/${document.id}`)).body;
const deleteDocument = () => seafarer.delete(`/api/documents/${document.id}`);

test('saves a document before it has an image', () => {
  expect(document).toMatchObject({ imageUrl: null, pages: [] });
});

test('returns exactly the fields of the document schema', async () => {
  const { body } = await addPage();
  expect(body).toEqual(documentSchema.parse(body));
});

test('appends pages in upload order under their client-made ids', async () => {
  const pageIds = [randomUUID(), randomUUID(), randomUUID()];
  for (const pageId of pageIds) await addPage(pageId);
  expect((await getDocument()).pages.map(({ id }) => id)).toEqual(pageIds);
});

test('adds a page without changing updatedAt', async () => {
  expect((await addPage()).body.updatedAt).toBe(document.updatedAt);
});

test('changes nothing when a page upload is replayed', async () => {
  const { body } = await addPage();
  const fileCount = await server.countStoredFiles();
  expect((await addPage(body.pages[0].id)).body).toEqual(body);
  expect(await server.countStoredFiles()).toBe(fileCount);
});

test('replaces only the first page when no pageId is sent', async () => {
  await addPage();
  const [firstPage, secondPage] = (await addPage()).body.pages;
  const { body } = await seafarer.postFile(uploadPath, jpeg);
  expect(body.pages).toMatchObject([{ url: body.imageUrl }, secondPage]);
  expect((await seafarer.get(firstPage.url)).status).toBe(404);
});

test('does not restore a replaced page when its upload is replayed', async () => {
  const pageId = randomUUID();
  await addPage(pageId);
  const { body } = await seafarer.postFile(uploadPath, jpeg);
  expect((await addPage(pageId)).body).toEqual(body);
});

test('keeps the old image when its replacement is corrupt', async () => {
  const { body } = await addPage();
  await seafarer.postFile(uploadPath, jpeg.subarray(0, 100));
  expect(await getDocument()).toEqual(body);
});

test('adds no page when the storage fails', async () => {
  vi.spyOn(server.storage, 'writeFile').mockRejectedValueOnce(new Error('ENOSPC'));
  expect(await addPage()).toMatchObject(buildErrorResponse(500, 'internal_error'));
  expect(await getDocument()).toEqual(document);
});

test('removes the stored files of a deleted document', async () => {
  const initialFileCount = await server.countStoredFiles();
  await addPage();
  await deleteDocument();
  expect(await server.countStoredFiles()).toBe(initialFileCount);
});

test('retries a file deletion that failed', async () => {
  const initialFileCount = await server.countStoredFiles();
  await addPage();
  vi.spyOn(server.storage, 'deleteFile').mockRejectedValueOnce(new Error('EIO'));
  await deleteDocument();
  await deleteDocument();
  expect(await server.countStoredFiles()).toBe(initialFileCount);
});

test('rejects a page for a deleted document', async () => {
  await deleteDocument();
  expect(await addPage()).toMatchObject(buildErrorResponse(410, 'record_deleted'));
});

test("rejects a page for another user's document", async () => {
  const otherUser = await server.registerSeafarer();
  expect((await otherUser.postFile(uploadPath, jpeg)).status).toBe(404);
});

test('rejects a pageId that is not a UUID', async () => {
  expect(await addPage('front')).toMatchObject(
    buildErrorResponse(422, 'validation_failed', { pageId: expect.any(String) }),
  );
});

test.each(['url', 'thumbnailUrl'])("serves a page's %s to its owner only", async (urlField) => {
  const [page] = (await addPage()).body.pages;
  const clients = [seafarer, await server.registerSeafarer(), server.anonymous];
  const responses = await Promise.all(clients.map((client) => client.get(page[urlField])));
  expect(responses.map(({ status }) => status)).toEqual([200, 404, 401]);
});

test('holds the page limit under parallel uploads', async () => {
  const responses = await Promise.all(Array.from({ length: LIMITS.pagesPerDocument + 2 }, () => addPage()));
  expect(responses.flatMap(({ body }) => body.error?.code ?? [])).toEqual(['page_limit', 'page_limit']);
});

test('rejects a page past the storage limit', async () => {
  await addPage();
  await server.database
    .update(files)
    .set({ byteSize: LIMITS.storageBytesPerSeafarer - 1 })
    .where(eq(files.ownerUserId, seafarer.user.id));
  expect(await addPage()).toMatchObject(buildErrorResponse(409, 'storage_limit'));
});
