import { z } from 'zod';
import { normalizeJoinCode } from '../rules/join-code';
import { MEMBERSHIP_STATUSES } from '../rules/membership-steps';
import { requiredLineField } from './fields';
import { bulkIdsField, pageQuerySchema } from './http';

export const joinRequestSchema = z.object({ joinCode: requiredLineField.overwrite(normalizeJoinCode) });
export type JoinRequest = z.output<typeof joinRequestSchema>;

export const accountPreviewSchema = z.object({ accountName: z.string() });
export type AccountPreview = z.output<typeof accountPreviewSchema>;

export const membershipSchema = z.object({
  id: z.uuid(),
  userId: z.uuid(),
  accountId: z.uuid(),
  accountName: z.string(),
  isDefault: z.boolean(),
  status: z.enum(MEMBERSHIP_STATUSES),
  /** The step that made the status `left`. */
  endedBy: z.enum(['leave', 'decline', 'remove', 'lapse']).nullable(),
  /** When the company last opened the record, and last opened a scan. */
  recordOpenedAt: z.iso.datetime().nullable(),
  scansOpenedAt: z.iso.datetime().nullable(),
  joinedAt: z.iso.datetime(),
});
export type Membership = z.output<typeof membershipSchema>;

/** What a company sees of a membership: only what the seafarer sent with the request. */
export const companyMembershipSchema = z.object({
  id: z.uuid(),
  /** Null, like `email`, once the status is `left`. */
  userId: z.uuid().nullable(),
  status: z.enum(MEMBERSHIP_STATUSES),
  fullName: z.string(),
  email: z.string().nullable(),
  origin: z.enum(['code', 'application']),
  joinedAt: z.iso.datetime(),
});
export type CompanyMembership = z.output<typeof companyMembershipSchema>;

export const membershipQuerySchema = pageQuerySchema.extend({
  status: z.enum(MEMBERSHIP_STATUSES).optional(),
});
export type MembershipQuery = z.output<typeof membershipQuerySchema>;

export const membershipDecisionSchema = z.object({
  ids: bulkIdsField,
  step: z.enum(['activate', 'decline', 'remove']),
});
export type MembershipDecision = z.output<typeof membershipDecisionSchema>;
