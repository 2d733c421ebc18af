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

function createMemoryFileStore(fileSystem: MemoryFileSystem, areaName: string): FileStore {
  const prefix = `file:///documents/${areaName}/`;
  return {
    findFileUri: async (name) => (fileSystem.has(prefix + name) ? prefix + name : null),
    listFileNames: async () =>
      [...fileSystem.keys()].filter((uri) => uri.startsWith(prefix)).map((uri) => uri.slice(prefix.length)),
    writeFile: async (name, { bytes }) => void fileSystem.set(prefix + name, bytes),
    copyFile: async (name, sourceUri) =>
      void fileSystem.set(prefix + name, readMemoryFile(fileSystem, sourceUri)),
    deleteFile: async (name) => void fileSystem.delete(prefix + name),
  };
}

export function createMemoryDeviceStorage(fileSystem: MemoryFileSystem): DeviceStorage {
  const areasByName: Record<string, StorageArea> = {};
  return {
    openArea: (name) =>
      (areasByName[name] ??= {
        values: createMemoryKeyValueStore(),
        files: createMemoryFileStore(fileSystem, name),
      }),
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
