import { spawn, type ChildProcessByStdio } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import getPort from 'get-port';
import { createTestDatabase } from '../../server/test-support/test-database';

const HOST = '127.0.0.1';

export interface DevServer {
  url: string;
  close: () => Promise<void>;
}

function waitForStartupMessage(launcher: ChildProcessByStdio<null, Readable, null>): Promise<void> {
  return new Promise((resolve, reject) => {
    createInterface(launcher.stdout).on('line', (line) => {
      if (line.startsWith('Berthbook is running')) resolve();
    });
    launcher.once('error', reject);
    launcher.once('exit', (exitCode) => reject(new Error(`The dev launcher exited with code ${exitCode}`)));
  });
}

/** Metro compiles on the first request, which takes minutes with an empty cache. */
async function compileAppBundle(url: string): Promise<void> {
  const html = await (await fetch(url)).text();
  const bundlePath = html.match(/<script src="([^"]+\.bundle[^"]*)"/)?.[1];
  if (!bundlePath) throw new Error(`The page at ${url} references no bundle`);
  const response = await fetch(new URL(bundlePath, url));
  const body = await response.text();
  if (!response.ok) throw new Error(`Compiling the app failed with status ${response.status}: ${body}`);
}

/** Runs the entry point of `npm run dev` on a temporary database and storage directory. */
export async function startDevServer(): Promise<DevServer> {
  const database = await createTestDatabase();
  const storageDirectory = await mkdtemp(path.join(tmpdir(), 'berthbook-dev-storage-'));
  const port = await getPort({ host: HOST });
  const url = `http://localhost:${port}`;
  const launcher = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    cwd: new URL('../..', import.meta.url),
    env: {
      ...process.env,
      DATABASE_URL: database.url,
      STORAGE_DIR: storageDirectory,
      HOST,
      PORT: String(port),
      // Turns off Metro's file watcher, so that editing a file does not reload the app during a test.
      CI: '1',
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });

  async function close(): Promise<void> {
    if (launcher.kill('SIGTERM')) await once(launcher, 'exit');
    await Promise.all([database.drop(), rm(storageDirectory, { recursive: true })]);
  }

  try {
    await waitForStartupMessage(launcher);
    await compileAppBundle(url);
    return { url, close };
  } catch (error) {
    await close();
    throw error;
  }
}
