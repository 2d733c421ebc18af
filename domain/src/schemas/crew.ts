import { z } from 'zod';
import { assignmentSchema } from './assignment';
import { documentSchema } from './document';
import { lineField } from './fields';
import { pageQuerySchema } from './http';
import { profileSchema } from './profile';

export const crewQuerySchema = pageQuerySchema.extend({
  search: lineField.optional(),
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
  joinedAt: z.iso.datetime(),
});
export type CrewMember = z.output<typeof crewMemberSchema>;

const dayTotalsSchema = z.array(z.object({ label: z.string(), days: z.int() }));

export const seafarerRecordSchema = z.object({
  membershipId: z.uuid(),
  email: z.string(),
  profile: profileSchema,
  documents: z.array(documentSchema),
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
