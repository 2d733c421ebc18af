import type { StoredFile } from '@berthbook/domain/schemas/document';
import { isNotNull, sql } from 'drizzle-orm';
import { check, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { accounts } from './accounts';
import { isoTimestamp } from './columns';
import { users } from './users';

/** A row is inserted before its bytes are stored and deleted after them, so a crash orphans no bytes. */
export const files = pgTable(
  'files',
  {
    id: uuid().primaryKey(),
    ownerUserId: uuid().references(() => users.id),
    /** Set for a message's attachment, as is `fileName`. */
    ownerAccountId: uuid().references(() => accounts.id),
    fileName: text(),
    contentType: text().$type<StoredFile['contentType']>().notNull(),
    byteSize: integer().notNull(),
    /** Null while a record refers to the file. Otherwise the file is not served, and is purged at this time. */
    purgeAt: isoTimestamp(),
  },
  (table) => [
    // An erased user's files have no owner while they await the purge.
    check(
      'files_one_owner',
      sql`case num_nonnulls(${table.ownerUserId}, ${table.ownerAccountId}) when 1 then true when 0 then ${table.purgeAt} is not null else false end`,
    ),
    index().on(table.ownerUserId),
    index().on(table.ownerAccountId).where(isNotNull(table.ownerAccountId)),
    index().on(table.purgeAt).where(isNotNull(table.purgeAt)),
  ],
);
export type FileRow = typeof files.$inferSelect;
