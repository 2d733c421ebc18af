import { Piscina } from 'piscina';
import type { CvContent } from './cv/render-cv';
import type { PackErrorCode, PackTask } from './pack/write-pack';

/** Bounds memory: a thread that writes packs near the size limit grows by hundreds of megabytes. */
export const MAX_CONCURRENT_PACKS = 1;
const RENDER_TIMEOUT_MS = 60_000;

const printoutPool = new Piscina({
  filename: new URL('printout-worker.js', import.meta.url).href,
  minThreads: 0,
  // The extra thread keeps a CV from waiting behind packs.
  maxThreads: MAX_CONCURRENT_PACKS + 1,
  idleTimeout: 10_000,
  // By default an idle thread blocks in `Atomics.wait`, where it cannot collect the garbage of its last task.
  atomics: 'disabled',
});

export function renderCvInWorker(content: CvContent): Promise<Uint8Array<ArrayBuffer>> {
  return printoutPool.run(content, { name: 'renderCv', signal: AbortSignal.timeout(RENDER_TIMEOUT_MS) });
}

export function writePackInWorker(task: PackTask): Promise<PackErrorCode | null> {
  return printoutPool.run(task, {
    name: 'writePack',
    signal: AbortSignal.timeout(RENDER_TIMEOUT_MS),
    transferList: task.entries.flatMap(({ scans }) => scans.map(({ bytes }) => bytes.buffer)),
  });
}
