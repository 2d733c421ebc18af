import { randomUUID } from 'node:crypto';
import { LIMITS } from '@berthbook/domain/limits';
import { and, eq, isNull, lte, or, sql, type SQL } from 'drizzle-orm';
import type { Logger } from 'pino';
import type { FileStorage } from '../../adapters/storage/file-storage';
import { preparePerConnection, type Database, type QueryExecutor, type Transaction } from '../../db/database';
import { documents, uploadParts, uploads } from '../../db/schema';
import { NOW } from '../../db/schema/columns';
import { ApiError } from '../api-error';
import { requireRecord } from '../records/owned-records';
import { withUserLock } from '../records/user-lock';

/** Renewed by each part. A ship can be without a link for an ocean crossing. */
const UPLOAD_EXPIRY = sql`now() + interval '14 days'`;
const PART_WRITE_DEADLINE = sql`now() + interval '1 hour'`;
const IDENTITY_FIELDS = ['documentId', 'sha256', 'byteSize'] as const;

export type UploadRow = typeof uploads.$inferSelect;
type UploadKey = Pick<UploadRow, 'userId' | 'pageId'>;
type NewUpload = UploadKey & Pick<UploadRow, (typeof IDENTITY_FIELDS)[number]>;

export interface UploadStore {
  /** A replay keeps the received bytes. Another file under the same key starts over. */
  createUpload: (upload: NewUpload) => Promise<void>;
  findUpload: (key: UploadKey) => Promise<UploadRow | undefined>;
  /** Rejects with `upload_offset_conflict` unless `startOffset` equals `receivedBytes` at commit. */
  appendPart: (uploadId: string, startOffset: number, bytes: Uint8Array) => Promise<void>;
  readBytes: (uploadId: string) => AsyncIterable<Uint8Array>;
  deleteUpload: (key: UploadKey) => Promise<void>;
  /** Deletes expired uploads and orphaned parts. A failure is logged, and the next call retries. */
  purgeUploads: () => Promise<void>;
}

function buildStorageKey(partId: string): string {
  return `${partId}.part`;
}

function matchUpload({ userId, pageId }: UploadKey): SQL | undefined {
  return and(eq(uploads.userId, userId), eq(uploads.pageId, pageId));
}

function findUpload(executor: QueryExecutor, key: UploadKey): Promise<UploadRow | undefined> {
  return executor.query.uploads.findFirst({ where: matchUpload(key) });
}

async function insertUpload(transaction: Transaction, upload: NewUpload): Promise<void> {
  const { userId, documentId } = upload;
  await requireRecord(transaction, documents, { userId, id: documentId });
  const existing = await findUpload(transaction, upload);
  if (IDENTITY_FIELDS.every((field) => existing?.[field] === upload[field])) return;

  await transaction.delete(uploads).where(matchUpload(upload));
  const uploadCount = await transaction.$count(uploads, eq(uploads.userId, userId));
  if (uploadCount >= LIMITS.unfinishedUploadsPerSeafarer) throw new ApiError('upload_limit');
  await transaction.insert(uploads).values({ ...upload, expiresAt: UPLOAD_EXPIRY });
}

const getPartQueries = preparePerConnection((connection) => ({
  // A compare-and-set, so a stalled request on another process holds no lock.
  advanceUpload: connection
    .update(uploads)
    .set({ receivedBytes: sql`${sql.placeholder('endOffset')}`, expiresAt: UPLOAD_EXPIRY })
    .where(
      and(
        eq(uploads.id, sql.placeholder('uploadId')),
        eq(uploads.receivedBytes, sql.placeholder('startOffset')),
      ),
    )
    .prepare('advance_upload'),
  attachPart: connection
    .update(uploadParts)
    .set({ uploadId: sql`${sql.placeholder('uploadId')}`, writeDeadline: null })
    .where(eq(uploadParts.id, sql.placeholder('partId')))
    .prepare('attach_upload_part'),
}));

export function createUploadStore(database: Database, storage: FileStorage, logger: Logger): UploadStore {
  const insertPart = database
    .insert(uploadParts)
    .values({
      id: sql.placeholder('partId'),
      startOffset: sql.placeholder('startOffset'),
      writeDeadline: PART_WRITE_DEADLINE,
    })
    .prepare('insert_upload_part');

  async function purgeUploads(): Promise<void> {
    try {
      await database.delete(uploads).where(lte(uploads.expiresAt, NOW));
      const isWriteOver = or(isNull(uploadParts.writeDeadline), lte(uploadParts.writeDeadline, NOW));
      const orphanedParts = await database
        .select({ id: uploadParts.id })
        .from(uploadParts)
        .where(and(isNull(uploadParts.uploadId), isWriteOver));
      for (const { id } of orphanedParts) {
        await storage.deleteFile(buildStorageKey(id));
        await database.delete(uploadParts).where(eq(uploadParts.id, id));
      }
    } catch (error) {
      logger.error({ err: error }, 'Purging uploads failed');
    }
  }

  return {
    createUpload: (upload) =>
      withUserLock(database, upload.userId, (transaction) => insertUpload(transaction, upload)),
    findUpload: (key) => findUpload(database, key),
    purgeUploads,

    async appendPart(uploadId, startOffset, bytes) {
      const partId = randomUUID();
      const part = { partId, uploadId, startOffset, endOffset: startOffset + bytes.byteLength };
      await insertPart.execute(part);
      await storage.writeFile(buildStorageKey(partId), bytes);
      await database.transaction(async (transaction) => {
        const { advanceUpload, attachPart } = getPartQueries(transaction);
        const { rowCount } = await advanceUpload.execute(part);
        if (rowCount === 0) throw new ApiError('upload_offset_conflict');
        await attachPart.execute(part);
      });
    },

    async *readBytes(uploadId) {
      const parts = await database
        .select({ id: uploadParts.id })
        .from(uploadParts)
        .where(eq(uploadParts.uploadId, uploadId))
        .orderBy(uploadParts.startOffset);
      for (const { id } of parts) yield* await storage.readFile(buildStorageKey(id));
    },

    async deleteUpload(key) {
      const { rowCount } = await database.delete(uploads).where(matchUpload(key));
      if (rowCount !== 0) await purgeUploads();
    },
  };
}
