import { bigint, index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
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

/** rate-limiter-flexible inserts by column position, so the order matters. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
