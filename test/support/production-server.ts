import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import getPort from 'get-port';
import { startSmtpListener, type SmtpListener } from '../../server/test-support/smtp-listener';
import { createTestDatabase } from '../../server/test-support/test-database';

const ROOT_DIRECTORY = new URL('../..', import.meta.url);
const HOST = '127.0.0.1';
const INFO_LOG_PREFIX = '{"level":30,';

interface ServerOptions {
  nodeArguments?: string[];
  /** Receives each log line above the info level. Defaults to `console.error`. */
  onProblemLogged?: (logLine: string) => void;
}

export interface ProductionServer {
  url: string;
  databaseUrl: string;
  storageDirectory: string;
  waitForMail: SmtpListener['waitForMail'];
  getProcess: () => ChildProcess;
  /** Runs the operator's command. */
  approveCompany: (id: string) => Promise<void>;
  /** Replaces the process, keeping its port, database and storage directory. */
  restart: () => Promise<void>;
  close: () => Promise<void>;
}

function startServerProcess(
  settings: Record<string, string>,
  { nodeArguments = [], onProblemLogged = console.error }: ServerOptions,
): Promise<ChildProcess> {
  const serverProcess = spawn(process.execPath, [...nodeArguments, '--import', 'tsx', 'server/src/main.ts'], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...settings, NODE_ENV: 'production' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  return new Promise((resolve, reject) => {
    createInterface(serverProcess.stdout).on('line', (logLine) => {
      if (logLine.includes('Server listening')) resolve(serverProcess);
      if (!logLine.startsWith(INFO_LOG_PREFIX)) onProblemLogged(logLine);
    });
    serverProcess.once('error', reject);
    serverProcess.once('exit', (exitCode) =>
      reject(new Error(`The server exited with code ${exitCode} before listening`)),
    );
  });
}

async function stopServerProcess(serverProcess: ChildProcess): Promise<void> {
  // A graceful shutdown would wait for the sockets that Chromium opens in advance.
  const wasRunning = serverProcess.kill('SIGKILL');
  if (wasRunning) await once(serverProcess, 'exit');
}

/** Runs the production entry point on a temporary database and storage directory. */
export async function startProductionServer(options: ServerOptions = {}): Promise<ProductionServer> {
  const database = await createTestDatabase();
  const storageDirectory = await mkdtemp(path.join(tmpdir(), 'berthbook-storage-'));
  const smtpListener = await startSmtpListener();
  const port = await getPort({ host: HOST });
  const url = `http://${HOST}:${port}`;
  const settings = {
    DATABASE_URL: database.url,
    STORAGE_DIR: storageDirectory,
    PUBLIC_URL: url,
    HOST,
    PORT: String(port),
    SMTP_URL: smtpListener.url,
    MAIL_FROM: 'Berthbook <no-reply@example.com>',
    OPERATOR_EMAIL: 'operator@example.com',
  };

  async function releaseResources(): Promise<void> {
    await Promise.all([database.drop(), smtpListener.close(), rm(storageDirectory, { recursive: true })]);
  }

  let serverProcess = await startServerProcess(settings, options).catch(async (error: unknown) => {
    await releaseResources();
    throw error;
  });

  return {
    url,
    databaseUrl: database.url,
    storageDirectory,
    waitForMail: smtpListener.waitForMail,
    getProcess: () => serverProcess,
    async approveCompany(id) {
      await promisify(execFile)(
        process.execPath,
        ['--import', 'tsx', 'server/src/admin.ts', 'approve-company', id],
        {
          cwd: ROOT_DIRECTORY,
          env: { ...process.env, DATABASE_URL: database.url },
        },
      );
    },
    async restart() {
      await stopServerProcess(serverProcess);
      serverProcess = await startServerProcess(settings, options);
    },
    async close() {
      await stopServerProcess(serverProcess);
      await releaseResources();
    },
  };
}
