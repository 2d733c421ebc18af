import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { connect } from 'node:net';
import { createSeafarerApi } from '@berthbook/client/seafarer/seafarer-api';
import { LIMITS } from '@berthbook/domain/limits';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startDroppingProxy } from '../../server/test-support/dropping-proxy';
import { buildDocument, createImage } from '../../server/test-support/fixtures';
import { buildRegistration, setUpTestServer, startTestServer } from '../../server/test-support/test-server';

const SCAN_BYTES = 1_500_000;
const PREFIX_BYTES = 500_000;
const HEADER_ALLOWANCE_BYTES = 25_000;
const POLL_OPTIONS = { timeout: 30_000 };

const server = await setUpTestServer();
const jpeg = await createImage().toBuffer();
// A JPEG decoder ignores the bytes after the end-of-image marker.
const scan = Buffer.concat([jpeg, randomBytes(SCAN_BYTES - jpeg.length)]);

function describeFile(bytes) {
  return {
    file: new Blob([bytes]),
    byteSize: bytes.length,
    sha256: createHash('sha256').update(bytes).digest('hex'),
  };
}

const startSecondServer = () => startTestServer(server.databaseUrl, server.storage);

async function setUpUpload(dropIntervalBytes = Infinity) {
  const proxy = await startDroppingProxy(server.url, dropIntervalBytes);
  onTestFinished(proxy.close);
  const { token, user } = await server.registerSeafarer();
  const createApi = (connection) => createSeafarerApi({ serverUrl: proxy.url, token, ...connection });
  const directApi = createApi({ serverUrl: server.url });
  const { id: documentId } = await directApi.createDocument(buildDocument());
  const upload = { documentId, pageId: randomUUID(), ...describeFile(scan) };
  const uploadPath = `/api/uploads/${upload.pageId}`;
  const headers = { Authorization: `Bearer ${token}`, 'Tus-Resumable': '1.0.0' };

  function createUpload(pageId = upload.pageId) {
    const metadata = `documentId ${btoa(documentId)},pageId ${btoa(pageId)},sha256 ${btoa(upload.sha256)}`;
    return fetch(`${server.url}/api/uploads`, {
      method: 'POST',
      headers: { ...headers, 'Upload-Length': SCAN_BYTES, 'Upload-Metadata': metadata },
    });
  }

  async function getReceivedBytes() {
    const rows = await server.database.query.uploads.findMany();
    return rows.find(({ pageId }) => pageId === upload.pageId)?.receivedBytes;
  }

  /** Declares the whole scan, sends `byteCount` bytes and leaves the socket open. */
  async function startPatch(byteCount, serverUrl = server.url) {
    await createUpload();
    const { hostname, port } = new URL(serverUrl);
    const socket = connect(port, hostname).resume();
    onTestFinished(() => socket.destroy());
    const patchHeaders = {
      ...headers,
      Host: hostname,
      'Content-Type': 'application/offset+octet-stream',
      'Content-Length': SCAN_BYTES,
      'Upload-Offset': 0,
    };
    const headerLines = Object.entries(patchHeaders).map(([name, value]) => `${name}: ${value}\r\n`);
    socket.write(`PATCH ${uploadPath} HTTP/1.1\r\n${headerLines.join('')}\r\n`);
    socket.write(scan.subarray(0, byteCount));
    return socket;
  }

  async function sendAndDisconnect(byteCount, serverUrl) {
    const socket = await startPatch(byteCount, serverUrl);
    await once(socket.end(), 'close');
    await expect.poll(getReceivedBytes, POLL_OPTIONS).toBe(byteCount);
  }

  const expectedDocument = { id: documentId, pages: [{ id: upload.pageId }] };
  const rawTus = { uploadPath, createUpload, getReceivedBytes, startPatch, sendAndDisconnect };
  return { api: createApi(), directApi, createApi, user, proxy, upload, expectedDocument, rawTus };
}

