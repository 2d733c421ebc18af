import { z } from 'zod';
import { APPLICATION_STATUSES } from '../rules/application-steps';
import { idField } from './fields';
import { fitCheckSchema } from './fit';
import { bulkIdsField, pageQuerySchema } from './http';
import { JOB_STATUSES, jobTermsSchema } from './job';
import { companyMembershipSchema } from './membership';
import { messageDraftSchema } from './message';

const applicationRecordSchema = z.object({
  id: z.uuid(),
  jobId: z.uuid(),
  jobTitle: z.string(),
  status: z.enum(APPLICATION_STATUSES),
  profileSnapshotAt: z.iso.datetime(),
});

/** An application as its seafarer sees it. */
export const applicationSchema = applicationRecordSchema.extend({
  userId: z.uuid(),
  accountName: z.string(),
  jobStatus: z.enum(JOB_STATUSES),
  jobTerms: jobTermsSchema,
});
export type Application = z.output<typeof applicationSchema>;

export const companyApplicationSchema = applicationRecordSchema.extend({
  membership: companyMembershipSchema,
  /** Null unless the membership is active. */
  applicant: z
    .object({
      userId: z.uuid(),
      fullName: z.string(),
      rank: z.string().nullable(),
      nationality: z.string().nullable(),
      hasChangedSinceApplying: z.boolean(),
      fit: z.array(fitCheckSchema),
    })
    .nullable(),
});
export type CompanyApplication = z.output<typeof companyApplicationSchema>;

export const applicationQuerySchema = pageQuerySchema.extend({
  jobId: idField.optional(),
  status: z.enum(APPLICATION_STATUSES).optional(),
});
export type ApplicationQuery = z.output<typeof applicationQuerySchema>;

export const applicationDecisionSchema = z.object({
  ids: bulkIdsField,
  step: z.enum(['view', 'shortlist', 'offer', 'retract', 'reject']),
});
export type ApplicationDecision = z.output<typeof applicationDecisionSchema>;

export const noteCreateSchema = messageDraftSchema.pick({ id: true, body: true });
export type NoteCreate = z.output<typeof noteCreateSchema>;

export const noteSchema = z.object({
  id: z.uuid(),
  authorName: z.string(),
  body: z.string(),
  createdAt: z.iso.datetime(),
});
export type Note = z.output<typeof noteSchema>;
