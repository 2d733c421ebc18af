import type { LoginRequest, RegistrationRequest, Session, User } from '@berthbook/domain/schemas/auth';
import { hashNewPassword } from '../../core/auth/passwords';
import { createCredentialsVerifier, insertUser } from '../../core/auth/users';
import { openThread, postNotice } from '../../core/messaging/notices';
import { createRateLimiter } from '../../core/rate-limiter';
import { buildProfileKeys } from '../../core/records/profile-keys';
import type { Services } from '../../core/services';
import { DEFAULT_ACCOUNT_ID, memberships, profiles } from '../../db/schema';

interface AuthOperations {
  registerSeafarer: (request: RegistrationRequest, clientAddress: string) => Promise<Session>;
  logIn: (request: LoginRequest, clientAddress: string) => Promise<Session>;
}

export function createAuthOperations(services: Services): AuthOperations {
  const { database, sessionStore } = services;
  const addressLimiter = createRateLimiter(database, 'authRequestsPerAddress');
  const verifyCredentials = createCredentialsVerifier(database, 'seafarer');

  async function startSession(user: User): Promise<Session> {
    return { token: await sessionStore.createSession(user.id), user };
  }

  return {
    async registerSeafarer({ fullName, email, password }, clientAddress) {
      await addressLimiter.consumeAttempt(clientAddress);
      const passwordHash = await hashNewPassword(password);
      const seafarer = await database.transaction(async (transaction) => {
        const user = await insertUser(transaction, { kind: 'seafarer', email, passwordHash });
        await transaction
          .insert(profiles)
          .values({ userId: user.id, fullName, ...buildProfileKeys({ fullName }) });
        const membershipKey = { userId: user.id, accountId: DEFAULT_ACCOUNT_ID };
        await transaction.insert(memberships).values({ ...membershipKey, status: 'active' });
        await openThread(transaction, membershipKey);
        await postNotice(services, transaction, membershipKey, { kind: 'welcome' });
        return user;
      });
      return startSession(seafarer);
    },

    async logIn(request, clientAddress) {
      await addressLimiter.consumeAttempt(clientAddress);
      return startSession(await verifyCredentials(request));
    },
  };
}