test('delivers 1.5 MB for at most 1.3 times its size over a link that drops every 300 KB', async () => {
  const { api, proxy, upload, expectedDocument } = await setUpUpload(300_000);
  await expect(
    api.uploadPage({ documentId: upload.documentId, pageId: upload.pageId, file: upload.file }),
  ).rejects.toMatchObject({ code: 'offline' });
  expect(await api.resumePageUpload(upload)).toMatchObject(expectedDocument);
  expect(proxy.getDropCount()).toBe(6);
  expect(proxy.getForwardedBytes()).toBeLessThanOrEqual(1.3 * SCAN_BYTES);
});

test('bounds the body of each request, which a browser may resend whole', async () => {
  const { api, upload } = await setUpUpload();
  const writeFile = vi.spyOn(server.storage, 'writeFile');
  onTestFinished(() => writeFile.mockRestore());
  await api.resumePageUpload(upload);
  expect(Math.max(...writeFile.mock.calls.map(([, bytes]) => bytes.length))).toBe(48 * 1024);
});

test.each([50_000, PREFIX_BYTES, SCAN_BYTES])(
  'resends none of %i bytes after a server restart',
  async (byteCount) => {
    const { api, proxy, upload, expectedDocument, rawTus } = await setUpUpload();
    const earlierServer = await startSecondServer();
    await rawTus.sendAndDisconnect(byteCount, earlierServer.url).finally(earlierServer.close);
    expect(await api.resumePageUpload(upload)).toMatchObject(expectedDocument);
    expect(proxy.getForwardedBytes()).toBeLessThan(SCAN_BYTES - byteCount + HEADER_ALLOWANCE_BYTES);
  },
);

test('continues in a new session and reports progress from the stored offset', async () => {
  const { directApi, createApi, user, upload, rawTus } = await setUpUpload();
  await rawTus.sendAndDisconnect(PREFIX_BYTES);
  await directApi.logOut();
  const { token } = await directApi.logIn({ email: user.email, password: buildRegistration().password });
  const fractions = [];
  await createApi({ token }).resumePageUpload(upload, { onProgress: (fraction) => fractions.push(fraction) });
  expect([fractions[0], fractions.at(-1)]).toEqual([PREFIX_BYTES / SCAN_BYTES, 1]);
});

test.each(['the same server', 'another server'])('resumes past a half-open request on %s', async (target) => {
  const { api, upload, expectedDocument, rawTus } = await setUpUpload();
  const otherServer = await startSecondServer();
  onTestFinished(otherServer.close);
  await rawTus.startPatch(PREFIX_BYTES, target === 'another server' ? otherServer.url : server.url);
  await expect.poll(rawTus.getReceivedBytes, POLL_OPTIONS).toBeGreaterThan(PREFIX_BYTES - 128 * 1024);
  expect(await api.resumePageUpload(upload)).toMatchObject(expectedDocument);
});

test.each(['uploadPage', 'resumePageUpload'])(
  'sends no bytes of a page that arrived by %s',
  async (methodName) => {
    const { api, directApi, proxy, upload, expectedDocument } = await setUpUpload();
    await directApi[methodName](upload);
    expect(await api.resumePageUpload(upload)).toMatchObject(expectedDocument);
    expect(proxy.getForwardedBytes()).toBeLessThan(HEADER_ALLOWANCE_BYTES);
  },
);

test('stores one page when an upload is completed concurrently', async () => {
  const { api, upload, expectedDocument, rawTus } = await setUpUpload();
  await rawTus.sendAndDisconnect(SCAN_BYTES);
  const documents = await Promise.all([api.resumePageUpload(upload), api.resumePageUpload(upload)]);
  expect(documents).toMatchObject([expectedDocument, expectedDocument]);
});

