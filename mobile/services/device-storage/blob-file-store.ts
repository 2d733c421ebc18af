import type { FileStore } from './device-storage';

interface BlobMap {
  getBlob: (name: string) => Promise<Blob | undefined>;
  setBlob: (name: string, blob: Blob) => Promise<void>;
  deleteBlob: (name: string) => Promise<void>;
  listNames: () => Promise<string[]>;
}

/** A browser file store that exposes blobs through one object URL each. */
export function createBlobFileStore(blobs: BlobMap): FileStore {
  const objectUrlsByName = new Map<string, string>();

  return {
    findFileUri: async (name) => {
      const blob = await blobs.getBlob(name);
      if (!blob) return null;
      const objectUrl = objectUrlsByName.get(name) ?? URL.createObjectURL(blob);
      objectUrlsByName.set(name, objectUrl);
      return objectUrl;
    },
    listFileNames: blobs.listNames,
    writeFile: (name, { bytes, contentType }) =>
      blobs.setBlob(name, new Blob([bytes], { type: contentType })),
    copyFile: async (name, sourceUri) => blobs.setBlob(name, await (await fetch(sourceUri)).blob()),
    deleteFile: async (name) => {
      await blobs.deleteBlob(name);
      URL.revokeObjectURL(objectUrlsByName.get(name) ?? '');
      objectUrlsByName.delete(name);
    },
  };
}
