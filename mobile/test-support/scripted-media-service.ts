import type { DeviceError } from '@/services/device-error';
import type { LocalFile, MediaService } from '@/services/media/media-service';
import { randomUUID } from 'node:crypto';
import { readMemoryFile, type MemoryFileSystem } from './memory-device-storage';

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
    const uri = `file:///cache/${randomUUID()}/${name}`;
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
    prepareFile: async (uri): Promise<LocalFile> => ({
      uri,
      contentType: uri.endsWith('.pdf') ? 'application/pdf' : 'image/jpeg',
      byteSize: readMemoryFile(fileSystem, uri).length,
    }),
    openUploadSource: async ({ uri, contentType }) => ({ uri, name: 'upload', type: contentType }),
  };
}
