import type { Logger } from 'pino';
import type { FileStorage } from '../adapters/storage/file-storage';
import { createDatabase, type Database } from '../db/database';
import { createSessionStore, type SessionStore } from './auth/session-store';
import { serializeError } from './error-serializer';
import { createFileStore, type FileStore } from './files/file-store';
import { createUploadStore, type UploadStore } from './files/upload-store';
import { createRecordReader, type RecordReader } from './records/record-reader';

export interface Adapters {
  storage: FileStorage;
  logger: Logger;
}

/** The dependencies that features share. One instance exists per server. */
export interface Services {
  database: Database;
  logger: Logger;
  sessionStore: SessionStore;
  fileStore: FileStore;
  uploadStore: UploadStore;
  recordReader: RecordReader;
}

export function createServices(databaseUrl: string, adapters: Adapters): Services {
  const logger = adapters.logger.child({}, { serializers: { err: serializeError } });
  const database = createDatabase(databaseUrl, logger);
  return {
    database,
    logger,
    sessionStore: createSessionStore(database),
    fileStore: createFileStore(database, adapters.storage, logger),
    uploadStore: createUploadStore(database, adapters.storage, logger),
    recordReader: createRecordReader(database),
  };
}
