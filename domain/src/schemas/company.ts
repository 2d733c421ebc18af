import { z } from 'zod';
import { ERROR_MESSAGES } from '../errors';
import { emailField, registrationSchema, userSchema } from './auth';
import { requiredLineField } from './fields';

export const STAFF_ROLES = ['admin', 'recruiter'] as const;
export type StaffRole = (typeof STAFF_ROLES)[number];

export const companyRegistrationSchema = registrationSchema.extend({ companyName: requiredLineField });
export type CompanyRegistration = z.output<typeof companyRegistrationSchema>;

export const companySchema = z.object({
  id: z.uuid(),
  name: z.string(),
  isDefault: z.boolean(),
  status: z.enum(['pending', 'approved', 'suspended']),
  joinCode: z.string(),
});
export type Company = z.output<typeof companySchema>;

export const staffMemberSchema = z.object({
  id: z.uuid(),
  fullName: z.string(),
  email: z.string(),
  role: z.enum(STAFF_ROLES),
});
export type StaffMember = z.output<typeof staffMemberSchema>;

/** The token is in an HttpOnly cookie. */
export const staffSessionSchema = z.object({
  user: staffMemberSchema.extend(
    userSchema.pick({ emailConfirmedAt: true, notificationsEnabled: true }).shape,
  ),
  account: companySchema,
});
export type StaffSession = z.output<typeof staffSessionSchema>;

export const staffRoleUpdateSchema = z.object({ role: z.enum(STAFF_ROLES, ERROR_MESSAGES.invalid_value) });

export const staffInvitationCreateSchema = staffRoleUpdateSchema.extend({ email: emailField });
export type StaffInvitationCreate = z.output<typeof staffInvitationCreateSchema>;

export const staffInvitationSchema = z.object({
  id: z.uuid(),
  email: z.string(),
  role: z.enum(STAFF_ROLES),
  expiresAt: z.iso.datetime(),
});
export type StaffInvitation = z.output<typeof staffInvitationSchema>;

export const invitationTokenSchema = z.object({ token: requiredLineField });

export const invitationPreviewSchema = z.object({ accountName: z.string(), email: z.string() });
export type InvitationPreview = z.output<typeof invitationPreviewSchema>;

export const staffRegistrationSchema = registrationSchema.extend(invitationTokenSchema.shape);
export type StaffRegistration = z.output<typeof staffRegistrationSchema>;

export const companyOverviewSchema = z.object({
  joinRequestCount: z.int(),
  newApplicationCount: z.int(),
  openJobCount: z.int(),
  memberCount: z.int(),
  unreadThreadCount: z.int(),
});
export type CompanyOverview = z.output<typeof companyOverviewSchema>;
