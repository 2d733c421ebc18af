import { eq } from 'drizzle-orm';
import type { Database, Transaction } from '../../db/database';
import { users } from '../../db/schema';

/** Serializes one user's writes across processes, so a limit or version check still holds at commit. */
export function withUserLock<Result>(
  database: Database,
  userId: string,
  runWrites: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return database.transaction(async (transaction) => {
    await transaction.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('no key update');
    return runWrites(transaction);
  });
}
