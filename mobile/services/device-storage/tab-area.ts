import { createBlobFileStore } from './blob-file-store';
import type { StorageArea } from './device-storage';

/** Values survive a reload in `sessionStorage`; files stay in memory. Nothing outlives the tab. */
export function openTabArea(areaName: string): StorageArea {
  const prefix = `berthbook.${areaName}/`;
  const blobsByName = new Map<string, Blob>();

  function listKeys(): string[] {
    return Object.keys(sessionStorage).filter((key) => key.startsWith(prefix));
  }

  return {
    values: {
      readValue: async (key) => sessionStorage.getItem(prefix + key),
      readAllValues: async () => listKeys().flatMap((key) => sessionStorage.getItem(key) ?? []),
      writeValue: async (key, value) => sessionStorage.setItem(prefix + key, value),
      deleteValue: async (key) => sessionStorage.removeItem(prefix + key),
      deleteAllValues: async () => listKeys().forEach((key) => sessionStorage.removeItem(key)),
    },
    files: createBlobFileStore({
      getBlob: async (name) => blobsByName.get(name),
      setBlob: async (name, blob) => void blobsByName.set(name, blob),
      deleteBlob: async (name) => void blobsByName.delete(name),
      listNames: async () => [...blobsByName.keys()],
    }),
  };
}
