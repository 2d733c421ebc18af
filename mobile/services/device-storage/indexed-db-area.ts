import { clear, createStore, del, get, keys, set, values } from 'idb-keyval';
import { createBlobFileStore } from './blob-file-store';
import type { StorageArea } from './device-storage';

export function openIndexedDbArea(areaName: string): StorageArea {
  const valueStore = createStore(`berthbook.${areaName}.values`, 'entries');
  const blobStore = createStore(`berthbook.${areaName}.files`, 'entries');
  let persistenceRequest: Promise<boolean> | undefined;

  return {
    values: {
      readValue: async (key) => (await get<string>(key, valueStore)) ?? null,
      readAllValues: () => values<string>(valueStore),
      writeValue: (key, value) => set(key, value, valueStore),
      deleteValue: (key) => del(key, valueStore),
      deleteAllValues: () => clear(valueStore),
    },
    files: createBlobFileStore({
      getBlob: (name) => get<Blob>(name, blobStore),
      setBlob: (name, blob) => {
        // Asks the browser not to evict unsent scans when the disk runs low.
        persistenceRequest ??= navigator.storage.persist();
        return set(name, blob, blobStore);
      },
      deleteBlob: (name) => del(name, blobStore),
      listNames: () => keys<string>(blobStore),
    }),
  };
}
