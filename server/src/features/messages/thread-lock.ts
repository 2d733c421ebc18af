import { and, eq, sql, type SQL } from 'drizzle-orm';
import { canSeeThread, IS_WRITABLE_THREAD, type Viewer } from '../../core/access';
import { ApiError } from '../../core/api-error';
import type { TargetThread } from '../../core/messaging/append-message';
import { preparePerConnection, type Transaction } from '../../db/database';
import { accounts, threads, users } from '../../db/schema';

export type LockedThread = TargetThread & { isWritable: boolean };
type LockThreads = (transaction: Transaction, parameters: Record<string, unknown>) => Promise<LockedThread[]>;

/**
 * Takes the user lock of each matching thread's seafarer, as `lockUsers` does. The threads are read by a second
 * statement, whose snapshot includes a membership change that committed while the first one waited.
 */
function createThreadLocker(name: string, condition: SQL | undefined): LockThreads {
  const getQueries = preparePerConnection((connection) => ({
    lockQuery: connection
      .select({ id: users.id })
      .from(threads)
      .innerJoin(users, eq(users.id, threads.userId))
      .where(condition)
      .orderBy(users.id)
      .for('no key update', { of: users })
      .prepare(`lock_${name}`),
    readQuery: connection
      .select({
        id: threads.id,
        userId: threads.userId,
        accountId: threads.accountId,
        accountName: accounts.name,
        isWritable: IS_WRITABLE_THREAD,
      })
      .from(threads)
      .innerJoin(accounts, eq(accounts.id, threads.accountId))
      .where(condition)
      .prepare(`read_${name}`),
  }));

  return async (transaction, parameters) => {
    const { lockQuery, readQuery } = getQueries(transaction);
    const lockedUserIds = new Set((await lockQuery.execute(parameters)).map(({ id }) => id));
    return (await readQuery.execute(parameters)).filter(({ userId }) => lockedUserIds.has(userId));
  };
}

const HAS_THREAD_ID = eq(threads.id, sql.placeholder('threadId'));
const IS_COMPANY_THREAD = canSeeThread(sql.placeholder('accountId'));
const lockSeafarerThread = createThreadLocker(
  'seafarer_thread',
  and(HAS_THREAD_ID, eq(threads.userId, sql.placeholder('userId'))),
);
const lockCompanyThread = createThreadLocker('company_thread', and(HAS_THREAD_ID, IS_COMPANY_THREAD));
const lockThreadsOfUsers = createThreadLocker(
  'member_threads',
  and(sql`${threads.userId} = any(${sql.placeholder('userIds')})`, IS_COMPANY_THREAD),
);

/** Rejects with `not_found` unless `viewer` may see the thread. */
export async function lockThread(
  transaction: Transaction,
  viewer: Viewer,
  threadId: string,
): Promise<LockedThread> {
  const [thread] =
    'seafarer' in viewer
      ? await lockSeafarerThread(transaction, { threadId, userId: viewer.seafarer.id })
      : await lockCompanyThread(transaction, { threadId, accountId: viewer.staff.account.id });
  if (!thread) throw new ApiError('not_found');
  return thread;
}

/** Omits the users with whom the company has no visible thread. */
export function lockMemberThreads(
  transaction: Transaction,
  accountId: string,
  userIds: string[],
): Promise<LockedThread[]> {
  return lockThreadsOfUsers(transaction, { accountId, userIds });
}
