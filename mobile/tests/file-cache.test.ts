import { waitFor } from '@testing-library/react-native';
import { createFileCache } from '../sync/file-cache';
import { createMemoryDeviceStorage } from '../test-support/memory-device-storage';

const SCAN = { url: '/api/files/scan', contentType: 'image/jpeg', byteSize: 1 };
const MISSING_SCAN = { url: '/api/files/missing', contentType: 'image/jpeg', byteSize: 7 };
const SERVER_BYTES = new Uint8Array([2]);
let fileSystem;
let files;

function openFileCache(overrides = {}) {
  return createFileCache({
    api: { downloadFile: async () => ({ bytes: SERVER_BYTES, contentType: 'image/jpeg' }) },
    files,
    signal: new AbortController().signal,
    areScansHeld: () => false,
    canPrefetch: () => false,
    ...overrides,
  });
}

/** A pass publishes `missingBytes` after it has deleted the obsolete files. */
async function runMirrorPass(fileCache) {
  fileCache.mirrorFiles([SCAN, MISSING_SCAN]);
  await waitFor(() => expect(fileCache.downloadStore.getState().missingBytes).toBe(MISSING_SCAN.byteSize));
}

/** Resolves to the uploaded copy's URI once the server's copy is stored too. */
async function viewUploadedScan(fileCache) {
  await fileCache.storeUploadedFile(SCAN, 'file:///photo.jpg');
  const uri = await fileCache.loadFileUri(SCAN.url);
  await waitFor(async () => expect(await files.listFileNames()).toHaveLength(2));
  return uri;
}

beforeEach(() => {
  fileSystem = new Map([['file:///photo.jpg', new Uint8Array([1])]]);
  files = createMemoryDeviceStorage(fileSystem).openArea('cache', { isPersistent: true }).files;
});

test('an uploaded copy that was displayed stays for the rest of the launch', async () => {
  const fileCache = openFileCache();
  const uri = await viewUploadedScan(fileCache);
  await runMirrorPass(fileCache);
  expect(fileSystem.has(uri)).toBe(true);
});

test("the next launch keeps only the server's copy of a downloaded scan", async () => {
  await viewUploadedScan(openFileCache());
  await runMirrorPass(openFileCache());
  const uris = await Promise.all((await files.listFileNames()).map(files.findFileUri));
  expect(uris.map((uri) => fileSystem.get(uri))).toEqual([SERVER_BYTES]);
});

test('holding scans aborts a download in flight', async () => {
  const areScansHeld = jest.fn(() => false);
  const downloadFile = jest.fn(
    (_url, { signal }) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
  );
  const fileCache = openFileCache({ api: { downloadFile }, areScansHeld });
  const download = fileCache.loadFileUri(SCAN.url);
  await waitFor(() => expect(downloadFile).toHaveBeenCalled());

  areScansHeld.mockReturnValue(true);
  fileCache.abortHeldDownloads();
  await expect(download).rejects.toMatchObject({ code: 'scans_held' });
});
