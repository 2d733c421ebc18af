import { z } from 'zod';
import { LIMITS } from '../limits';
import { APPLICATION_STATUSES } from '../rules/application-steps';
import { assignmentSchema } from './assignment';
import { documentSchema } from './document';
import { dateField, idField, lineField, timestampField } from './fields';
import { fitCheckSchema, monthsFilterField } from './fit';
import { pageQuerySchema } from './http';
import { profileSchema } from './profile';

export const crewQuerySchema = pageQuerySchema.extend({
  search: lineField.optional(),
  rank: lineField.optional(),
  presence: z.enum(['onBoard', 'ashore']).optional(),
  vesselName: lineField.optional(),
  availableBy: dateField.optional(),
  nationality: lineField.optional(),
  documentType: lineField.optional(),
  /** Today, when only `documentType` is given. */
  documentValidUntil: dateField.optional(),
  /** In the member's own rank. */
  monthsInRank: monthsFilterField,
  vesselType: lineField.optional(),
  /** Any served day, when only `vesselType` is given. */
  monthsOnVesselType: monthsFilterField,
  sort: z.enum(['name', 'rank', 'nationality', 'joinedAt']).optional(),
  order: z.enum(['asc', 'desc']).optional(),
});
export type CrewQuery = z.output<typeof crewQuerySchema>;

export const crewMemberSchema = z.object({
  userId: z.uuid(),
  membershipId: z.uuid(),
  fullName: z.string(),
  email: z.string(),
  photoUrl: z.string().nullable(),
  rank: z.string().nullable(),
  nationality: z.string().nullable(),
  availableFrom: z.iso.date().nullable(),
  currentShip: z
    .object({
      vesselName: z.string(),
      daysOnBoard: z.int(),
      signOffDate: z.iso.date().nullable(),
      isNearLimit: z.boolean(),
    })
    .nullable(),
  joinedAt: z.iso.datetime(),
});
export type CrewMember = z.output<typeof crewMemberSchema>;

export const candidateSchema = crewMemberSchema.extend({
  ready: z.boolean(),
  gaps: z.array(fitCheckSchema),
  applicationStatus: z.enum(APPLICATION_STATUSES).nullable(),
});
export type Candidate = z.output<typeof candidateSchema>;

export const dueOffQuerySchema = pageQuerySchema.extend({ vesselName: lineField.optional() });
export type DueOffQuery = z.output<typeof dueOffQuerySchema>;

export const expiringQuerySchema = dueOffQuerySchema.extend({
  days: z.enum(['30', '60', '90']).default('90'),
});
export type ExpiringQuery = z.output<typeof expiringQuerySchema>;

export const expiringDocumentSchema = z.object({
  ...documentSchema.pick({ id: true, userId: true, title: true }).shape,
  ...crewMemberSchema.pick({ fullName: true, rank: true, currentShip: true }).shape,
  expiryDate: z.iso.date(),
});
export type ExpiringDocument = z.output<typeof expiringDocumentSchema>;

/** The version that the staff member looked at. A mark for any other is refused as `stale_update`. */
export const documentVersionSchema = z.object({
  updatedAt: timestampField,
  pageIds: z.array(idField).max(LIMITS.pagesPerDocument),
});
export type DocumentVersion = z.output<typeof documentVersionSchema>;

const dayTotalsSchema = z.array(z.object({ label: z.string(), days: z.int() }));

export const seafarerRecordSchema = z.object({
  membershipId: z.uuid(),
  email: z.string(),
  profile: profileSchema,
  documents: z.array(documentSchema),
  /** This company's marks on documents that have not changed since. */
  documentChecks: z.array(
    z.object({ documentId: z.uuid(), checkerName: z.string(), checkedAt: z.iso.datetime() }),
  ),
  assignments: z.array(assignmentSchema),
  seaTime: z.object({
    totalDays: z.int(),
    servedDays: z.int(),
    byRank: dayTotalsSchema,
    byVesselType: dayTotalsSchema,
    byYear: dayTotalsSchema,
  }),
});
export type SeafarerRecord = z.output<typeof seafarerRecordSchema>;
