import { APPLICATION_STATUSES } from '@berthbook/domain/rules/application-steps';
import { crewQuerySchema } from '@berthbook/domain/schemas/crew';
import { dateField } from '@berthbook/domain/schemas/fields';
import { monthsFilterField } from '@berthbook/domain/schemas/fit';
import { JOB_STATUSES } from '@berthbook/domain/schemas/job';
import { z } from 'zod';

/** An invalid parameter in an edited or truncated URL is ignored. */
function toSearchParameter<Schema extends z.ZodType>(schema: Schema): z.ZodCatch<z.ZodOptional<Schema>> {
  return schema.optional().catch(undefined);
}

const idParameter = toSearchParameter(z.uuid());
// The router parses a parameter such as `search=123` as a number.
const textParameter = toSearchParameter(z.coerce.string<string>());
const dateParameter = toSearchParameter(dateField);
const monthsParameter = toSearchParameter(monthsFilterField);

export const sortSearchSchema = z.object({
  sort: textParameter,
  order: toSearchParameter(z.enum(['asc', 'desc'])),
});

export const loginSearchSchema = z.object({ redirect: toSearchParameter(z.string().regex(/^\/[a-z]/)) });

export const invitationSearchSchema = z.object({ token: textParameter });

export const memberSearchSchema = sortSearchSchema.extend({
  sort: toSearchParameter(z.enum(['name', 'rank', 'nationality', 'joinedAt'])),
  search: textParameter,
  rank: textParameter,
  presence: toSearchParameter(crewQuerySchema.shape.presence),
  vesselName: textParameter,
  availableBy: dateParameter,
  nationality: textParameter,
  documentType: textParameter,
  documentValidUntil: dateParameter,
  monthsInRank: monthsParameter,
  vesselType: textParameter,
  monthsOnVesselType: monthsParameter,
  userId: idParameter,
});

export const candidateSearchSchema = z.object({ userId: idParameter });

export const dueOffSearchSchema = z.object({ vesselName: textParameter, userId: idParameter });

export const expiringSearchSchema = dueOffSearchSchema.extend({
  days: toSearchParameter(z.literal([30, 60, 90])),
});

export const jobSearchSchema = sortSearchSchema.extend({
  status: toSearchParameter(z.enum(JOB_STATUSES)),
  jobId: idParameter,
});

export const newJobSearchSchema = z.object({ sourceId: idParameter });

export const applicationSearchSchema = sortSearchSchema.extend({
  jobId: idParameter,
  status: toSearchParameter(z.enum(APPLICATION_STATUSES)),
  applicationId: idParameter,
});

export const inboxSearchSchema = z.object({
  filter: toSearchParameter(z.enum(['unread', 'unacknowledged'])),
  threadId: idParameter,
});
