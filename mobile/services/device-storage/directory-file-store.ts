import { Directory, File, Paths } from 'expo-file-system';
import type { FileStore } from './device-storage';

/** Files live under `Paths.document`, which the system never empties. */
export function createDirectoryFileStore(areaName: string): FileStore {
  const directory = new Directory(Paths.document, areaName);

  /** A process killed while writing leaves no truncated file under `name`. */
  async function writeAtomically(name: string, writeContent: (file: File) => Promise<void>): Promise<void> {
    directory.create({ intermediates: true, idempotent: true });
    const temporaryFile = new File(Paths.cache, `${areaName}-${name}.partial`);
    await writeContent(temporaryFile);
    await temporaryFile.move(new File(directory, name), { overwrite: true });
  }

  return {
    findFileUri: async (name) => {
      const file = new File(directory, name);
      return file.exists ? file.uri : null;
    },
    listFileNames: async () => (directory.exists ? directory.list().map(({ name }) => name) : []),
    writeFile: (name, { bytes }) =>
      writeAtomically(name, async (file) => {
        file.create({ overwrite: true });
        await file.write(bytes);
      }),
    copyFile: (name, sourceUri) =>
      writeAtomically(name, (file) => new File(sourceUri).copy(file, { overwrite: true })),
    deleteFile: async (name) => {
      const file = new File(directory, name);
      if (file.exists) file.delete();
    },
  };
}
