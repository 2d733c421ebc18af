import { index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { isoTimestamp } from './columns';
import { documents } from './records';
import { users } from './users';

/** Resumable uploads that have not become pages yet. */
export const uploads = pgTable(
  'uploads',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    documentId: uuid()
      .notNull()
      .references(() => documents.id, { onDelete: 'cascade' }),
    pageId: uuid().notNull(),
    sha256: text().notNull(),
    byteSize: integer().notNull(),
    receivedBytes: integer().notNull().default(0),
    expiresAt: isoTimestamp().notNull(),
  },
  (table) => [uniqueIndex().on(table.userId, table.pageId), index().on(table.documentId)],
);

/** As in `files`, a row outlives its stored bytes at both ends. */
export const uploadParts = pgTable(
  'upload_parts',
  {
    id: uuid().primaryKey(),
    /** Null while the bytes are being written, and after the upload is deleted. */
    uploadId: uuid().references(() => uploads.id, { onDelete: 'set null' }),
    startOffset: integer().notNull(),
    /** Protects a part from the purge while its bytes are being written. Null afterwards. */
    writeDeadline: isoTimestamp(),
  },
  (table) => [uniqueIndex().on(table.uploadId, table.startOffset)],
);
