import type { DeviceError } from '@/services/device-error';
import type { LocalFile, MediaService } from '@/services/media/media-service';
import { createHash, randomUUID } from 'node:crypto';
import { readMemoryFile, type MemoryFileSystem } from './memory-device-storage';

const CACHE_URI_PREFIX = 'file:///cache/';

/** The mocked camera reports `photo-1.jpg`, `photo-2.jpg` and so on in this directory, and writes no file. */
export const CAMERA_DIRECTORY = '/camera/';

/** The names of the files that the user picks, or the picker's failure. */
type PickerResult = string[] | DeviceError;

export interface ScriptedMediaService extends MediaService {
  /** Sets the result of one later `pickFiles` call. With none queued, the user cancels. */
  queuePickerResult: (result: PickerResult) => void;
}

export function createScriptedMediaService(fileSystem: MemoryFileSystem): ScriptedMediaService {
  const pickerResults: PickerResult[] = [];

  /** The content of a file is its name, so that a test can identify it after an upload. */
  function createCacheFile(name: string): string {
    const uri = `${CACHE_URI_PREFIX}${randomUUID()}/${name}`;
    fileSystem.set(uri, new TextEncoder().encode(name));
    return uri;
  }

  return {
    queuePickerResult: (result) => void pickerResults.push(result),
    async pickFiles() {
      const result = pickerResults.shift() ?? [];
      if (!Array.isArray(result)) throw result;
      return result.map(createCacheFile);
    },
    async prepareFile(sourceUri): Promise<LocalFile> {
      const [, photoName] = sourceUri.split(`file://${CAMERA_DIRECTORY}`);
      const uri = photoName ? createCacheFile(photoName) : sourceUri;
      return {
        uri,
        contentType: uri.endsWith('.pdf') ? 'application/pdf' : 'image/jpeg',
        byteSize: readMemoryFile(fileSystem, uri).length,
      };
    },
    computeSha256: async (uri) => createHash('sha256').update(readMemoryFile(fileSystem, uri)).digest('hex'),
    deleteTemporaryFile: async (uri) => void fileSystem.delete(uri),
    async deleteTemporaryFiles() {
      for (const uri of fileSystem.keys()) if (uri.startsWith(CACHE_URI_PREFIX)) fileSystem.delete(uri);
    },
    openUploadSource: async ({ uri, contentType }) => ({ uri, name: 'upload', type: contentType }),
  };
}
