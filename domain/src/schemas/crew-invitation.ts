import { z } from 'zod';
import { ERROR_MESSAGES } from '../errors';
import { LIMITS } from '../limits';
import { emailField } from './auth';
import { createTextField } from './fields';

export const invitationTextSchema = z.object({
  text: createTextField(LIMITS.invitationTextLength, ERROR_MESSAGES.invitation_limit).min(
    1,
    ERROR_MESSAGES.required,
  ),
});

export const crewInvitationPreviewSchema = z.object({
  entries: z.array(
    z.object({
      text: z.string(),
      email: z.string().nullable(),
      status: z.enum(['new', 'invalid', 'repeated', 'member', 'invited']),
    }),
  ),
  remainingToday: z.int(),
});
export type CrewInvitationPreview = z.output<typeof crewInvitationPreviewSchema>;

export const crewInvitationRequestSchema = z.object({
  emails: z
    .array(emailField)
    .min(1, ERROR_MESSAGES.required)
    .max(LIMITS.crewInvitationsPerDay, ERROR_MESSAGES.invitation_limit),
});

export const crewInvitationSchema = z.object({
  id: z.uuid(),
  email: z.string(),
  expiresAt: z.iso.datetime(),
});
export type CrewInvitation = z.output<typeof crewInvitationSchema>;
