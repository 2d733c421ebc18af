import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { SHARING_DIRECTORY_NAME } from '../media/temporary-files';
import { sanitizeFileName } from './file-name';
import type { SharingService } from './sharing-service';

/** The copy outlives the share sheet, because on Android the receiving app may read it later. */
function allocateSharedFile(fileName: string): File {
  const directory = new Directory(Paths.cache, SHARING_DIRECTORY_NAME, randomUUID());
  directory.create({ intermediates: true });
  return new File(directory, sanitizeFileName(fileName));
}

export function createSharingService(): SharingService {
  return {
    shareFile: async ({ uri, fileName, contentType }) => {
      const file = allocateSharedFile(fileName);
      await new File(uri).copy(file);
      await shareAsync(file.uri, { mimeType: contentType });
    },
    shareBytes: async ({ bytes, fileName, contentType }) => {
      const file = allocateSharedFile(fileName);
      file.create();
      await file.write(bytes);
      await shareAsync(file.uri, { mimeType: contentType });
    },
  };
}
