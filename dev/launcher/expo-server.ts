import { spawn, type ChildProcess } from 'node:child_process';
import { createRequire } from 'node:module';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';
import treeKill from 'tree-kill';
import { LaunchError } from './launch-error';

const POLL_INTERVAL_MS = 250;

// Expo's dev server calls `Promise.withResolvers`, which Node 20 lacks.
const POLYFILL_PATH = createRequire(import.meta.url).resolve('core-js/actual/promise/with-resolvers');

const killProcessTree = promisify(treeKill);

function isRunning({ exitCode, signalCode }: ChildProcess): boolean {
  return exitCode === null && signalCode === null;
}

export function spawnExpo(port: number): ChildProcess {
  return spawn(`npm run --silent start -w dev/mobile -- --port ${port}`, {
    cwd: new URL('../..', import.meta.url),
    shell: true,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      NODE_OPTIONS: `${process.env.NODE_OPTIONS ?? ''} --require ${JSON.stringify(POLYFILL_PATH)}`,
    },
  });
}

export async function waitUntilExpoResponds(expoProcess: ChildProcess, expoUrl: string): Promise<void> {
  while (isRunning(expoProcess)) {
    const response = await fetch(`${expoUrl}/status`).catch(() => null);
    if (response?.ok) return;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new LaunchError("Expo's dev server exited during start-up. See its output above.");
}

/** Signals every descendant, because the shell and npm do not reliably forward a signal. */
export async function stopExpo(expoProcess: ChildProcess): Promise<void> {
  if (expoProcess.pid !== undefined && isRunning(expoProcess)) await killProcessTree(expoProcess.pid);
}
