import type {
  EmailChange,
  EmailConfirmation,
  PasswordChange,
  PasswordReset,
  Preferences,
  ResetRequest,
} from '@berthbook/domain/schemas/account';
import type { User } from '@berthbook/domain/schemas/auth';
import type { HttpClient } from './http-client';

/** The calls that seafarers and staff have in common. */
export interface AccountApi {
  /** Resolves alike for a known and an unknown address. */
  requestPasswordReset: (request: ResetRequest) => Promise<void>;
  resetPassword: (request: PasswordReset) => Promise<void>;
  changePassword: (request: PasswordChange) => Promise<void>;
  /** The new address is unconfirmed, and is sent a code. */
  changeEmail: (request: EmailChange) => Promise<User>;
  sendConfirmationCode: () => Promise<void>;
  confirmEmail: (request: EmailConfirmation) => Promise<User>;
  updatePreferences: (preferences: Preferences) => Promise<User>;
}

export function createAccountApi({ requestJson }: HttpClient, pathPrefix: '' | '/company'): AccountApi {
  return {
    requestPasswordReset: (body) => requestJson('POST', `${pathPrefix}/auth/forgot`, { body }),
    resetPassword: (body) => requestJson('POST', `${pathPrefix}/auth/reset`, { body }),
    changePassword: (body) => requestJson('POST', `${pathPrefix}/me/password`, { body }),
    changeEmail: (body) => requestJson('POST', `${pathPrefix}/me/email`, { body }),
    sendConfirmationCode: () => requestJson('POST', `${pathPrefix}/me/email/code`),
    confirmEmail: (body) => requestJson('POST', `${pathPrefix}/me/email/confirm`, { body }),
    updatePreferences: (body) => requestJson('PUT', `${pathPrefix}/me/preferences`, { body }),
  };
}
