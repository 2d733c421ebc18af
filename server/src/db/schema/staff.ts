import { STAFF_ROLES } from '@berthbook/domain/schemas/company';
import { date, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { accounts } from './accounts';
import { isoTimestamp } from './columns';
import { users } from './users';

export const staff = pgTable(
  'staff',
  {
    userId: uuid()
      .primaryKey()
      .references(() => users.id, { onDelete: 'cascade' }),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id),
    fullName: text().notNull(),
    role: text({ enum: STAFF_ROLES }).notNull(),
    lastDigestDate: date(),
  },
  (table) => [index().on(table.accountId)],
);

export const staffInvitations = pgTable(
  'staff_invitations',
  {
    id: uuid().primaryKey().defaultRandom(),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id),
    /** The cascade keeps a removed admin from returning through an invitation of their own. */
    inviterUserId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    email: text().notNull(),
    role: text({ enum: STAFF_ROLES }).notNull(),
    tokenHash: text().notNull().unique('staff_invitations_token_hash_unique'),
    expiresAt: isoTimestamp().notNull(),
  },
  (table) => [uniqueIndex().on(table.accountId, table.email)],
);
