import { date, index, integer, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { accounts } from './accounts';
import { isoTimestamp } from './columns';

export const crewInvitations = pgTable(
  'crew_invitations',
  {
    id: uuid().primaryKey().defaultRandom(),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id),
    email: text().notNull(),
    tokenHash: text().notNull().unique('crew_invitations_token_hash_unique'),
    expiresAt: isoTimestamp().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.email, table.accountId),
    index().on(table.accountId, table.expiresAt, table.id),
  ],
);

/** Separate from `crew_invitations`, so that revoking an invitation does not restore the daily quota. */
export const crewInvitationCounts = pgTable(
  'crew_invitation_counts',
  {
    accountId: uuid()
      .notNull()
      .references(() => accounts.id),
    /** In UTC. */
    sentDate: date().notNull(),
    sentCount: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.accountId, table.sentDate] })],
);
