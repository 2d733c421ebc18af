import { randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { LIMITS } from '@berthbook/domain/limits';
import { eq } from 'drizzle-orm';
import PDFDocument from 'pdfkit';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { buildDocument, createImage, createPdf } from '../../../test-support/fixtures';
import { readPdfPages } from '../../../test-support/pdf-reader';
import { buildErrorResponse } from '../../../test-support/test-client';
import { setUpTestServer } from '../../../test-support/test-server';
import { files } from '../../db/schema';

const server = await setUpTestServer();
let seafarer;

beforeEach(async () => {
  seafarer = await server.registerSeafarer();
});
afterEach(() => vi.restoreAllMocks());

async function addDocument(title, ...scans) {
  const { body } = await seafarer.post('/api/documents', buildDocument({ title, type: title }));
  for (const scan of scans)
    await seafarer.postFile(`/api/documents/${body.id}/image`, scan, { pageId: randomUUID() });
  return body.id;
}

function createBlankPdf(pageCount, addContent = (_pdf) => {}) {
  const pdf = new PDFDocument();
  for (let pageIndex = 1; pageIndex < pageCount; pageIndex++) pdf.addPage();
  addContent(pdf);
  pdf.end();
  return buffer(pdf);
}

function createRedPdf(pageEntries) {
  return Buffer.from(createPdf().toString().replace('/MediaBox', `${pageEntries}/MediaBox`));
}

const requestPack = (...documentIds) => seafarer.post('/api/documents/pack', { documentIds });
const readPack = async (...documentIds) => readPdfPages((await requestPack(...documentIds)).body);

test('the index gives the pages of each document, in the requested order', async () => {
  const medicalId = await addDocument('Medical', await createImage().toBuffer());
  const visaId = await addDocument('Visa', await createBlankPdf(2));
  expect((await readPack(visaId, medicalId)).map(({ text }) => text)).toEqual([
    expect.stringMatching(/Visa .* 2034 2–3 Medical .* 2034 4 /),
    expect.stringMatching(/^Visa · 1 of 2 .*Page 2 of 4/),
    expect.stringMatching(/^Visa · 2 of 2 .*Page 3 of 4/),
    expect.stringMatching(/^Medical .*Page 4 of 4/),
  ]);
});

test('page numbers account for an index of two pages', async () => {
  const documentIds = [await addDocument('Medical', await createImage().toBuffer())];
  while (documentIds.length < 45) documentIds.push(await addDocument('Visa'));
  const pages = await readPack(...documentIds);
  expect(pages[0].text).toContain('Medical 29 Feb 2024 28 Feb 2034 3 ');
  expect(pages[2].text).toMatch(/^Medical/);
});

test('the index says that a document has no scan', async () => {
  expect(await readPack(await addDocument('Visa'))).toMatchObject([
    { text: expect.stringMatching(/Visa .* No scan/) },
  ]);
});

test('a repeated id is included once', async () => {
  const documentId = await addDocument('Visa', createPdf());
  expect(await readPack(documentId, documentId)).toHaveLength(2);
});

test('a page follows the upright orientation of its scan', async () => {
  const documentId = await addDocument(
    'Visa',
    await createImage(60, 40).toBuffer(),
    await createImage(60, 40).withMetadata({ orientation: 6 }).toBuffer(),
    createPdf(),
    createRedPdf('/Rotate 90'),
  );
  expect((await readPack(documentId)).slice(1).map(({ isLandscape }) => isLandscape)).toEqual([
    true,
    false,
    true,
    false,
  ]);
});

test('a PDF page keeps its content and annotations', async () => {
  const blueStamp = '/Annots[<</Type/Annot/Subtype/Square/F 4/Rect[50 25 150 75]/IC[0 0 1]>>]';
  const [, plainPage, stampedPage] = await readPack(
    await addDocument('Visa', createPdf(), createRedPdf(blueStamp)),
  );
  expect(plainPage.centerColor).toEqual([1, 0, 0]);
  expect(stampedPage.centerColor).toEqual([0, 0, 1]);
});

test('scripts and attachments of a PDF are not carried over', async () => {
  const scan = await createBlankPdf(1, (pdf) => {
    pdf.addNamedJavaScript('greeting', 'app.alert("Hello")');
    pdf.file(Buffer.from('Notes'), { name: 'notes.txt' });
  });
  const { body } = await requestPack(await addDocument('Visa', scan));
  expect(await readPdfPages(body)).toHaveLength(2);
  expect(body.toString('latin1')).not.toMatch(/\/JavaScript|\/EmbeddedFile/);
});

test('refuses scans over the size limit without reading a file', async () => {
  const documentId = await addDocument('Visa', createPdf());
  const { database, fileStore } = server.services;
  await database
    .update(files)
    .set({ byteSize: LIMITS.documentPackBytes + 1 })
    .where(eq(files.ownerUserId, seafarer.user.id));
  const readFile = vi.spyOn(fileStore, 'readFile');
  expect(await requestPack(documentId)).toMatchObject(buildErrorResponse(413, 'pack_too_large'));
  expect(readFile).not.toHaveBeenCalled();
});

test('refuses a small PDF with too many pages', async () => {
  const documentId = await addDocument('Manual', await createBlankPdf(101));
  expect(await requestPack(documentId)).toMatchObject(buildErrorResponse(413, 'pack_too_large'));
});
