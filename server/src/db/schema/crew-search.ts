import { date, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { documents } from './records';
import { users } from './users';

// These tables hold results of domain rules. `core/records/search-rows.ts` rewrites them with each record write.

const spanColumns = {
  userId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
  startDate: date().notNull(),
  /** Inclusive. `UNBOUNDED_END_DATE` while the assignment has no sign-off. */
  endDate: date().notNull(),
};

/** The spans of one user never overlap, so their days can be summed. */
export const serviceSpans = pgTable(
  'service_spans',
  { ...spanColumns, rankKey: text().notNull(), vesselTypeKeys: text().array().notNull() },
  (table) => [
    primaryKey({ columns: [table.userId, table.startDate] }),
    // Holds every column, so that a sum reads only the index.
    index('service_spans_covering_index').on(
      table.userId,
      table.rankKey,
      table.vesselTypeKeys,
      table.startDate,
      table.endDate,
    ),
  ],
);

/** The current ship on the days of each service span that had not ended when it was written. */
export const shipStays = pgTable(
  'ship_stays',
  {
    ...spanColumns,
    assignmentId: uuid().notNull(),
    vesselName: text().notNull(),
    vesselKey: text().notNull(),
    /** Precedes `startDate` after a promotion on board. */
    signOnDate: date().notNull(),
    signOffDate: date(),
    /** Sorts by `signOffDate`, with null last. */
    signOffKey: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.startDate] }), index().on(table.signOffKey)],
);

/** The documents that are neither archived nor renewed. */
export const currentDocuments = pgTable(
  'current_documents',
  {
    id: uuid()
      .primaryKey()
      .references(() => documents.id, { onDelete: 'cascade' }),
    userId: uuid().notNull(),
    type: text().notNull(),
    typeKey: text().notNull(),
    expiryDate: date(),
  },
  (table) => [
    index().on(table.userId),
    index().on(table.typeKey, table.userId, table.expiryDate),
    index().on(table.expiryDate, table.id),
  ],
);
