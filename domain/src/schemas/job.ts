import { z } from 'zod';
import { ERROR_MESSAGES } from '../errors';
import { LIMITS } from '../limits';
import { APPLICATION_STATUSES } from '../rules/application-steps';
import {
  allowBlank,
  allowNullAsEmpty,
  createIntegerField,
  createTextField,
  idField,
  lineField,
  optionalDateField,
  optionalLineField,
  requiredLineField,
  timestampField,
} from './fields';
import { requirementsField, requirementsSchema } from './fit';
import { pageQuerySchema } from './http';

export const JOB_STATUSES = ['open', 'closed'] as const;

const jobShape = {
  title: requiredLineField,
  rank: requiredLineField,
  vesselType: requiredLineField,
  joiningDate: optionalDateField,
  durationMonths: allowBlank(
    createIntegerField(1, LIMITS.jobDurationMonths, ERROR_MESSAGES.invalid_duration),
  ),
  description: allowNullAsEmpty(
    createTextField(LIMITS.jobDescriptionLength, ERROR_MESSAGES.job_description_too_long),
  ),
  vesselName: optionalLineField,
  flag: optionalLineField,
  joiningPort: optionalLineField,
  monthlyPay: allowBlank(createIntegerField(1, 999_999_999, ERROR_MESSAGES.invalid_pay)),
  payCurrency: lineField.toUpperCase().regex(/^[A-Z]{3}$/, ERROR_MESSAGES.invalid_currency),
  /** Lists the job for every seafarer, through the default account. */
  isCommunity: z.boolean(ERROR_MESSAGES.invalid_value),
  /** Without them, a new job gets those that are usual for its rank and vessel type. */
  requirements: requirementsField.optional(),
};

export const jobFieldsSchema = z.object({
  ...jobShape,
  joiningDate: jobShape.joiningDate.default(null),
  durationMonths: jobShape.durationMonths.default(null),
  description: jobShape.description.default(''),
  vesselName: jobShape.vesselName.default(null),
  flag: jobShape.flag.default(null),
  joiningPort: jobShape.joiningPort.default(null),
  monthlyPay: jobShape.monthlyPay.default(null),
  payCurrency: jobShape.payCurrency.default('USD'),
  isCommunity: jobShape.isCommunity.default(false),
});
export type JobFormValues = z.input<typeof jobFieldsSchema>;
export type JobFields = z.output<typeof jobFieldsSchema>;

export const jobCreateSchema = jobFieldsSchema.extend({ id: idField.optional() });
export type JobCreate = z.input<typeof jobCreateSchema>;

export const jobUpdateSchema = z.object({ ...jobShape, updatedAt: timestampField }).partial();
export type JobUpdate = z.output<typeof jobUpdateSchema>;

const jobRecordSchema = z.object({
  id: z.uuid(),
  accountId: z.uuid(),
  title: z.string(),
  rank: z.string(),
  vesselType: z.string(),
  joiningDate: z.iso.date().nullable(),
  durationMonths: z.int().nullable(),
  description: z.string(),
  vesselName: z.string().nullable(),
  flag: z.string().nullable(),
  joiningPort: z.string().nullable(),
  monthlyPay: z.int().nullable(),
  payCurrency: z.string(),
  isCommunity: z.boolean(),
  requirements: requirementsSchema,
  status: z.enum(JOB_STATUSES),
  postedAt: z.iso.datetime(),
});

/** A job as a seafarer sees it. */
export const jobSchema = jobRecordSchema.extend({ accountName: z.string() });
export type Job = z.output<typeof jobSchema>;

export const companyJobSchema = jobRecordSchema.extend({
  applicationCounts: z.record(z.enum(APPLICATION_STATUSES), z.int()),
  updatedAt: z.iso.datetime(),
});
export type CompanyJob = z.output<typeof companyJobSchema>;

/** The terms from which an assignment is made. */
export const jobTermsSchema = jobRecordSchema.pick({
  accountId: true,
  rank: true,
  vesselType: true,
  vesselName: true,
  flag: true,
  joiningDate: true,
  durationMonths: true,
});

export const jobQuerySchema = pageQuerySchema.extend({
  rank: lineField.optional(),
  vesselType: lineField.optional(),
});
export type JobQuery = z.output<typeof jobQuerySchema>;
export type JobFilter = Omit<JobQuery, 'cursor'>;

export const companyJobQuerySchema = pageQuerySchema.extend({ status: z.enum(JOB_STATUSES).optional() });
export type CompanyJobQuery = z.output<typeof companyJobQuerySchema>;
