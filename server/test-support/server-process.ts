import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { onTestFinished } from 'vitest';
import { buildEnvironment } from './test-server';

/** Runs the production entry in a child process until the test ends. */
export async function spawnServer(
  databaseUrl: string,
  smtpUrl: string,
): Promise<{ url: string; hasExited: () => boolean }> {
  const storageDirectory = await mkdtemp(join(tmpdir(), 'berthbook-test-'));
  const child = spawn(process.execPath, ['--import', 'tsx', '../src/main.ts'], {
    cwd: import.meta.dirname,
    env: buildEnvironment(databaseUrl, storageDirectory, smtpUrl),
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await exit;
    await rm(storageDirectory, { recursive: true });
  });

  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      if (line.includes('Server listening')) resolve((JSON.parse(line) as { url: string }).url);
    });
    void exit.then(() => reject(new Error(`The server exited with code ${child.exitCode} before listening`)));
  });
  return { url, hasExited: () => child.exitCode !== null || child.signalCode !== null };
}
