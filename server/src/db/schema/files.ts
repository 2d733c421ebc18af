import type { StoredFile } from '@berthbook/domain/schemas/document';
import { isNotNull } from 'drizzle-orm';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { isoTimestamp } from './columns';
import { users } from './users';

/** A row is inserted before its bytes are stored and deleted after them, so a crash orphans no bytes. */
export const files = pgTable(
  'files',
  {
    id: uuid().primaryKey(),
    ownerUserId: uuid()
      .notNull()
      .references(() => users.id),
    contentType: text().$type<StoredFile['contentType']>().notNull(),
    byteSize: integer().notNull(),
    /** Null while a record refers to the file. Otherwise the file is not served, and is purged at this time. */
    purgeAt: isoTimestamp(),
  },
  (table) => [index().on(table.ownerUserId), index().on(table.purgeAt).where(isNotNull(table.purgeAt))],
);
