import { randomInt } from 'node:crypto';
import { LIMITS } from '@berthbook/domain/limits';
import type { User } from '@berthbook/domain/schemas/auth';
import { hash } from '@node-rs/argon2';
import { and, eq, gt, inArray, lt, sql } from 'drizzle-orm';
import type { TaskQueue } from '../../adapters/queue/task-queue';
import type { Database, Transaction } from '../../db/database';
import { emailCodes, users, type CodePurpose, type UserKind } from '../../db/schema';
import { NOW } from '../../db/schema/columns';
import { createFieldError } from '../api-error';
import { enqueueUserMail } from '../mail-queue';
import { createRateLimiter } from '../rate-limiter';
import { verifyPassword } from './passwords';
import { buildAccountKey, findAndLockUser, matchEmail } from './users';

export const MAX_CODE_ATTEMPTS = 5;
const EXPIRY_TIME = sql`now() + make_interval(mins => ${LIMITS.codeMinutes})`;
/** A code would expire behind a backlog of reminders. */
const MAIL_OPTIONS = { priority: 1 };
const MAIL_WORDING: Record<CodePurpose, { subject: string; action: string }> = {
  reset: { subject: 'Reset your Berthbook password', action: 'reset your password' },
  confirmation: {
    subject: 'Confirm your e-mail address for Berthbook',
    action: 'confirm your e-mail address',
  },
};

interface GeneratedCode {
  purpose: CodePurpose;
  code: string;
  codeHash: string;
}

/** `runWrites` runs under the user lock. If it rejects, the attempt counts and the code stays usable. */
type RedeemCode = <Result>(
  attempt: { email: string; code: string },
  runWrites: (transaction: Transaction, user: User) => Promise<Result>,
) => Promise<Result>;

/** Uses argon2id, because a fast hash of so few digits is reversed instantly. */
export async function generateCode(purpose: CodePurpose): Promise<GeneratedCode> {
  const code = String(randomInt(10 ** LIMITS.codeLength)).padStart(LIMITS.codeLength, '0');
  return { purpose, code, codeHash: await hash(code) };
}

/** Replaces the earlier code and mails the new one. The caller read `user` under the user lock. */
export async function issueCode(
  taskQueue: TaskQueue,
  transaction: Transaction,
  user: User,
  { purpose, code, codeHash }: GeneratedCode,
): Promise<void> {
  const values = { codeHash, attemptCount: 0, expiresAt: EXPIRY_TIME };
  await transaction
    .insert(emailCodes)
    .values({ ...values, userId: user.id, purpose })
    .onConflictDoUpdate({ target: [emailCodes.userId, emailCodes.purpose], set: values });

  const { subject, action } = MAIL_WORDING[purpose];
  const text = [
    `Enter this code in Berthbook to ${action}:`,
    code,
    `It works once and expires in ${LIMITS.codeMinutes} minutes. Never share it. If you did not ask for it, ignore this e-mail.`,
  ].join('\n\n');
  await enqueueUserMail(taskQueue, transaction, user, { subject, text }, MAIL_OPTIONS);
}

export async function revokeCodes(
  transaction: Transaction,
  userId: string,
  purposes: CodePurpose[],
): Promise<void> {
  await transaction
    .delete(emailCodes)
    .where(and(eq(emailCodes.userId, userId), inArray(emailCodes.purpose, purposes)));
}

export function createCodeRedeemer(database: Database, kind: UserKind, purpose: CodePurpose): RedeemCode {
  const failureLimiter = createRateLimiter(database, `${purpose}FailuresPerAccount`);

  return async function redeemCode({ email, code }, runWrites) {
    // The attempt is counted before it is verified, so parallel requests cannot exceed either limit.
    const limiterKey = buildAccountKey(kind, email);
    await failureLimiter.consumeAttempt(limiterKey);
    const [storedCode] = await database
      .update(emailCodes)
      .set({ attemptCount: sql`${emailCodes.attemptCount} + 1` })
      .where(
        and(
          inArray(
            emailCodes.userId,
            database.select({ id: users.id }).from(users).where(matchEmail(kind, email)),
          ),
          eq(emailCodes.purpose, purpose),
          lt(emailCodes.attemptCount, MAX_CODE_ATTEMPTS),
          gt(emailCodes.expiresAt, NOW),
        ),
      )
      .returning();
    const isCodeValid = await verifyPassword(code, storedCode?.codeHash);
    if (!storedCode || !isCodeValid) throw createFieldError('code_invalid', 'code');

    const { userId, codeHash } = storedCode;
    const result = await database.transaction(async (transaction) => {
      const user = await findAndLockUser(transaction, eq(users.id, userId));
      const { rowCount } = await transaction
        .delete(emailCodes)
        .where(and(eq(emailCodes.userId, userId), eq(emailCodes.codeHash, codeHash)));
      if (!user || rowCount === 0) throw createFieldError('code_invalid', 'code');
      return runWrites(transaction, user);
    });
    await failureLimiter.resetAttempts(limiterKey);
    return result;
  };
}
