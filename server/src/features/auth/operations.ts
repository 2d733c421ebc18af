import type { LoginRequest, RegistrationRequest, Session, User } from '@berthbook/domain/schemas/auth';
import { generateCode, issueCode } from '../../core/auth/email-codes';
import { hashNewPassword } from '../../core/auth/passwords';
import { createCredentialsVerifier, insertUser, updateUser, withVerifiedUser } from '../../core/auth/users';
import { enqueueUserMail, type MailContent } from '../../core/mail-queue';
import { openThread, postNotice } from '../../core/messaging/notices';
import { createRateLimiter } from '../../core/rate-limiter';
import { buildProfileKeys } from '../../core/records/profile-keys';
import type { Services } from '../../core/services';
import type { Transaction } from '../../db/database';
import { DEFAULT_ACCOUNT_ID, memberships, profiles } from '../../db/schema';

const DELETION_CANCELLED_MAIL: MailContent = {
  subject: 'Your Berthbook deletion request is cancelled',
  text: 'You signed in to Berthbook, so your deletion request is cancelled and your data is kept. The companies that you had joined can see your profile again.\n\nIf you still want your data deleted, ask again in Settings.',
};

interface AuthOperations {
  registerSeafarer: (request: RegistrationRequest, clientAddress: string) => Promise<Session>;
  /** Cancels a pending deletion request. */
  logIn: (request: LoginRequest, clientAddress: string) => Promise<Session>;
}

export function createAuthOperations(services: Services): AuthOperations {
  const { database, sessionStore, taskQueue } = services;
  const addressLimiter = createRateLimiter(database, 'authRequestsPerAddress');
  const verifyCredentials = createCredentialsVerifier(database, 'seafarer');

  async function startSession(transaction: Transaction, user: User): Promise<Session> {
    return { token: await sessionStore.createSession(user.id, transaction), user };
  }

  return {
    async registerSeafarer({ fullName, email, password }, clientAddress) {
      await addressLimiter.consumeAttempt(clientAddress);
      const passwordHash = await hashNewPassword(password);
      const confirmationCode = await generateCode('confirmation');
      return database.transaction(async (transaction) => {
        const user = await insertUser(transaction, { kind: 'seafarer', email, passwordHash });
        await transaction
          .insert(profiles)
          .values({ userId: user.id, fullName, ...buildProfileKeys({ fullName }) });
        const membershipKey = { userId: user.id, accountId: DEFAULT_ACCOUNT_ID };
        await transaction.insert(memberships).values({ ...membershipKey, status: 'active' });
        await openThread(transaction, membershipKey);
        await postNotice(services, transaction, membershipKey, { kind: 'welcome' });
        await issueCode(taskQueue, transaction, user, confirmationCode);
        return startSession(transaction, user);
      });
    },

    async logIn(request, clientAddress) {
      await addressLimiter.consumeAttempt(clientAddress);
      return withVerifiedUser(database, await verifyCredentials(request), async (transaction, user) => {
        if (!user.deletionRequestedAt) return startSession(transaction, user);

        const restoredUser = await updateUser(transaction, user.id, { deletionRequestedAt: null });
        await enqueueUserMail(taskQueue, transaction, user, DELETION_CANCELLED_MAIL);
        return { ...(await startSession(transaction, restoredUser)), wasDeletionCancelled: true };
      });
    },
  };
}
