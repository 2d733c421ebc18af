import type { Services } from '../services';
import { purgeTemporaryFiles } from './temporary-files';

const SWEEP_INTERVAL_MS = 15 * 60_000;

/** Every step is idempotent, so several processes may sweep at once. */
async function sweepStorage({ fileStore, uploadStore, logger }: Services): Promise<void> {
  await fileStore.purgeFiles();
  await uploadStore.purgeUploads();
  await purgeTemporaryFiles().catch((error: unknown) =>
    logger.error({ err: error }, 'Purging temporary files failed'),
  );
}

/** Sweeps now and then periodically. The returned function stops the timer and awaits a running sweep. */
export function startSweeper(services: Services): () => Promise<void> {
  let latestSweep = sweepStorage(services);
  const timer = setInterval(() => {
    latestSweep = latestSweep.then(() => sweepStorage(services));
  }, SWEEP_INTERVAL_MS);

  return () => {
    clearInterval(timer);
    return latestSweep;
  };
}
