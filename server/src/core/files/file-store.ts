import { randomUUID } from 'node:crypto';
import { LIMITS } from '@berthbook/domain/limits';
import { and, eq, inArray, isNull, lte, sql, sum } from 'drizzle-orm';
import pLimit from 'p-limit';
import type { Logger } from 'pino';
import type { FileStorage } from '../../adapters/storage/file-storage';
import type { Database, Transaction } from '../../db/database';
import { files, type FileRow } from '../../db/schema';
import { NOW } from '../../db/schema/columns';
import { ApiError } from '../api-error';
import { withUserLock } from '../records/user-lock';
import { acceptAttachment, buildFileName } from './attachments';
import { convertFile, type ConversionOptions } from './file-conversion';

/** Bounds memory: a decoded image can take hundreds of megabytes. */
const MAX_CONCURRENT_CONVERSIONS = 2;
const ATTACH_DEADLINE = sql`${NOW} + interval '1 hour'`;
const FILE_VARIANTS = ['content', 'thumbnail'] as const;
export type FileVariant = (typeof FILE_VARIANTS)[number];

interface NewFile extends ConversionOptions {
  ownerUserId: string;
  filePath: string;
}

interface NewAttachment extends ConversionOptions {
  ownerAccountId: string;
  filePath: string;
  fileName?: string;
}

/** Makes a record refer to `fileId`, under the owner's lock. Returns false to discard the file instead. */
type AttachFile = (transaction: Transaction, fileId: string) => Promise<boolean>;

export interface FileStore {
  /** Resolves once the bytes and the rows are durable. On failure, no record changes. */
  storeFile: (file: NewFile, attachFile: AttachFile) => Promise<void>;
  /** The file is purged unless a message is sent with it within a day. */
  storeAttachment: (file: NewAttachment) => Promise<FileRow>;
  readFile: (fileId: string, variant: FileVariant) => Promise<ReadableStream<Uint8Array>>;
  /** Deletes released and abandoned files. A failure is logged, and the next call retries. */
  purgeFiles: () => Promise<void>;
}

function buildStorageKey(fileId: string, variant: FileVariant): string {
  return `${fileId}.${variant}`;
}

/** Marks files as unreferenced. Call `purgeFiles` after the transaction commits. */
export async function releaseFiles(transaction: Transaction, fileIds: string[]): Promise<void> {
  await transaction.update(files).set({ purgeAt: NOW }).where(inArray(files.id, fileIds));
}

async function retainFile(transaction: Transaction, fileId: string, ownerUserId: string): Promise<void> {
  await transaction.update(files).set({ purgeAt: null }).where(eq(files.id, fileId));
  const [usage] = await transaction
    .select({ totalBytes: sum(files.byteSize) })
    .from(files)
    .where(and(eq(files.ownerUserId, ownerUserId), isNull(files.purgeAt)));
  if (Number(usage?.totalBytes) > LIMITS.storageBytesPerSeafarer) throw new ApiError('storage_limit');
}

export function createFileStore(database: Database, storage: FileStorage, logger: Logger): FileStore {
  const limitConcurrency = pLimit(MAX_CONCURRENT_CONVERSIONS);

  async function writeUnattachedFile(id: string, source: NewFile | NewAttachment): Promise<void> {
    const file = await convertFile(source.filePath, source);
    const ownership =
      'ownerUserId' in source
        ? { ownerUserId: source.ownerUserId }
        : {
            ownerAccountId: source.ownerAccountId,
            fileName: buildFileName(source.fileName, file.contentType),
          };
    await database.insert(files).values({
      id,
      ...ownership,
      contentType: file.contentType,
      byteSize: file.content.byteLength,
      purgeAt: ATTACH_DEADLINE,
    });
    for (const variant of FILE_VARIANTS) await storage.writeFile(buildStorageKey(id, variant), file[variant]);
  }

  // The row decides, because a commit can succeed even though its acknowledgement is lost.
  async function releaseUnattachedFile(fileId: string): Promise<void> {
    await database
      .update(files)
      .set({ purgeAt: NOW })
      .where(and(eq(files.id, fileId), lte(files.purgeAt, ATTACH_DEADLINE)));
  }

  async function purgeFiles(): Promise<void> {
    try {
      const dueFiles = await database.select({ id: files.id }).from(files).where(lte(files.purgeAt, NOW));
      for (const { id } of dueFiles) {
        for (const variant of FILE_VARIANTS) await storage.deleteFile(buildStorageKey(id, variant));
        await database.delete(files).where(eq(files.id, id));
      }
    } catch (error) {
      logger.error({ err: error }, 'Purging files failed');
    }
  }

  /** Purges the file afterwards if `claimFile` fails or leaves its deadline as it was. */
  async function withUnattachedFile<Result>(
    source: NewFile | NewAttachment,
    claimFile: (fileId: string) => Promise<Result>,
  ): Promise<Result> {
    const fileId = randomUUID();
    try {
      await limitConcurrency(() => writeUnattachedFile(fileId, source));
      return await claimFile(fileId);
    } finally {
      await releaseUnattachedFile(fileId);
      await purgeFiles();
    }
  }

  return {
    storeFile: (file, attachFile) =>
      withUnattachedFile(file, (fileId) =>
        withUserLock(database, file.ownerUserId, async (transaction) => {
          if (await attachFile(transaction, fileId)) await retainFile(transaction, fileId, file.ownerUserId);
        }),
      ),
    storeAttachment: (file) =>
      withUnattachedFile(file, (fileId) =>
        database.transaction((transaction) => acceptAttachment(transaction, file.ownerAccountId, fileId)),
      ),
    readFile: (fileId, variant) => storage.readFile(buildStorageKey(fileId, variant)),
    purgeFiles,
  };
}
