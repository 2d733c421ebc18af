import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const DIRECTORY_PREFIX = 'berthbook-upload-';
const CREATION_TIME_PATTERN = new RegExp(`^${DIRECTORY_PREFIX}(\\d+)-`);
/** Well above the request timeout, so no process still uses a directory of this age. */
const STALE_AGE_MS = 6 * 60 * 60_000;

function removeDirectory(path: string): Promise<void> {
  return rm(path, { recursive: true, force: true, maxRetries: 2 });
}

/** A file written to `filePath` exists until `handleFile` settles. */
export async function withTemporaryFile<Result>(
  handleFile: (filePath: string) => Promise<Result>,
): Promise<Result> {
  const directory = await mkdtemp(join(tmpdir(), `${DIRECTORY_PREFIX}${Date.now()}-`));
  try {
    return await handleFile(join(directory, 'file'));
  } finally {
    await removeDirectory(directory);
  }
}

/** Removes the directories of processes that were killed inside `withTemporaryFile`. */
export async function purgeTemporaryFiles(): Promise<void> {
  for (const name of await readdir(tmpdir())) {
    const creationTime = CREATION_TIME_PATTERN.exec(name)?.[1];
    const isStale = creationTime !== undefined && Date.now() - Number(creationTime) > STALE_AGE_MS;
    if (isStale) await removeDirectory(join(tmpdir(), name));
  }
}
