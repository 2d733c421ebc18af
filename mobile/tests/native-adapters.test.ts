import { createAsyncStorageStore } from '@/services/device-storage/async-storage-store';
import { createDirectoryFileStore } from '@/services/device-storage/directory-file-store';
import { createMediaService } from '@/services/media/expo-media-service';
import { createNetworkMonitor } from '@/services/network/platform-network-monitor';
import { createSessionStorage } from '@/services/session-storage/platform-session-storage';
import { createSharingService } from '@/services/sharing/platform-sharing-service';
import { API_MARKER_HEADER } from '@berthbook/client/http-client';
import { IMAGE_ENCODING, LIMITS } from '@berthbook/domain/limits';
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';
import { Images } from 'react-native-nitro-image';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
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
  const JPEG_END = '\xff\xd9';
  // An EXIF segment with a thumbnail's end marker, a frame of 256 by 256 pixels, and scan data.
  const TRUNCATED_JPEG = `\xff\xd8\xff\xe1\0\x04${JPEG_END}\xff\xc0\0\x07\x08\x01\0\x01\0\xff\xda\0\x02scan data`;
  const JPEG = TRUNCATED_JPEG + JPEG_END;
  const TRUNCATED_PNG = '\x89PNG\r\n\x1a\n\0\0\0\x04IDATdata crc';
  const PNG = `${TRUNCATED_PNG}\0\0\0\0IEND crc`;
  const PDF_SIGNATURE = '%PDF-1.4';
  const media = createMediaService();
  const prepareFile = (uri) => media.prepareFile(uri, IMAGE_ENCODING);
  const pickFile = (source) => media.pickFiles(source, { allowsMultiple: false });

  function mockRendering(renderAsync) {
    ImageManipulator.manipulate.mockReturnValue({ renderAsync, release: jest.fn() });
  }

  async function mockEncodedFile(byteSize) {
    const uri = await writeCacheFile(JPEG, { byteSize });
    mockRendering(async () => ({
      saveAsync: async () => ({ uri, width: 30, height: 20 }),
      release: jest.fn(),
    }));
    return uri;
  }

  test.each([
    ['PNG', PNG],
    ['WebP', 'RIFF\0\0\0\0WEBP'],
  ])('compresses a %s, on Android over a white background', async (_format, content) => {
    const encodedUri = await mockEncodedFile(50);
    const flattenedUri = await writeCacheFile(JPEG);
    const flattened = {
      saveToTemporaryFileAsync: async () => flattenedUri.replace('file://', ''),
      dispose: jest.fn(),
    };
    Images.loadFromFileAsync.mockResolvedValue({ dispose: jest.fn() });
    Images.createBlankImageAsync
      .mockReset()
      .mockResolvedValue({ renderIntoAsync: async () => flattened, dispose: jest.fn() });
    const isAndroid = Platform.OS === 'android';

    expect((await prepareFile(await writeCacheFile(content))).uri).toBe(
      isAndroid ? flattenedUri : encodedUri,
    );
    expect(Images.createBlankImageAsync.mock.calls).toEqual(
      isAndroid ? [[30, 20, true, { r: 1, g: 1, b: 1 }]] : [],
    );
  });

  test.each([
    ['JPEG', TRUNCATED_JPEG],
    ['PNG', TRUNCATED_PNG],
    ['WebP', 'RIFF\0\x01\0\0WEBP'],
  ])('rejects a truncated %s that the decoder would accept', async (_format, content) => {
    await mockEncodedFile(50);
    await expect(prepareFile(await writeCacheFile(content))).rejects.toMatchObject({ code: 'file_corrupt' });
  });

  test('keeps a JPEG that encoding would enlarge', async () => {
    await mockEncodedFile(200);
    const uri = await writeCacheFile(JPEG);
    expect(await prepareFile(uri)).toEqual({ uri, contentType: 'image/jpeg', byteSize: 100 });
  });

  test('encodes a JPEG over maxEdgePixels even when that enlarges the file', async () => {
    const encodedUri = await mockEncodedFile(200);
    expect((await media.prepareFile(await writeCacheFile(JPEG), { maxEdgePixels: 255 })).uri).toBe(
      encodedUri,
    );
  });

  test('crops before it reduces the size', async () => {
    const uri = await writeCacheFile(JPEG, { byteSize: 200 });
    const context = {
      crop: jest.fn().mockReturnThis(),
      resize: jest.fn().mockReturnThis(),
      rotate: jest.fn().mockReturnThis(),
      renderAsync: async () => ({
        width: 6000,
        height: 4000,
        saveAsync: async () => ({ uri }),
        release: jest.fn(),
      }),
      release: jest.fn(),
    };
    ImageManipulator.manipulate.mockReturnValue(context);
    const edit = { quarterTurns: 1, crop: { left: 0, top: 0.5, right: 1, bottom: 1 } };

    expect((await media.prepareFile(await writeCacheFile(JPEG), { maxEdgePixels: 3000, edit })).uri).toBe(
      uri,
    );
    expect(context.crop).toHaveBeenCalledWith({ originX: 3000, originY: 0, width: 3000, height: 4000 });
    expect(context.resize).toHaveBeenCalledWith({ width: 2250, height: 3000 });
    expect(context.rotate).toHaveBeenCalledWith(90);
  });

  test.each([
    ['ImagePicker/passport.jpg', false],
    ['DocumentPicker/passport.pdf', false],
    ['ImageManipulator/passport.jpg', false],
    ['Sharing/1/Passport.jpg', false],
    ['VisionCamera_1.jpg', false],
    ['Snapshots/system.ktx', true],
  ])('after deleteTemporaryFiles, the cached %s exists: %s', async (path, expected) => {
    const file = new File(Paths.cache, path);
    file.create({ intermediates: true });
    await media.deleteTemporaryFiles();
    expect(file.exists).toBe(expected);
  });

  test.each([
    ['JPEG', JPEG],
    ['HEIC', '\0\0\0\x18ftypheic'],
    ['10-bit HEIC', '\0\0\0\x18ftypheix'],
  ])('compresses a %s, even when it is named .pdf', async (_format, signature) => {
    const sourceUri = await writeCacheFile(signature, { extension: 'pdf' });
    const jpegUri = await writeCacheFile(JPEG, { byteSize: 50 });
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
    await expect(prepareFile(await writeCacheFile(JPEG))).rejects.toMatchObject({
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

describe('sharing service', () => {
  const sharing = createSharingService();
  const getSharedFile = () => new File(shareAsync.mock.lastCall[0]);

  test('shares a copy under the given name', async () => {
    const uri = await writeCacheFile('scan', { byteSize: 4 });
    await sharing.shareFile({ uri, fileName: 'Passport.jpg', contentType: 'image/jpeg' });
    expect(getSharedFile().name).toBe('Passport.jpg');
    expect(await getSharedFile().text()).toBe('scan');
  });

  test('shares bytes as a file of the given type', async () => {
    await sharing.shareBytes({ bytes: Uint8Array.of(65), fileName: 'Service.csv', contentType: 'text/csv' });
    expect(await getSharedFile().text()).toBe('A');
    expect(shareAsync.mock.lastCall[1]).toEqual({ mimeType: 'text/csv' });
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
