import type { LoginRequest, User } from '@berthbook/domain/schemas/auth';
import { and, eq } from 'drizzle-orm';
import type { Database, Transaction } from '../../db/database';
import { users, type UserKind } from '../../db/schema';
import { ApiError, createFieldError } from '../api-error';
import { createRateLimiter } from '../rate-limiter';
import { verifyPassword } from './passwords';

export const USER_COLUMNS = {
  id: users.id,
  email: users.email,
  createdAt: users.createdAt,
  deletionRequestedAt: users.deletionRequestedAt,
};

export async function insertUser(transaction: Transaction, values: typeof users.$inferInsert): Promise<User> {
  const [user] = await transaction.insert(users).values(values).onConflictDoNothing().returning(USER_COLUMNS);
  if (!user) throw createFieldError('email_taken', 'email');
  return user;
}

export function createCredentialsVerifier(
  database: Database,
  kind: UserKind,
): (credentials: LoginRequest) => Promise<User> {
  const failureLimiter = createRateLimiter(database, 'loginFailuresPerAccount');

  return async function verifyCredentials({ email, password }) {
    // The attempt is counted before it is verified, so parallel requests cannot exceed the limit.
    const limiterKey = `${kind}:${email}`;
    await failureLimiter.consumeAttempt(limiterKey);

    const [row] = await database
      .select({ user: USER_COLUMNS, passwordHash: users.passwordHash })
      .from(users)
      .where(and(eq(users.kind, kind), eq(users.email, email)));
    const isPasswordValid = await verifyPassword(password, row?.passwordHash);
    if (!row || !isPasswordValid) throw new ApiError('invalid_credentials');

    await failureLimiter.resetAttempts(limiterKey);
    return row.user;
  };
}
