import { pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { accounts } from './accounts';
import { isoTimestamp, NOW } from './columns';
import { documents } from './records';

/** The `clear_document_checks` triggers delete a document's rows when it or one of its pages changes. */
export const documentChecks = pgTable(
  'document_checks',
  {
    documentId: uuid()
      .notNull()
      .references(() => documents.id, { onDelete: 'cascade' }),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id),
    /** A copy, which outlives the staff member's user. */
    checkerName: text().notNull(),
    checkedAt: isoTimestamp().notNull().default(NOW),
  },
  (table) => [primaryKey({ columns: [table.documentId, table.accountId] })],
);
