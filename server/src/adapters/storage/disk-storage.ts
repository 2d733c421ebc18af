import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import { Readable } from 'node:stream';
import type { FileStorage } from './file-storage';

const SHARD_PREFIX_LENGTH = 2;

async function syncDirectory(path: string): Promise<void> {
  // Windows cannot fsync a directory.
  if (process.platform === 'win32') return;
  const handle = await open(path, 'r');
  await handle.sync().finally(() => handle.close());
}

export function createDiskStorage(rootDirectory: string): FileStorage {
  const getPath = (key: string): string => resolve(rootDirectory, key.slice(0, SHARD_PREFIX_LENGTH), key);
  const getPartialPath = (key: string): string => `${getPath(key)}.partial`;

  return {
    async writeFile(key, bytes) {
      const shardDirectory = dirname(getPath(key));
      await mkdir(shardDirectory, { recursive: true, mode: 0o700 });
      await writeFile(getPartialPath(key), bytes, { mode: 0o600, flush: true });
      await rename(getPartialPath(key), getPath(key));
      await Promise.all([syncDirectory(shardDirectory), syncDirectory(rootDirectory)]);
    },

    async readFile(key) {
      const handle = await open(getPath(key), 'r');
      return Readable.toWeb(handle.createReadStream()) as ReadableStream<Uint8Array>;
    },

    async deleteFile(key) {
      await rm(getPartialPath(key), { force: true });
      await rm(getPath(key), { force: true });
    },
  };
}
