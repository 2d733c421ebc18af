import { mkdir, mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { startSweeper } from './sweeper';
import { withTemporaryFile } from './temporary-files';

function buildServices() {
  return { fileStore: { purgeFiles: vi.fn() }, uploadStore: { purgeUploads: vi.fn() } };
}

async function sweepOnce() {
  const stopSweeper = startSweeper(buildServices());
  await stopSweeper();
}

beforeEach(async () => {
  const directory = await mkdtemp(join(tmpdir(), 'berthbook-test-'));
  vi.stubEnv('TMPDIR', directory);
  vi.useFakeTimers({ toFake: ['Date', 'setInterval', 'clearInterval'] });
  onTestFinished(() => vi.useRealTimers());
  onTestFinished(() => rm(directory, { recursive: true }));
});

test('purges files and uploads at start and every 15 minutes', async () => {
  const services = buildServices();
  const stopSweeper = startSweeper(services);
  vi.advanceTimersByTime(30 * 60_000);
  await stopSweeper();
  expect(services.fileStore.purgeFiles).toHaveBeenCalledTimes(3);
  expect(services.uploadStore.purgeUploads).toHaveBeenCalledTimes(3);
});

test.each([
  ['keeps', 1, 1],
  ['removes', 7, 0],
])('%s a temporary upload directory after %i hours', async (_outcome, ageHours, expectedCount) => {
  await withTemporaryFile(async () => {
    vi.advanceTimersByTime(ageHours * 60 * 60_000);
    await Promise.all([sweepOnce(), sweepOnce()]);
    expect(await readdir(tmpdir())).toHaveLength(expectedCount);
  });
});

test("keeps another program's temporary directory", async () => {
  await mkdir(join(tmpdir(), 'other-1-abc'));
  await sweepOnce();
  expect(await readdir(tmpdir())).toEqual(['other-1-abc']);
});
