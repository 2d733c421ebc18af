import {
  bigint,
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { isoTimestamp, NOW } from './columns';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    kind: text({ enum: ['seafarer', 'staff'] }).notNull(),
    email: text().notNull(),
    passwordHash: text().notNull(),
    createdAt: isoTimestamp().notNull().default(NOW),
    deletionRequestedAt: isoTimestamp(),
    emailConfirmedAt: isoTimestamp(),
    notificationsEnabled: boolean().notNull().default(true),
  },
  (table) => [unique().on(table.kind, table.email)],
);
export type UserKind = typeof users.$inferSelect.kind;

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    lastUsedAt: isoTimestamp().notNull().default(NOW),
  },
  (table) => [index().on(table.userId)],
);

/** The latest code mailed to the user's current address, for each purpose. */
export const emailCodes = pgTable(
  'email_codes',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    purpose: text({ enum: ['reset', 'confirmation'] }).notNull(),
    codeHash: text().notNull(),
    attemptCount: integer().notNull(),
    expiresAt: isoTimestamp().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.purpose] })],
);
export type CodePurpose = typeof emailCodes.$inferSelect.purpose;

export const exportLinks = pgTable('export_links', {
  sessionId: uuid()
    .primaryKey()
    .references(() => sessions.id, { onDelete: 'cascade' }),
  tokenHash: text().notNull().unique('export_links_token_hash_unique'),
  expiresAt: isoTimestamp().notNull(),
});

/** rate-limiter-flexible inserts by column position, so the order matters. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
