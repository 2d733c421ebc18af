import type { FileStore } from '@/services/device-storage/device-storage';
import type { RecordsApi } from '@berthbook/client/seafarer/records-api';

export interface FileCache {
  /** Resolves to a local URI for the server file at `url`, downloading it on first use. */
  loadFileUri: (url: string) => Promise<string>;
}

/** Server files are immutable, so a cached copy never needs revalidation. */
export function createFileCache(api: Pick<RecordsApi, 'downloadFile'>, files: FileStore): FileCache {
  async function loadFileUri(url: string): Promise<string> {
    const name = `${url.replace(/\W+/g, '-')}.jpg`;
    const cachedUri = await files.findFileUri(name);
    if (cachedUri) return cachedUri;
    await files.writeFile(name, await api.downloadFile(url));
    return loadFileUri(url);
  }

  return { loadFileUri };
}
