import { z } from 'zod';
import { ERROR_MESSAGES } from '../errors';
import { LIMITS } from '../limits';
import { currentPasswordField, emailField, newPasswordField } from './auth';
import { lineField } from './fields';

const codeField = lineField
  .overwrite((text) => text.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${LIMITS.codeLength}}$`), ERROR_MESSAGES.invalid_code_format);

export const resetRequestSchema = z.object({ email: emailField });
export type ResetRequest = z.output<typeof resetRequestSchema>;

export const passwordResetSchema = z.object({
  email: emailField,
  code: codeField,
  password: newPasswordField,
  /** Needed when the address is unconfirmed and the account holds documents. */
  documentNumber: lineField.optional(),
});
export type PasswordReset = z.output<typeof passwordResetSchema>;

export const passwordChangeSchema = z.object({
  currentPassword: currentPasswordField,
  password: newPasswordField,
});
export type PasswordChange = z.output<typeof passwordChangeSchema>;

export const emailChangeSchema = z.object({ email: emailField, password: currentPasswordField });
export type EmailChange = z.output<typeof emailChangeSchema>;

export const emailConfirmationSchema = z.object({ code: codeField });
export type EmailConfirmation = z.output<typeof emailConfirmationSchema>;

export const preferencesSchema = z.object({ notificationsEnabled: z.boolean(ERROR_MESSAGES.invalid_value) });
export type Preferences = z.output<typeof preferencesSchema>;

export const deletionRequestSchema = z.object({ password: currentPasswordField });
export type DeletionRequest = z.output<typeof deletionRequestSchema>;

/** `url` is a path from the server's root that works without a header for a few minutes. */
export const exportLinkSchema = z.object({ url: z.string() });
export type ExportLink = z.output<typeof exportLinkSchema>;
