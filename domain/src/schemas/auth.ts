import { z } from 'zod';
import { ERROR_MESSAGES } from '../errors';
import { LIMITS } from '../limits';
import { createStringField, createTextField, requiredLineField } from './fields';

const EMAIL_MAX_LENGTH = 254;

export const emailField = createTextField(EMAIL_MAX_LENGTH, ERROR_MESSAGES.invalid_email)
  .toLowerCase()
  .regex(z.regexes.email, ERROR_MESSAGES.invalid_email);

const passwordField = createStringField().max(LIMITS.passwordMaxLength, ERROR_MESSAGES.password_too_long);
export const newPasswordField = passwordField.min(
  LIMITS.passwordMinLength,
  ERROR_MESSAGES.password_too_short,
);
export const currentPasswordField = passwordField.min(1, ERROR_MESSAGES.required);

export const loginSchema = z.object({ email: emailField, password: currentPasswordField });
export type LoginRequest = z.output<typeof loginSchema>;

export const registrationSchema = z.object({
  fullName: requiredLineField,
  email: emailField,
  password: newPasswordField,
  termsAccepted: z
    .boolean(ERROR_MESSAGES.terms_not_accepted)
    .refine(Boolean, ERROR_MESSAGES.terms_not_accepted),
});
export type RegistrationRequest = z.output<typeof registrationSchema>;

export const userSchema = z.object({
  id: z.uuid(),
  email: z.string(),
  createdAt: z.iso.datetime(),
  deletionRequestedAt: z.iso.datetime().nullable(),
  emailConfirmedAt: z.iso.datetime().nullable(),
  /** For a seafarer: reminders, push and reminder mail. For staff: the daily mail. */
  notificationsEnabled: z.boolean(),
});
export type User = z.output<typeof userSchema>;

export const sessionSchema = z.object({
  token: z.string(),
  user: userSchema,
  /** True when this login cancelled a deletion request. */
  wasDeletionCancelled: z.boolean().optional(),
});
export type Session = z.output<typeof sessionSchema>;
