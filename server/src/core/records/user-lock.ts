import { inArray, type SQLWrapper } from 'drizzle-orm';
import type { Database, Transaction } from '../../db/database';
import { users } from '../../db/schema';

/** `userIds` is a list or a subquery. Locking in id order keeps concurrent callers from deadlocking. */
export async function lockUsers(transaction: Transaction, userIds: string[] | SQLWrapper): Promise<void> {
  await transaction
    .select({ id: users.id })
    .from(users)
    .where(inArray(users.id, userIds))
    .orderBy(users.id)
    .for('no key update');
}

/** Serializes one user's writes across processes, so a limit or version check still holds at commit. */
export function withUserLock<Result>(
  database: Database,
  userId: string,
  runWrites: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return database.transaction(async (transaction) => {
    await lockUsers(transaction, [userId]);
    return runWrites(transaction);
  });
}