test('starts over after a checksum mismatch', async () => {
  const { api, upload, expectedDocument } = await setUpUpload();
  const corruptedUpload = { ...upload, file: new Blob([scan.toReversed()]) };
  await expect(api.resumePageUpload(corruptedUpload)).rejects.toMatchObject({
    status: 422,
    code: 'upload_checksum_mismatch',
  });
  expect(await api.resumePageUpload(upload)).toMatchObject(expectedDocument);
});

test.each([
  ['file_corrupt', jpeg.subarray(0, 100)],
  ['file_missing', Buffer.alloc(0)],
])('rejects with %s', async (code, bytes) => {
  const { api, upload } = await setUpUpload();
  await expect(api.resumePageUpload({ ...upload, ...describeFile(bytes) })).rejects.toMatchObject({
    status: 422,
    code,
  });
});

test('rejects with record_deleted when the document is deleted during the transfer', async () => {
  const { api, directApi, upload } = await setUpUpload(300_000);
  const onProgress = vi.fn().mockImplementationOnce(() => directApi.deleteDocument(upload.documentId));
  await expect(api.resumePageUpload(upload, { onProgress })).rejects.toMatchObject({
    code: 'record_deleted',
  });
});

test('calls onUnauthorized when the session ends during the transfer', async () => {
  const { createApi, directApi, upload } = await setUpUpload(300_000);
  const onUnauthorized = vi.fn();
  const onProgress = vi.fn().mockImplementationOnce(() => directApi.logOut());
  await expect(createApi({ onUnauthorized }).resumePageUpload(upload, { onProgress })).rejects.toMatchObject({
    status: 401,
  });
  expect(onUnauthorized).toHaveBeenCalledOnce();
});

test.each(['request', 'connection'])('rejects as offline when the %s signal aborts', async (scope) => {
  const { createApi, upload } = await setUpUpload();
  const controllers = { request: new AbortController(), connection: new AbortController() };
  const api = createApi({ signal: controllers.connection.signal });
  const options = { signal: controllers.request.signal, onProgress: () => controllers[scope].abort() };
  await expect(api.resumePageUpload(upload, options)).rejects.toMatchObject({ code: 'offline' });
});

test("answers 404 for another user's upload", async () => {
  const { rawTus } = await setUpUpload();
  await rawTus.createUpload();
  const { token } = await server.registerSeafarer();
  const headers = { Authorization: `Bearer ${token}`, 'Tus-Resumable': '1.0.0' };
  expect((await fetch(server.url + rawTus.uploadPath, { method: 'HEAD', headers })).status).toBe(404);
});

test('limits the unfinished uploads of a user', async () => {
  const { api, upload, rawTus } = await setUpUpload();
  for (let index = 0; index < LIMITS.unfinishedUploadsPerSeafarer; index++) {
    await rawTus.createUpload(randomUUID());
  }
  await expect(api.resumePageUpload(upload)).rejects.toMatchObject({ status: 429, code: 'upload_limit' });
});

async function expireAndSweep(_api, { pageId }) {
  await server.database.$client.query(`update uploads set expires_at = 'epoch' where page_id = $1`, [pageId]);
  await (await startSecondServer()).close();
}

test.each([
  ['completion', (api, upload) => api.resumePageUpload(upload), 2],
  ['a multipart upload of the page', (api, upload) => api.uploadPage(upload), 2],
  ['deleting the page', (api, { documentId, pageId }) => api.deletePage(documentId, pageId), 0],
  ['deleting the document', (api, { documentId }) => api.deleteDocument(documentId), 0],
  ['expiry', expireAndSweep, 0],
])('leaves no parts in storage after %s', async (_description, endUpload, expectedNewFileCount) => {
  const { api, upload, rawTus } = await setUpUpload();
  const initialFileCount = await server.countStoredFiles();
  await rawTus.sendAndDisconnect(PREFIX_BYTES);
  await endUpload(api, upload);
  expect(await server.countStoredFiles()).toBe(initialFileCount + expectedNewFileCount);
});
