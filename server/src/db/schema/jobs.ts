import { APPLICATION_STATUSES } from '@berthbook/domain/rules/application-steps';
import type { Requirements } from '@berthbook/domain/schemas/fit';
import { JOB_STATUSES } from '@berthbook/domain/schemas/job';
import {
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { accounts, memberships } from './accounts';
import { isoTimestamp, NOW } from './columns';
import { users } from './users';

export const jobs = pgTable(
  'jobs',
  {
    id: uuid().primaryKey(),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id),
    /** Identifies a replay of the create request, even after the job was edited. */
    creationHash: text().notNull(),
    title: text().notNull(),
    rank: text().notNull(),
    rankKey: text().notNull(),
    vesselType: text().notNull(),
    vesselTypeKey: text().notNull(),
    joiningDate: date(),
    durationMonths: integer(),
    description: text().notNull(),
    vesselName: text(),
    flag: text(),
    joiningPort: text(),
    monthlyPay: integer(),
    payCurrency: text().notNull(),
    isCommunity: boolean().notNull(),
    requirements: jsonb()
      .$type<Requirements>()
      .notNull()
      .default({ documents: [], monthsInRank: null, monthsOnVesselType: null }),
    status: text({ enum: JOB_STATUSES }).notNull().default('open'),
    postedAt: isoTimestamp().notNull().default(NOW),
    updatedAt: isoTimestamp().notNull().default(NOW),
  },
  (table) => [
    index().on(table.accountId, table.postedAt, table.id),
    index().on(table.status, table.postedAt, table.id),
  ],
);

export const applications = pgTable(
  'applications',
  {
    id: uuid().primaryKey().defaultRandom(),
    jobId: uuid()
      .notNull()
      .references(() => jobs.id),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** The seafarer's membership in the job's company. */
    membershipId: uuid()
      .notNull()
      .references(() => memberships.id, { onDelete: 'cascade' }),
    status: text({ enum: APPLICATION_STATUSES }).notNull().default('submitted'),
    profileSnapshotAt: isoTimestamp().notNull().default(NOW),
    /** The value of `buildRecordFingerprint` at `profileSnapshotAt`. */
    recordFingerprint: text().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.userId, table.jobId),
    index().on(table.jobId, table.status),
    index().on(table.membershipId),
  ],
);
export type ApplicationRow = typeof applications.$inferSelect;

export const applicationNotes = pgTable(
  'application_notes',
  {
    id: uuid().notNull(),
    applicationId: uuid()
      .notNull()
      .references(() => applications.id, { onDelete: 'cascade' }),
    /** A copy, which outlives the staff member's user. */
    authorName: text().notNull(),
    body: text().notNull(),
    createdAt: isoTimestamp().notNull().default(NOW),
  },
  (table) => [primaryKey({ columns: [table.applicationId, table.id] })],
);
