import type { PasswordReset } from '@berthbook/domain/schemas/account';
import { toSearchKey } from '@berthbook/domain/text';
import { and, eq, ne } from 'drizzle-orm';
import { createFieldError } from '../../core/api-error';
import { createCodeRedeemer, generateCode, issueCode, revokeCodes } from '../../core/auth/email-codes';
import { endSessions } from '../../core/auth/end-sessions';
import { hashNewPassword } from '../../core/auth/passwords';
import { buildAccountKey, findAndLockUser, matchEmail, updateUser } from '../../core/auth/users';
import { createRateLimiter } from '../../core/rate-limiter';
import type { Services } from '../../core/services';
import type { Transaction } from '../../db/database';
import { accounts, documents, staff, type UserKind } from '../../db/schema';
import { NOW } from '../../db/schema/columns';

interface PasswordResetOperations {
  /** Resolves, and is rate-limited, alike for a known and an unknown address. */
  requestPasswordReset: (email: string, clientAddress: string) => Promise<void>;
  /** Ends every session and confirms the address. */
  resetPassword: (request: PasswordReset, clientAddress: string) => Promise<void>;
}

async function verifyDocumentNumber(
  transaction: Transaction,
  userId: string,
  documentNumber: string | undefined,
): Promise<void> {
  const rows = await transaction
    .select({ number: documents.number })
    .from(documents)
    .where(eq(documents.userId, userId));
  if (rows.length === 0) return;
  if (!documentNumber) throw createFieldError('document_number_required', 'documentNumber');

  const numberKey = toSearchKey(documentNumber);
  // Anyone could guess a blank number or a placeholder such as "N/A" or "0".
  const isPlaceholder = /^[\p{L}0]*$/u.test(numberKey);
  if (isPlaceholder || !rows.some(({ number }) => toSearchKey(number) === numberKey)) {
    throw createFieldError('document_number_wrong', 'documentNumber');
  }
}

/** Staff have no document to prove who they are, and their account opens the records of a whole crew. */
async function isUnconfirmedCompanyStaff(
  transaction: Transaction,
  user: { id: string; emailConfirmedAt: string | null },
): Promise<boolean> {
  if (user.emailConfirmedAt) return false;
  const rows = await transaction
    .select({ id: accounts.id })
    .from(staff)
    .innerJoin(accounts, eq(accounts.id, staff.accountId))
    .where(and(eq(staff.userId, user.id), ne(accounts.status, 'pending')));
  return rows.length > 0;
}

export function createPasswordResetOperations(services: Services, kind: UserKind): PasswordResetOperations {
  const { database, taskQueue } = services;
  const addressLimiter = createRateLimiter(database, 'authRequestsPerAddress');
  const requestLimiter = createRateLimiter(database, 'resetRequestsPerAccount');
  const loginLimiter = createRateLimiter(database, 'loginFailuresPerAccount');
  const redeemCode = createCodeRedeemer(database, kind, 'reset');

  return {
    async requestPasswordReset(email, clientAddress) {
      await addressLimiter.consumeAttempt(clientAddress);
      await requestLimiter.consumeAttempt(buildAccountKey(kind, email));
      const resetCode = await generateCode('reset');
      await database.transaction(async (transaction) => {
        const user = await findAndLockUser(transaction, matchEmail(kind, email));
        if (!user || (await isUnconfirmedCompanyStaff(transaction, user))) return;
        await issueCode(taskQueue, transaction, user, resetCode);
      });
    },

    async resetPassword({ email, code, password, documentNumber }, clientAddress) {
      await addressLimiter.consumeAttempt(clientAddress);
      const passwordHash = await hashNewPassword(password);
      await redeemCode({ email, code }, async (transaction, { id: userId, emailConfirmedAt }) => {
        // An unconfirmed address can be mistyped, in which case a stranger received the code.
        if (!emailConfirmedAt) await verifyDocumentNumber(transaction, userId, documentNumber);
        await updateUser(transaction, userId, { passwordHash, emailConfirmedAt: emailConfirmedAt ?? NOW });
        await revokeCodes(transaction, userId, ['confirmation']);
        await endSessions(services, transaction, { userId });
      });
      await loginLimiter.resetAttempts(buildAccountKey(kind, email));
    },
  };
}
