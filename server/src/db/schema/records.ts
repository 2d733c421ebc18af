import { DOCUMENT_CATEGORIES } from '@berthbook/domain/catalogues/document-types';
import type { Profile } from '@berthbook/domain/schemas/profile';
import { isNull, relations } from 'drizzle-orm';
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
import { isoTimestamp, NOW } from './columns';
import { files } from './files';
import { users } from './users';

export const profiles = pgTable(
  'profiles',
  {
    userId: uuid()
      .primaryKey()
      .references(() => users.id, { onDelete: 'cascade' }),
    fullName: text().notNull(),
    photoFileId: uuid().references(() => files.id),
    dob: date(),
    nationality: text(),
    rank: text(),
    phone: text(),
    homePort: text(),
    nearestAirport: text(),
    availableFrom: date(),
    languages: text().array().notNull().default([]),
    summary: text(),
    nextOfKin: jsonb().$type<Profile['nextOfKin']>(),
    // Derived by `buildProfileKeys`, for sorting and searching.
    nameKey: text().notNull().default(''),
    rankKey: text().notNull().default(''),
    nationalityKey: text().notNull().default(''),
    searchText: text().notNull().default(''),
    updatedAt: isoTimestamp().notNull().default(NOW),
  },
  (table) => [
    uniqueIndex().on(table.photoFileId),
    index().on(table.nameKey),
    index().on(table.rankKey),
    index().on(table.nationalityKey),
  ],
);

const ownedRecordColumns = {
  id: uuid().primaryKey(),
  userId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
  /** Identifies a replay of the create request, even after the record was edited. */
  creationHash: text().notNull(),
  updatedAt: isoTimestamp().notNull().default(NOW),
};

export const documents = pgTable(
  'documents',
  {
    ...ownedRecordColumns,
    category: text({ enum: DOCUMENT_CATEGORIES }).notNull(),
    type: text().notNull(),
    title: text().notNull(),
    number: text().notNull(),
    issuer: text(),
    issueDate: date(),
    expiryDate: date(),
    alertLeadDays: integer().notNull(),
    // No foreign key: a renewal that was made offline can arrive before the document that it replaces.
    replacesId: uuid(),
    isArchived: boolean().notNull().default(false),
  },
  (table) => [index().on(table.userId)],
);

export const documentPages = pgTable(
  'document_pages',
  {
    documentId: uuid()
      .notNull()
      .references(() => documents.id, { onDelete: 'cascade' }),
    id: uuid().notNull(),
    fileId: uuid()
      .notNull()
      .references(() => files.id),
    position: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.documentId, table.id] }), uniqueIndex().on(table.fileId)],
);

/** The reminder dates that have been mailed. */
export const sentReminders = pgTable(
  'sent_reminders',
  {
    documentId: uuid()
      .notNull()
      .references(() => documents.id, { onDelete: 'cascade' }),
    reminderDate: date().notNull(),
  },
  (table) => [primaryKey({ columns: [table.documentId, table.reminderDate] })],
);

export const documentRelations = relations(documents, ({ many }) => ({ pages: many(documentPages) }));

export const documentPageRelations = relations(documentPages, ({ one }) => ({
  document: one(documents, { fields: [documentPages.documentId], references: [documents.id] }),
  file: one(files, { fields: [documentPages.fileId], references: [files.id] }),
}));

export const ONE_OPEN_ASSIGNMENT_INDEX = 'assignments_one_open_per_user';

export const assignments = pgTable(
  'assignments',
  {
    ...ownedRecordColumns,
    vesselName: text().notNull(),
    imo: text(),
    vesselType: text().notNull(),
    rank: text().notNull(),
    company: text().notNull(),
    signOn: date().notNull(),
    signOff: date(),
    plannedSignOff: date(),
    description: text().notNull(),
    flag: text(),
    grossTonnage: integer(),
    deadweight: integer(),
    engineType: text(),
    enginePowerKw: integer(),
  },
  (table) => [
    index().on(table.userId, table.signOn),
    index().on(table.signOff),
    uniqueIndex(ONE_OPEN_ASSIGNMENT_INDEX).on(table.userId).where(isNull(table.signOff)),
  ],
);

/** Client-made ids that were deleted. A delayed replay must not recreate them. */
export const tombstones = pgTable(
  'tombstones',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    id: uuid().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);
