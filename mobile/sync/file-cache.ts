import { DeviceError } from '@/services/device-error';
import type { FileStore } from '@/services/device-storage/device-storage';
import type { RecordsApi } from '@berthbook/client/seafarer/records-api';
import type { StoredFile } from '@berthbook/domain/schemas/document';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createRetryLoop } from './retry-loop';
import { buildFileName } from './viewable-file';

export type RemoteFile = Pick<StoredFile, 'url' | 'contentType' | 'byteSize'>;

export interface FileCache {
  /** Resolves to a local URI for the server file at `url`, downloading it on first use. */
  loadFileUri: (url: string, contentType?: RemoteFile['contentType']) => Promise<string>;
  /** Keeps an uploaded file in place of the server's copy, so that a scan crosses a metered link only once. */
  storeUploadedFile: (file: RemoteFile, localUri: string) => Promise<void>;
  /** Deletes every other file, and downloads the missing ones in the background, in order. */
  mirrorFiles: (files: RemoteFile[]) => void;
  /** Rejects the downloads in flight with `scans_held`, if scans are held. */
  abortHeldDownloads: () => void;
  downloadStore: StoreApi<{ missingBytes: number }>;
}

interface FileCacheOptions {
  api: Pick<RecordsApi, 'downloadFile'>;
  files: FileStore;
  signal: AbortSignal;
  areScansHeld: () => boolean;
  canPrefetch: () => boolean;
}

function getCacheName({ url, contentType }: Omit<RemoteFile, 'byteSize'>): string {
  return buildFileName(url.replace(/\W+/g, '-'), contentType);
}

function getUploadName(file: Omit<RemoteFile, 'byteSize'>): string {
  return `upload${getCacheName(file)}`;
}

/** Server files are immutable, so a cached copy never needs revalidation. */
export function createFileCache({
  api,
  files,
  signal,
  areScansHeld,
  canPrefetch,
}: FileCacheOptions): FileCache {
  const downloadStore = createStore(() => ({ missingBytes: 0 }));
  const downloadsByUrl = new Map<string, Promise<void>>();
  /** Files whose uploaded copy a screen may still display, so it must outlive their download. */
  const displayedUploadUrls = new Set<string>();
  const mirrorLoop = createRetryLoop(runMirrorPass, signal);
  let mirroredFiles: RemoteFile[] = [];
  let holdController = new AbortController();

  async function transferFile(file: Omit<RemoteFile, 'byteSize'>): Promise<void> {
    if (areScansHeld()) throw new DeviceError('scans_held');
    const holdSignal = holdController.signal;
    const content = await api.downloadFile(file.url, { signal: holdSignal }).catch((error: unknown) => {
      throw holdSignal.aborted ? new DeviceError('scans_held') : error;
    });
    await files.writeFile(getCacheName(file), content);
    // Sign-out may have cleared the store while the write was in flight.
    if (signal.aborted) await files.deleteFile(getCacheName(file));
  }

  function downloadOnce(file: Omit<RemoteFile, 'byteSize'>): Promise<void> {
    const download =
      downloadsByUrl.get(file.url) ?? transferFile(file).finally(() => downloadsByUrl.delete(file.url));
    downloadsByUrl.set(file.url, download);
    return download;
  }

  async function loadFileUri(
    url: string,
    contentType: RemoteFile['contentType'] = 'image/jpeg',
  ): Promise<string> {
    const file = { url, contentType };
    const cachedUri = await files.findFileUri(getCacheName(file));
    if (cachedUri) return cachedUri;

    const uploadedUri = await files.findFileUri(getUploadName(file));
    if (uploadedUri) {
      displayedUploadUrls.add(url);
      // The uploaded copy shows at once; the server's replaces it from the next viewing.
      downloadOnce(file).catch(() => undefined);
      return uploadedUri;
    }
    await downloadOnce(file);
    return loadFileUri(url, contentType);
  }

  function listRetainedNames(file: RemoteFile, storedNames: Set<string>): string[] {
    const isUploadObsolete = storedNames.has(getCacheName(file)) && !displayedUploadUrls.has(file.url);
    return isUploadObsolete ? [getCacheName(file)] : [getCacheName(file), getUploadName(file)];
  }

  async function runMirrorPass(): Promise<boolean> {
    const storedNames = new Set(await files.listFileNames());
    const passFiles = mirroredFiles;
    const retainedNames = new Set(passFiles.flatMap((file) => listRetainedNames(file, storedNames)));
    await Promise.all([...storedNames].filter((name) => !retainedNames.has(name)).map(files.deleteFile));

    const missingFiles = passFiles.filter(
      (file) => !storedNames.has(getCacheName(file)) && !storedNames.has(getUploadName(file)),
    );
    downloadStore.setState({ missingBytes: missingFiles.reduce((sum, file) => sum + file.byteSize, 0) });
    let isComplete = true;
    for (const file of missingFiles) {
      if (signal.aborted || passFiles !== mirroredFiles || areScansHeld() || !canPrefetch()) break;
      try {
        await loadFileUri(file.url, file.contentType);
        downloadStore.setState(({ missingBytes }) => ({ missingBytes: missingBytes - file.byteSize }));
      } catch {
        isComplete = false;
      }
    }
    return isComplete;
  }

  return {
    loadFileUri,
    downloadStore,
    storeUploadedFile: async (file, localUri) => {
      // Without the copy, the next mirror pass downloads the file.
      if (!signal.aborted) await files.copyFile(getUploadName(file), localUri).catch(console.warn);
    },
    abortHeldDownloads: () => {
      if (!areScansHeld()) return;
      holdController.abort();
      holdController = new AbortController();
    },
    mirrorFiles: (remoteFiles) => {
      mirroredFiles = remoteFiles;
      mirrorLoop.requestPass();
    },
  };
}
