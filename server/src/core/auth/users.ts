import type { LoginRequest, User } from '@berthbook/domain/schemas/auth';
import { and, eq, type SQL } from 'drizzle-orm';
import type { PgInsertValue, PgUpdateSetSource } from 'drizzle-orm/pg-core';
import type { Database, QueryExecutor, Transaction } from '../../db/database';
import { users, type UserKind } from '../../db/schema';
import { ApiError, createFieldError } from '../api-error';
import { createRateLimiter } from '../rate-limiter';
import { verifyPassword } from './passwords';

export const USER_COLUMNS = {
  id: users.id,
  email: users.email,
  createdAt: users.createdAt,
  deletionRequestedAt: users.deletionRequestedAt,
  emailConfirmedAt: users.emailConfirmedAt,
  notificationsEnabled: users.notificationsEnabled,
};

export interface VerifiedCredentials {
  userId: string;
  passwordHash: string;
}

/** The rate limiter key of an address, whether or not it is registered. */
export function buildAccountKey(kind: UserKind, email: string): string {
  return `${kind}:${email}`;
}

export function matchEmail(kind: UserKind, email: string): SQL | undefined {
  return and(eq(users.kind, kind), eq(users.email, email));
}

/** Takes the user lock, and returns the row as it is once the lock is held. */
export async function findAndLockUser(
  transaction: Transaction,
  condition: SQL | undefined,
): Promise<User | undefined> {
  const [user] = await transaction.select(USER_COLUMNS).from(users).where(condition).for('no key update');
  return user;
}

export async function updateUser(
  executor: QueryExecutor,
  userId: string,
  changes: PgUpdateSetSource<typeof users>,
): Promise<User> {
  const [user] = await executor
    .update(users)
    .set(changes)
    .where(eq(users.id, userId))
    .returning(USER_COLUMNS);
  if (!user) throw new ApiError('unauthorized');
  return user;
}

export async function insertUser(
  transaction: Transaction,
  values: PgInsertValue<typeof users>,
): Promise<User> {
  const [user] = await transaction.insert(users).values(values).onConflictDoNothing().returning(USER_COLUMNS);
  if (!user) throw createFieldError('email_taken', 'email');
  return user;
}

export function createCredentialsVerifier(
  database: Database,
  kind: UserKind,
): (credentials: LoginRequest) => Promise<VerifiedCredentials> {
  const failureLimiter = createRateLimiter(database, 'loginFailuresPerAccount');

  return async function verifyCredentials({ email, password }) {
    // The attempt is counted before it is verified, so parallel requests cannot exceed the limit.
    const limiterKey = buildAccountKey(kind, email);
    await failureLimiter.consumeAttempt(limiterKey);

    const [row] = await database
      .select({ userId: users.id, passwordHash: users.passwordHash })
      .from(users)
      .where(matchEmail(kind, email));
    const isPasswordValid = await verifyPassword(password, row?.passwordHash);
    if (!row || !isPasswordValid) throw new ApiError('invalid_credentials');

    await failureLimiter.resetAttempts(limiterKey);
    return row;
  };
}

/** Runs under the user lock. Rejects if the password changed after it was verified, so no login outlives a reset. */
export function withVerifiedUser<Result>(
  database: Database,
  { userId, passwordHash }: VerifiedCredentials,
  runWrites: (transaction: Transaction, user: User) => Promise<Result>,
): Promise<Result> {
  return database.transaction(async (transaction) => {
    const user = await findAndLockUser(
      transaction,
      and(eq(users.id, userId), eq(users.passwordHash, passwordHash)),
    );
    if (!user) throw new ApiError('invalid_credentials');
    return runWrites(transaction, user);
  });
}

/** For a caller who is signed in: clients treat a 401 as the end of the session. */
export async function reportWrongPasswordAt<Result>(
  fieldPath: string,
  runOperation: () => Promise<Result>,
): Promise<Result> {
  try {
    return await runOperation();
  } catch (error) {
    const isWrongPassword = error instanceof ApiError && error.code === 'invalid_credentials';
    throw isWrongPassword ? createFieldError('wrong_password', fieldPath) : error;
  }
}
