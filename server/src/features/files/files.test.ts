import { LIMITS } from '@berthbook/domain/limits';
import sharp from 'sharp';
import { beforeEach, expect, test } from 'vitest';
import { buildDocument, createEncryptedPdf, createImage, createPdf } from '../../../test-support/fixtures';
import { buildErrorResponse } from '../../../test-support/test-client';
import { setUpTestServer } from '../../../test-support/test-server';

const server = await setUpTestServer();
const jpeg = await createImage().toBuffer();
let seafarer, document, uploadPath;

beforeEach(async () => {
  seafarer = await server.registerSeafarer();
  document = (await seafarer.post('/api/documents', buildDocument())).body;
  uploadPath = `/api/documents/${document.id}/image`;
});

async function uploadAndDownload(bytes, urlField = 'url') {
  const { body } = await seafarer.postFile(uploadPath, bytes);
  return (await seafarer.get(body.pages[0][urlField])).body;
}

async function getStoredMetadata(image, urlField = 'url') {
  return sharp(await uploadAndDownload(await image.toBuffer(), urlField)).metadata();
}

const padJpeg = (byteCount) => Buffer.concat([jpeg], byteCount);

function createJpegWithDeclaredSize(edgePixels) {
  const bytes = Buffer.from(jpeg);
  const frameHeaderOffset = bytes.indexOf(Buffer.from([0xff, 0xc0]));
  bytes.writeUInt16BE(edgePixels, frameHeaderOffset + 5);
  bytes.writeUInt16BE(edgePixels, frameHeaderOffset + 7);
  return bytes;
}

test.each(['jpeg', 'png', 'webp'])('stores a %s image as a JPEG of the same size', async (format) => {
  expect(await getStoredMetadata(createImage().toFormat(format))).toMatchObject({
    format: 'jpeg',
    width: 60,
    height: 40,
  });
});

test.each([
  ['url', 3000],
  ['thumbnailUrl', 480],
])('fits the image at %s into %i pixels', async (urlField, width) => {
  expect(await getStoredMetadata(createImage(4000, 2000), urlField)).toMatchObject({
    width,
    height: width / 2,
  });
});

test('applies the EXIF orientation', async () => {
  expect(await getStoredMetadata(createImage().withMetadata({ orientation: 6 }))).toMatchObject({
    width: 40,
    height: 60,
  });
});

test('strips EXIF data', async () => {
  const metadata = await getStoredMetadata(createImage().withExif({ IFD3: { GPSLatitudeRef: 'N' } }));
  expect(metadata.exif).toBeUndefined();
});

test('keeps the bytes of a PDF', async () => {
  expect(await uploadAndDownload(createPdf())).toEqual(createPdf());
});

test("renders a PDF's first page as its thumbnail", async () => {
  const { dominant } = await sharp(await uploadAndDownload(createPdf(), 'thumbnailUrl')).stats();
  expect(dominant).toEqual({ r: 248, g: 8, b: 8 });
});

test('accepts a file of exactly the size limit', async () => {
  expect((await seafarer.postFile(uploadPath, padJpeg(LIMITS.fileBytes))).status).toBe(200);
});

test.each([
  ['an empty file', 422, 'file_missing', () => Buffer.alloc(0)],
  ['an SVG image', 422, 'file_type_unsupported', () => Buffer.from('<svg width="9" height="9"/>')],
  ['a truncated JPEG', 422, 'file_corrupt', () => jpeg.subarray(0, -10)],
  ['a truncated PDF', 422, 'file_corrupt', () => createPdf().subarray(0, 60)],
  ['a HEIC file without an image', 422, 'file_corrupt', () => Buffer.from('\0\0\0\x10ftypheic\0\0\0\0')],
  ['an encrypted PDF', 422, 'file_encrypted', createEncryptedPdf],
  ['an image past the pixel limit', 422, 'image_too_large', () => createJpegWithDeclaredSize(10_001)],
  ['a file one byte past the size limit', 413, 'file_too_large', () => padJpeg(LIMITS.fileBytes + 1)],
  ['a file of twice the size limit', 413, 'file_too_large', () => padJpeg(LIMITS.fileBytes * 2)],
])('rejects %s with %i %s', async (_description, status, code, createFile) => {
  expect(await seafarer.postFile(uploadPath, createFile())).toMatchObject(buildErrorResponse(status, code));
});

test.each([
  ['is not multipart', 'application/json', '{}'],
  [
    'ends inside the file',
    'multipart/form-data; boundary=b',
    '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nabcdefgh',
  ],
])('rejects a body that %s', async (_description, contentType, body) => {
  expect(await seafarer.postRaw(uploadPath, contentType, body)).toMatchObject(
    buildErrorResponse(400, 'malformed_request'),
  );
});

test('rejects a form without a file', async () => {
  const response = await seafarer.postRaw(uploadPath, 'multipart/form-data; boundary=b', '--b--\r\n');
  expect(response).toMatchObject(buildErrorResponse(422, 'file_missing'));
});
