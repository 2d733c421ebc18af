import { createAsyncStorageStore } from '@/services/device-storage/async-storage-store';
import { createDirectoryFileStore } from '@/services/device-storage/directory-file-store';
import { createMediaService } from '@/services/media/expo-media-service';
import { createNetworkMonitor } from '@/services/network/platform-network-monitor';
import { createSessionStorage } from '@/services/session-storage/platform-session-storage';
import { API_MARKER_HEADER } from '@berthbook/client/http-client';
import { IMAGE_ENCODING, LIMITS } from '@berthbook/domain/limits';
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { randomUUID } from 'node:crypto';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ...jest.requireActual('expo-image-manipulator'),
  ImageManipulator: { manipulate: jest.fn() },
}));
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});

async function writeCacheFile(signature, { byteSize = 100, extension = 'bin' } = {}) {
  const bytes = new Uint8Array(byteSize);
  bytes.set(Buffer.from(signature, 'latin1'));
  const file = new File(Paths.cache, `${randomUUID()}.${extension}`);
  file.create();
  await file.write(bytes);
  return file.uri;
}

beforeEach(() => AsyncStorage.clear());

describe('session storage', () => {
  const session = { token: 'token', user: { id: 'user' }, isPersistent: true };

  beforeEach(async () => {
    const storage = createSessionStorage();
    await storage.loadSession();
    await storage.saveSession(session);
  });

  test('restores the session after a restart', async () => {
    expect(await createSessionStorage().loadSession()).toEqual(session);
  });

  test('clears the keychain on the first run after a reinstall', async () => {
    await AsyncStorage.clear();
    expect(await createSessionStorage().loadSession()).toBeNull();
  });
});

describe('device storage', () => {
  test('deleting all values of an area keeps those of an area with a longer name', async () => {
    const [store, otherStore] = ['cache', 'cache-2'].map(createAsyncStorageStore);
    await store.writeValue('key', 'first');
    await otherStore.writeValue('key', 'second');
    await store.deleteAllValues();
    expect(await store.readAllValues()).toEqual([]);
    expect(await otherStore.readAllValues()).toEqual(['second']);
  });

  test('a second write replaces the file', async () => {
    const store = createDirectoryFileStore(randomUUID());
    await store.writeFile('scan.jpg', { bytes: Uint8Array.of(1, 2) });
    await store.writeFile('scan.jpg', { bytes: Uint8Array.of(3) });
    expect(await store.listFileNames()).toEqual(['scan.jpg']);
    expect([...(await new File(await store.findFileUri('scan.jpg')).bytes())]).toEqual([3]);
  });

  test('a copied file outlives its source in the cache directory', async () => {
    const store = createDirectoryFileStore(randomUUID());
    const sourceUri = await writeCacheFile('scan', { byteSize: 4 });
    await store.copyFile('scan.jpg', sourceUri);
    new File(sourceUri).delete();
    expect(await new File(await store.findFileUri('scan.jpg')).text()).toBe('scan');
  });
});

describe('media service', () => {
  const JPEG_SIGNATURE = '\xff\xd8\xff\xe0';
  const PDF_SIGNATURE = '%PDF-1.4';
  const media = createMediaService();
  const prepareFile = (uri) => media.prepareFile(uri, IMAGE_ENCODING);
  const pickFile = (source) => media.pickFiles(source, { allowsMultiple: false });

  function mockRendering(renderAsync) {
    ImageManipulator.manipulate.mockReturnValue({ renderAsync, release: jest.fn() });
  }

  test.each([
    ['JPEG', JPEG_SIGNATURE],
    ['PNG', '\x89PNG\r\n\x1a\n'],
    ['WebP', 'RIFF\0\0\0\0WEBP'],
    ['HEIC', '\0\0\0\x18ftypheic'],
    ['10-bit HEIC', '\0\0\0\x18ftypheix'],
  ])('compresses a %s, even when it is named .pdf', async (_format, signature) => {
    const sourceUri = await writeCacheFile(signature, { extension: 'pdf' });
    const jpegUri = await writeCacheFile(JPEG_SIGNATURE, { byteSize: 50 });
    const saveAsync = jest.fn(async () => ({ uri: jpegUri }));
    mockRendering(async () => ({ saveAsync, release: jest.fn() }));

    expect(await prepareFile(sourceUri)).toEqual({ uri: jpegUri, contentType: 'image/jpeg', byteSize: 50 });
    expect(ImageManipulator.manipulate).toHaveBeenCalledWith(sourceUri, { maxWidth: 3000, maxHeight: 3000 });
    expect(saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.85 });
  });

  test('keeps a PDF unchanged, even when it is named .jpg', async () => {
    const uri = await writeCacheFile(PDF_SIGNATURE, { extension: 'jpg' });
    expect(await prepareFile(uri)).toMatchObject({ uri, contentType: 'application/pdf' });
  });

  test('rejects a PDF over 10 MB', async () => {
    const uri = await writeCacheFile(PDF_SIGNATURE, { byteSize: LIMITS.fileBytes + 1 });
    await expect(prepareFile(uri)).rejects.toMatchObject({ code: 'file_too_large' });
  });

  test('rejects text that is named .jpg', async () => {
    const uri = await writeCacheFile('plain text', { extension: 'jpg' });
    await expect(prepareFile(uri)).rejects.toMatchObject({ code: 'file_type_unsupported' });
  });

  test('rejects an image that fails to decode', async () => {
    mockRendering(() => Promise.reject(new Error('Could not load the image')));
    await expect(prepareFile(await writeCacheFile(JPEG_SIGNATURE))).rejects.toMatchObject({
      code: 'file_corrupt',
    });
  });

  test('returns no URIs when the picker is cancelled', async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await pickFile('gallery')).toEqual([]);
  });

  test('reports a denied camera permission', async () => {
    requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
    await expect(pickFile('camera')).rejects.toMatchObject({ code: 'camera_denied' });
  });

  test('reports a permission that is denied while the camera launches', async () => {
    requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
    launchCameraAsync.mockRejectedValue(new Error('User rejected permissions'));
    await expect(pickFile('camera')).rejects.toMatchObject({ code: 'camera_denied' });
  });
});

describe('network monitor', () => {
  const HEALTH_URL = 'https://berthbook.example/api/health';

  test.each([
    { isConnected: true, isInternetReachable: null, expected: true },
    { isConnected: true, isInternetReachable: false, expected: false },
    { isConnected: false, isInternetReachable: null, expected: false },
  ])(
    'reports $expected for isConnected $isConnected and isInternetReachable $isInternetReachable',
    ({ expected, ...state }) => {
      const listener = jest.fn();
      createNetworkMonitor(HEALTH_URL).subscribe(listener);
      const [emitState] = NetInfo.addEventListener.mock.lastCall;
      emitState(state);
      expect(listener).toHaveBeenLastCalledWith(expected);
    },
  );

  test("distinguishes the API's response from a captive portal's", async () => {
    createNetworkMonitor(HEALTH_URL);
    const [{ reachabilityUrl, reachabilityTest }] = NetInfo.configure.mock.lastCall;
    expect(reachabilityUrl).toBe(HEALTH_URL);
    expect(await reachabilityTest({ status: 200, headers: new Headers({ [API_MARKER_HEADER]: '1' }) })).toBe(
      true,
    );
    expect(await reachabilityTest({ status: 200, headers: new Headers() })).toBe(false);
  });
});
