import type { Logger } from 'pino';
import type { Mailer } from '../adapters/mail/mailer';
import type { PushSenders } from '../adapters/push/push-sender';
import { createTaskQueue, type TaskQueue } from '../adapters/queue/task-queue';
import type { FileStorage } from '../adapters/storage/file-storage';
import { createDatabase, type Database } from '../db/database';
import type { Settings } from '../settings';
import { createSessionStore, type SessionStore } from './auth/session-store';
import { serializeError } from './error-serializer';
import { createFileStore, type FileStore } from './files/file-store';
import { createUploadStore, type UploadStore } from './files/upload-store';
import { createPushQueue, type PushQueue } from './push-queue';
import { createLocalRateLimiter, type RateLimiter } from './rate-limiter';
import { createRealtime, type Realtime } from './realtime/realtime';
import { createRecordReader, type RecordReader } from './records/record-reader';

export interface Adapters {
  storage: FileStorage;
  mailer: Mailer;
  pushSenders: PushSenders;
  logger: Logger;
}

/** The dependencies that features share. One instance exists per server. */
export interface Services {
  publicUrl: URL;
  operatorEmail: string;
  database: Database;
  taskQueue: TaskQueue;
  logger: Logger;
  sessionStore: SessionStore;
  fileStore: FileStore;
  uploadStore: UploadStore;
  recordReader: RecordReader;
  pushQueue: PushQueue;
  realtime: Realtime;
  messageLimiter: RateLimiter;
}

export function createServices(settings: Settings, adapters: Adapters): Services {
  const logger = adapters.logger.child({}, { serializers: { err: serializeError } });
  const database = createDatabase(settings.DATABASE_URL, logger);
  const taskQueue = createTaskQueue(settings.DATABASE_URL, logger);
  const publicUrl = new URL(settings.PUBLIC_URL);
  const sessionStore = createSessionStore(database);
  return {
    publicUrl,
    operatorEmail: settings.OPERATOR_EMAIL,
    database,
    taskQueue,
    logger,
    sessionStore,
    fileStore: createFileStore(database, adapters.storage, logger),
    uploadStore: createUploadStore(database, adapters.storage, logger),
    recordReader: createRecordReader(database),
    pushQueue: createPushQueue({ database, taskQueue, logger, pushSenders: adapters.pushSenders }),
    realtime: createRealtime({ databaseUrl: settings.DATABASE_URL, publicUrl, sessionStore, logger }),
    messageLimiter: createLocalRateLimiter('messagesPerSender'),
  };
}
