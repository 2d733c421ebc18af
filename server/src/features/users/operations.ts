import type { EmailChange, PasswordChange, Preferences } from '@berthbook/domain/schemas/account';
import type { User } from '@berthbook/domain/schemas/auth';
import { and, eq, isNotNull } from 'drizzle-orm';
import { createFieldError } from '../../core/api-error';
import { createCodeRedeemer, generateCode, issueCode, revokeCodes } from '../../core/auth/email-codes';
import { endOtherSessions } from '../../core/auth/end-sessions';
import { hashNewPassword } from '../../core/auth/passwords';
import type { ActiveSession } from '../../core/auth/session-store';
import {
  createCredentialsVerifier,
  findAndLockUser,
  reportWrongPasswordAt,
  updateUser,
  withVerifiedUser,
} from '../../core/auth/users';
import { enqueueUserMail, type MailContent } from '../../core/mail-queue';
import { createRateLimiter } from '../../core/rate-limiter';
import type { Services } from '../../core/services';
import { isConstraintViolation, type Transaction } from '../../db/database';
import { memberships, users, type UserKind } from '../../db/schema';
import { NOW } from '../../db/schema/columns';

const UNIQUE_EMAIL_CONSTRAINT = 'users_kind_email_unique';

interface UserOperations {
  /** Ends the user's other sessions. */
  changePassword: (session: ActiveSession, request: PasswordChange) => Promise<void>;
  /** Revokes the codes sent to the previous address. Submitting the current address changes nothing. */
  changeEmail: (user: User, request: EmailChange) => Promise<User>;
  /** Sends nothing when the address is already confirmed. */
  sendConfirmationCode: (user: User) => Promise<void>;
  confirmEmail: (user: User, code: string) => Promise<User>;
  updatePreferences: (user: User, preferences: Preferences) => Promise<User>;
}

function buildEmailChangedMail(operatorEmail: string): MailContent {
  return {
    subject: 'Your Berthbook e-mail address was changed',
    text: `Your Berthbook account now uses another e-mail address.\n\nIf you did not change it, write to ${operatorEmail} at once.`,
  };
}

async function replaceEmail(transaction: Transaction, userId: string, email: string): Promise<User> {
  // A membership holds a copy of the address until it ends.
  await transaction
    .update(memberships)
    .set({ email })
    .where(and(eq(memberships.userId, userId), isNotNull(memberships.email)));
  try {
    return await updateUser(transaction, userId, { email, emailConfirmedAt: null });
  } catch (error) {
    throw isConstraintViolation(error, UNIQUE_EMAIL_CONSTRAINT)
      ? createFieldError('email_taken', 'email')
      : error;
  }
}

export function createUserOperations(services: Services, kind: UserKind): UserOperations {
  const { database, taskQueue, operatorEmail } = services;
  const requestLimiter = createRateLimiter(database, 'confirmationRequestsPerAccount');
  const verifyCredentials = createCredentialsVerifier(database, kind);
  const redeemCode = createCodeRedeemer(database, kind, 'confirmation');

  return {
    changePassword: ({ id: sessionId, user }, { currentPassword, password }) =>
      reportWrongPasswordAt('currentPassword', async () => {
        const credentials = await verifyCredentials({ email: user.email, password: currentPassword });
        const passwordHash = await hashNewPassword(password);
        await withVerifiedUser(database, credentials, async (transaction, { id: userId }) => {
          await updateUser(transaction, userId, { passwordHash });
          await revokeCodes(transaction, userId, ['reset']);
          await endOtherSessions(services, transaction, userId, sessionId);
        });
      }),

    changeEmail: (user, { email, password }) =>
      reportWrongPasswordAt('password', async () => {
        const credentials = await verifyCredentials({ email: user.email, password });
        if (email === user.email) return user;

        await requestLimiter.consumeAttempt(user.id);
        const confirmationCode = await generateCode('confirmation');
        return withVerifiedUser(database, credentials, async (transaction, previousUser) => {
          const updatedUser = await replaceEmail(transaction, previousUser.id, email);
          await revokeCodes(transaction, updatedUser.id, ['reset', 'confirmation']);
          await issueCode(taskQueue, transaction, updatedUser, confirmationCode);
          if (previousUser.emailConfirmedAt) {
            await enqueueUserMail(taskQueue, transaction, previousUser, buildEmailChangedMail(operatorEmail));
          }
          return updatedUser;
        });
      }),

    async sendConfirmationCode({ id }) {
      await requestLimiter.consumeAttempt(id);
      const confirmationCode = await generateCode('confirmation');
      await database.transaction(async (transaction) => {
        const user = await findAndLockUser(transaction, eq(users.id, id));
        if (user && !user.emailConfirmedAt) await issueCode(taskQueue, transaction, user, confirmationCode);
      });
    },

    confirmEmail: ({ email }, code) =>
      redeemCode({ email, code }, (transaction, { id }) =>
        updateUser(transaction, id, { emailConfirmedAt: NOW }),
      ),

    updatePreferences: ({ id }, preferences) => updateUser(database, id, preferences),
  };
}
