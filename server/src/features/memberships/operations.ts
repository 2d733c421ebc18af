import type { AccountPreview, Membership } from '@berthbook/domain/schemas/membership';
import { and, eq } from 'drizzle-orm';
import { IS_APPROVED_COMPANY } from '../../core/access';
import { ApiError, createFieldError } from '../../core/api-error';
import { createMembershipReader } from '../../core/hiring/membership-reader';
import { findMembership, transitionMembership } from '../../core/hiring/transitions';
import { createRateLimiter } from '../../core/rate-limiter';
import { withUserLock } from '../../core/records/user-lock';
import type { Services } from '../../core/services';
import type { QueryExecutor } from '../../db/database';
import { accounts } from '../../db/schema';

interface MembershipOperations {
  /** The default account comes first. */
  listMemberships: (userId: string) => Promise<Membership[]>;
  previewAccount: (userId: string, joinCode: string, clientAddress: string) => Promise<AccountPreview>;
  requestMembership: (userId: string, joinCode: string, clientAddress: string) => Promise<Membership>;
  /** Leaving a membership that has already ended succeeds. */
  leaveMembership: (userId: string, id: string) => Promise<Membership>;
}

async function requireJoinableAccount(
  executor: QueryExecutor,
  userId: string,
  joinCode: string,
): Promise<typeof accounts.$inferSelect> {
  const [account] = await executor
    .select()
    .from(accounts)
    .where(and(eq(accounts.joinCode, joinCode), IS_APPROVED_COMPANY));
  if (!account) throw createFieldError('join_code_unknown', 'joinCode');

  const membership = await findMembership(executor, { userId, accountId: account.id });
  if (membership?.status === 'active') throw createFieldError('already_member', 'joinCode');
  if (membership?.status === 'pending') throw createFieldError('already_requested', 'joinCode');
  return account;
}

export function createMembershipOperations(services: Services): MembershipOperations {
  const { database } = services;
  const accountLimiter = createRateLimiter(database, 'joinCodesPerAccount');
  const addressLimiter = createRateLimiter(database, 'joinCodesPerAddress');
  const { listMemberships, getMembership } = createMembershipReader(database);

  async function consumeJoinCodeAttempt(userId: string, clientAddress: string): Promise<void> {
    await accountLimiter.consumeAttempt(userId);
    await addressLimiter.consumeAttempt(clientAddress);
  }

  return {
    listMemberships,

    async previewAccount(userId, joinCode, clientAddress) {
      await consumeJoinCodeAttempt(userId, clientAddress);
      return { accountName: (await requireJoinableAccount(database, userId, joinCode)).name };
    },

    async requestMembership(userId, joinCode, clientAddress) {
      await consumeJoinCodeAttempt(userId, clientAddress);
      const membership = await withUserLock(database, userId, async (transaction) => {
        const { id: accountId } = await requireJoinableAccount(transaction, userId, joinCode);
        return transitionMembership(
          services,
          transaction,
          { userId, accountId },
          { step: 'request', origin: 'code' },
        );
      });
      if (!membership) throw new ApiError('status_changed');
      return getMembership(userId, membership.id);
    },

    async leaveMembership(userId, id) {
      const membership = await getMembership(userId, id);
      if (membership.isDefault) throw new ApiError('default_account_required');
      await withUserLock(database, userId, (transaction) =>
        transitionMembership(services, transaction, membership, { step: 'leave' }),
      );
      return getMembership(userId, id);
    },
  };
}
