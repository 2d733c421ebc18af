import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

export const SHARING_DIRECTORY_NAME = 'Sharing';

/** The cache directory also holds the system's own files, some of which cannot be deleted. */
const CACHE_ENTRY_PREFIXES = [
  'DocumentPicker',
  'ImageManipulator',
  'ImagePicker',
  'VisionCamera_',
  'nitro_image_',
  SHARING_DIRECTORY_NAME,
];

function listEntries(directory: Directory): (Directory | File)[] {
  return directory.exists ? directory.list() : [];
}

export async function deleteTemporaryFile(uri: string): Promise<void> {
  const file = new File(uri);
  if (file.exists) file.delete();
}

export async function deleteTemporaryFiles(): Promise<void> {
  const entries = listEntries(Paths.cache).filter(
    ({ name }) => name.endsWith('.partial') || CACHE_ENTRY_PREFIXES.some((prefix) => name.startsWith(prefix)),
  );
  // On iOS the camera and the document picker write to the sandbox's tmp directory.
  if (Platform.OS === 'ios')
    entries.push(...listEntries(new Directory(Paths.document.parentDirectory, 'tmp')));
  // Each deletion is its own promise, so that one failure does not skip the remaining entries.
  await Promise.all(entries.map(async (entry) => entry.delete()));
}
