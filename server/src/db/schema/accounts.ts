import { MEMBERSHIP_STATUSES } from '@berthbook/domain/rules/membership-steps';
import type { Company } from '@berthbook/domain/schemas/company';
import type { CompanyMembership, Membership } from '@berthbook/domain/schemas/membership';
import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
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
    status: text().$type<Company['status']>().notNull().default('pending'),
    /** Empty for the default account. */
    joinCode: text().notNull().default('').unique('accounts_join_code_unique'),
    createdAt: isoTimestamp().notNull().default(NOW),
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
    /** `application` lapses with the last open application. An accepted offer or invitation sets `code`. */
    origin: text().$type<CompanyMembership['origin']>().notNull().default('code'),
    endedBy: text().$type<Membership['endedBy']>(),
    /** The name and address sent with the request. Empty in the default account. */
    fullName: text().notNull().default(''),
    email: text(),
    recordOpenedAt: isoTimestamp(),
    scansOpenedAt: isoTimestamp(),
    /** The time of the request, then that of the activation. */
    joinedAt: isoTimestamp().notNull().default(NOW),
  },
  (table) => [
    uniqueIndex().on(table.userId, table.accountId),
    index().on(table.accountId, table.status, table.joinedAt, table.id),
  ],
);
export type MembershipRow = typeof memberships.$inferSelect;
