import { APPLICATION_STATUSES } from '@berthbook/domain/rules/application-steps';
import { JOB_STATUSES } from '@berthbook/domain/schemas/job';
import { z } from 'zod';

/** An invalid parameter in an edited or truncated URL is ignored. */
function toSearchParameter<Schema extends z.ZodType>(schema: Schema): z.ZodCatch<z.ZodOptional<Schema>> {
  return schema.optional().catch(undefined);
}

const idParameter = toSearchParameter(z.uuid());
// The router parses a parameter such as `search=123` as a number.
const textParameter = toSearchParameter(z.coerce.string<string>());

export const sortSearchSchema = z.object({
  sort: textParameter,
  order: toSearchParameter(z.enum(['asc', 'desc'])),
});

export const loginSearchSchema = z.object({ redirect: toSearchParameter(z.string().regex(/^\/[a-z]/)) });

export const invitationSearchSchema = z.object({ token: textParameter });

export const memberSearchSchema = sortSearchSchema.extend({
  sort: toSearchParameter(z.enum(['name', 'rank', 'nationality', 'joinedAt'])),
  search: textParameter,
  userId: idParameter,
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
