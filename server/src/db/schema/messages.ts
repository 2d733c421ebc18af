import type { Message } from '@berthbook/domain/schemas/message';
import { isNotNull, isNull, sql } from 'drizzle-orm';
import {
  bigserial,
  boolean,
  customType,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { accounts } from './accounts';
import { isoTimestamp, NOW } from './columns';
import { files } from './files';
import { jobs } from './jobs';
import { users } from './users';

/** A thread and its messages are written only under the seafarer's user lock. */
export const threads = pgTable(
  'threads',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id),
    lastSequence: integer().notNull().default(0),
    lastMessageAt: isoTimestamp().notNull().default(NOW),
    /** The last message that a person wrote, or else the first. Automatic notices must not bury conversations. */
    inboxSequence: integer().notNull().default(1),
    inboxMessageAt: isoTimestamp().notNull().default(NOW),
    seafarerUnreadCount: integer().notNull().default(0),
    companyUnreadCount: integer().notNull().default(0),
  },
  (table) => [
    uniqueIndex().on(table.userId, table.accountId),
    index().on(table.accountId, table.inboxMessageAt, table.id),
    index('threads_company_unread')
      .on(table.accountId, table.inboxMessageAt, table.id)
      .where(sql`${table.companyUnreadCount} > 0`),
  ],
);
export type ThreadRow = typeof threads.$inferSelect;
export const IS_UNREAD_BY_COMPANY = sql`${threads.companyUnreadCount} > 0`;

export const messages = pgTable(
  'messages',
  {
    id: uuid().primaryKey(),
    threadId: uuid()
      .notNull()
      .references(() => threads.id, { onDelete: 'cascade' }),
    sequence: integer().notNull(),
    senderRole: text().$type<Message['senderRole']>().notNull(),
    /** A copy, which outlives the staff member's user. */
    senderName: text(),
    category: text().$type<Message['category']>().notNull(),
    body: text().notNull(),
    notice: jsonb().$type<Message['notice']>(),
    attachmentId: uuid().references(() => files.id),
    jobId: uuid().references(() => jobs.id),
    // `now()` is the start of the transaction, which can precede that of the previous message.
    sentAt: isoTimestamp()
      .notNull()
      .default(sql`clock_timestamp()`),
    readAt: isoTimestamp(),
    acknowledgedAt: isoTimestamp(),
    awaitsAcknowledgement: boolean().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.threadId, table.sequence),
    index('messages_unread').on(table.threadId).where(isNull(table.readAt)),
    index('messages_unacknowledged')
      .on(table.threadId)
      .where(sql`${table.awaitsAcknowledgement}`),
    index().on(table.attachmentId).where(isNotNull(table.attachmentId)),
  ],
);
export type MessageRow = typeof messages.$inferSelect;

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** Socket.IO's PostgreSQL adapter passes events that are too large for NOTIFY through this table. */
export const socketPayloads = pgTable('socket_payloads', {
  id: bigserial({ mode: 'number' }).primaryKey(),
  createdAt: isoTimestamp().notNull().default(NOW),
  payload: bytea().notNull(),
});
