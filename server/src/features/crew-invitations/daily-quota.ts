import { LIMITS } from '@berthbook/domain/limits';
import { and, eq, sql } from 'drizzle-orm';
import { ApiError } from '../../core/api-error';
import type { QueryExecutor, Transaction } from '../../db/database';
import { crewInvitationCounts } from '../../db/schema';

const UTC_DATE = sql`(now() at time zone 'UTC')::date`;

export async function getRemainingQuota(executor: QueryExecutor, accountId: string): Promise<number> {
  const [counter] = await executor
    .select()
    .from(crewInvitationCounts)
    .where(and(eq(crewInvitationCounts.accountId, accountId), eq(crewInvitationCounts.sentDate, UTC_DATE)));
  return LIMITS.crewInvitationsPerDay - (counter?.sentCount ?? 0);
}

/** Throws when `sentCount` exceeds the remaining quota, so `transaction` rolls back and consumes none of it. */
export async function consumeQuota(
  transaction: Transaction,
  accountId: string,
  sentCount: number,
): Promise<void> {
  await transaction
    .insert(crewInvitationCounts)
    .values({ accountId, sentDate: UTC_DATE, sentCount })
    .onConflictDoUpdate({
      target: [crewInvitationCounts.accountId, crewInvitationCounts.sentDate],
      set: { sentCount: sql`${crewInvitationCounts.sentCount} + ${sentCount}` },
    });
  if ((await getRemainingQuota(transaction, accountId)) < 0) throw new ApiError('invitation_limit');
}
