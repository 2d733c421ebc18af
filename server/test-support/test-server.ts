import { randomUUID } from 'node:crypto';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sessionSchema, type RegistrationRequest, type Session } from '@berthbook/domain/schemas/auth';
import { pino } from 'pino';
import { afterAll } from 'vitest';
import { createSmtpMailer } from '../src/adapters/mail/smtp-mailer';
import type { Push, PushSender } from '../src/adapters/push/push-sender';
import { createDiskStorage } from '../src/adapters/storage/disk-storage';
import type { FileStorage } from '../src/adapters/storage/file-storage';
import { startServer, type RunningServer } from '../src/server';
import { parseSettings } from '../src/settings';
import { startSmtpListener, type SmtpListener } from './smtp-listener';
import { createTestClient, type TestClient } from './test-client';
import { createTestDatabase } from './test-database';

export const OPERATOR_EMAIL = 'operator@example.com';

export interface TestServer extends RunningServer {
  databaseUrl: string;
  anonymous: TestClient;
  storage: FileStorage;
  smtpListener: SmtpListener;
  logLines: string[];
  /** Serves iOS and Android, and appends to `sentPushes`. */
  pushSender: PushSender;
  sentPushes: Push[];
  registerSeafarer: () => Promise<TestClient & Session>;
  countStoredFiles: () => Promise<number>;
}

export function buildRegistration(overrides: object = {}): RegistrationRequest {
  const email = `${randomUUID()}@example.com`;
  return {
    fullName: 'Test Seafarer',
    email,
    password: 'correct horse 41',
    termsAccepted: true,
    ...overrides,
  };
}

export function buildEnvironment(
  databaseUrl: string,
  storageDirectory: string,
  smtpUrl: string,
): Record<string, string> {
  return {
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: 'http://127.0.0.1',
    PORT: '0',
    STORAGE_DIR: storageDirectory,
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'Berthbook <no-reply@example.com>',
    OPERATOR_EMAIL,
  };
}

/** With `sharedStorage`, the server acts as another process of the deployment that owns that storage. */
export async function startTestServer(databaseUrl: string, sharedStorage?: FileStorage): Promise<TestServer> {
  const storageDirectory = await mkdtemp(join(tmpdir(), 'berthbook-test-'));
  const storage = sharedStorage ?? createDiskStorage(storageDirectory);
  const logLines: string[] = [];
  const logger = pino({}, { write: (line) => logLines.push(line) });
  const smtpListener = await startSmtpListener();
  const settings = parseSettings(buildEnvironment(databaseUrl, storageDirectory, smtpListener.url));
  const mailer = createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM);
  const sentPushes: Push[] = [];
  const pushSender: PushSender = {
    sendPush(push) {
      sentPushes.push(push);
      return Promise.resolve('accepted');
    },
  };
  const pushSenders = { ios: pushSender, android: pushSender };
  const server = await startServer(settings, { storage, mailer, pushSenders, logger });
  const anonymous = createTestClient(server.url);

  return {
    ...server,
    databaseUrl,
    anonymous,
    storage,
    smtpListener,
    logLines,
    pushSender,
    sentPushes,

    async registerSeafarer() {
      const session = sessionSchema.parse(
        (await anonymous.post('/api/auth/register', buildRegistration())).body,
      );
      return { ...session, ...createTestClient(server.url, session.token) };
    },

    async countStoredFiles() {
      const entries = await readdir(storageDirectory, { recursive: true, withFileTypes: true });
      return entries.filter((entry) => entry.isFile()).length;
    },

    async close() {
      await server.close();
      await smtpListener.close();
      await rm(storageDirectory, { recursive: true });
    },
  };
}

/** Starts a server on its own database, and removes both after the test file. */
export async function setUpTestServer(): Promise<TestServer> {
  const testDatabase = await createTestDatabase();
  const server = await startTestServer(testDatabase.url);
  afterAll(() => server.close().finally(testDatabase.drop));
  return server;
}
