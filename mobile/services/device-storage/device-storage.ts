import type { DownloadedFile } from '@berthbook/client/http-client';

/** Each write is atomic, and durable once its promise resolves. */
export interface KeyValueStore {
  readValue: (key: string) => Promise<string | null>;
  readAllValues: () => Promise<string[]>;
  writeValue: (key: string, value: string) => Promise<void>;
  deleteValue: (key: string) => Promise<void>;
  deleteAllValues: () => Promise<void>;
}

/** Files are addressed by name. A URI holds only for this launch, because iOS moves the app's directory. */
export interface FileStore {
  findFileUri: (name: string) => Promise<string | null>;
  listFileNames: () => Promise<string[]>;
  writeFile: (name: string, content: DownloadedFile) => Promise<void>;
  copyFile: (name: string, sourceUri: string) => Promise<void>;
  deleteFile: (name: string) => Promise<void>;
}

export interface StorageArea {
  values: KeyValueStore;
  files: FileStore;
}

export interface DeviceStorage {
  /** An area that is not persistent ends with the browser tab. `name` carries the format version. */
  openArea: (name: string, options: { isPersistent: boolean }) => StorageArea;
}

export async function clearStorageArea({ values, files }: StorageArea): Promise<void> {
  await values.deleteAllValues();
  await Promise.all((await files.listFileNames()).map(files.deleteFile));
}
