import type { AccountApi } from '@berthbook/client/account-api';
import type { PrivacyApi } from '@berthbook/client/seafarer/privacy-api';
import { resetRequestSchema } from '@berthbook/domain/schemas/account';
import type { User } from '@berthbook/domain/schemas/auth';
import { parseRequest, rejectUnsupportedCall } from './api-errors';

export const PUBLIC_ACCOUNT_CALLS: Pick<AccountApi, 'requestPasswordReset' | 'resetPassword'> = {
  requestPasswordReset: async (request) => void parseRequest(resetRequestSchema, request),
  resetPassword: rejectUnsupportedCall,
};

export function createMemoryAccountApi(user: User, endSessions: () => void): AccountApi & PrivacyApi {
  return {
    ...PUBLIC_ACCOUNT_CALLS,
    getUser: async () => ({ ...user }),
    updatePreferences: async (preferences) => ({ ...Object.assign(user, preferences) }),
    async requestDeletion() {
      endSessions();
      return { ...user, deletionRequestedAt: new Date().toISOString() };
    },
    changePassword: rejectUnsupportedCall,
    changeEmail: rejectUnsupportedCall,
    sendConfirmationCode: rejectUnsupportedCall,
    confirmEmail: rejectUnsupportedCall,
    createExportLink: rejectUnsupportedCall,
  };
}
