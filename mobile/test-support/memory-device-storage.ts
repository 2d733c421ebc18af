import type {
  DeviceStorage,
  FileStore,
  KeyValueStore,
  StorageArea,
} from '@/services/device-storage/device-storage';
import type { SessionStorage, StoredSession } from '@/services/session-storage/session-storage';

/** File contents by URI. */
export type MemoryFileSystem = Map<string, Uint8Array<ArrayBuffer>>;

export function readMemoryFile(fileSystem: MemoryFileSystem, uri: string): Uint8Array<ArrayBuffer> {
  const bytes = fileSystem.get(uri);
  if (!bytes) throw new Error(`No file exists at ${uri}.`);
  return bytes;
}

export function createMemoryKeyValueStore(): KeyValueStore {
  const valuesByKey = new Map<string, string>();
  return {
    readValue: async (key) => valuesByKey.get(key) ?? null,
    readAllValues: async () => [...valuesByKey.values()],
    writeValue: async (key, value) => void valuesByKey.set(key, value),
    deleteValue: async (key) => void valuesByKey.delete(key),
    deleteAllValues: async () => valuesByKey.clear(),
  };
}

function createMemoryFileStore(fileSystem: MemoryFileSystem, getDirectoryUri: () => string): FileStore {
  const getUri = (name: string): string => getDirectoryUri() + name;
  return {
    findFileUri: async (name) => (fileSystem.has(getUri(name)) ? getUri(name) : null),
    listFileNames: async () =>
      [...fileSystem.keys()]
        .filter((uri) => uri.startsWith(getDirectoryUri()))
        .map((uri) => uri.slice(getDirectoryUri().length)),
    writeFile: async (name, { bytes }) => void fileSystem.set(getUri(name), bytes),
    copyFile: async (name, sourceUri) =>
      void fileSystem.set(getUri(name), readMemoryFile(fileSystem, sourceUri)),
    deleteFile: async (name) => void fileSystem.delete(getUri(name)),
  };
}

export function createMemoryDeviceStorage(
  fileSystem: MemoryFileSystem,
): DeviceStorage & { moveAppDirectory: () => void } {
  const areasByName: Record<string, StorageArea> = {};
  let rootUri = 'file:///documents/';
  return {
    openArea: (name) =>
      (areasByName[name] ??= {
        values: createMemoryKeyValueStore(),
        files: createMemoryFileStore(fileSystem, () => `${rootUri}${name}/`),
      }),
    /** As an iOS update does: documents get new URIs, and cache files are gone. */
    moveAppDirectory() {
      const newRootUri = `${rootUri.slice(0, -1)}-moved/`;
      const documentFiles = [...fileSystem].filter(([uri]) => uri.startsWith(rootUri));
      fileSystem.clear();
      for (const [uri, bytes] of documentFiles) fileSystem.set(uri.replace(rootUri, newRootUri), bytes);
      rootUri = newRootUri;
    },
  };
}

export function createMemorySessionStorage(): SessionStorage {
  let storedSession: StoredSession | null = null;
  return {
    supportsTabSessions: false,
    loadSession: async () => storedSession,
    async saveSession(session) {
      storedSession = session;
    },
    async deleteSession() {
      storedSession = null;
    },
  };
}
