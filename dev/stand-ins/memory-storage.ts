import type { FileStorage } from '@berthbook/server/adapters/storage/file-storage';

export function createMemoryStorage(): FileStorage {
  const blobsByKey = new Map<string, Blob>();

  return {
    async writeFile(key, bytes) {
      blobsByKey.set(key, new Blob([new Uint8Array(bytes)]));
    },

    async readFile(key) {
      const blob = blobsByKey.get(key);
      if (!blob) throw new Error(`No file is stored under key ${key}`);
      return blob.stream();
    },

    async deleteFile(key) {
      blobsByKey.delete(key);
    },
  };
}
