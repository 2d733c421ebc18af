import { MEMBERSHIP_STATUSES } from '@berthbook/domain/rules/membership-steps';
import { sql } from 'drizzle-orm';
import { boolean, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { isoTimestamp, NOW } from './columns';
import { users } from './users';

/** The row is inserted by a migration. */
export const DEFAULT_ACCOUNT_ID = '00000000-0000-4000-8000-000000000001';

export const accounts = pgTable(
  'accounts',
  {
    id: uuid().primaryKey().defaultRandom(),
    name: text().notNull(),
    isDefault: boolean().notNull().default(false),
  },
  (table) => [
    uniqueIndex('accounts_one_default')
      .on(table.isDefault)
      .where(sql`${table.isDefault}`),
  ],
);

export const memberships = pgTable(
  'memberships',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id),
    status: text({ enum: MEMBERSHIP_STATUSES }).notNull(),
    joinedAt: isoTimestamp().notNull().default(NOW),
  },
  (table) => [uniqueIndex().on(table.userId, table.accountId)],
);
