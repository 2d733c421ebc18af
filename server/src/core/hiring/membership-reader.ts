import type { Membership } from '@berthbook/domain/schemas/membership';
import { desc, eq, sql } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { accounts, memberships } from '../../db/schema';
import { ApiError } from '../api-error';

interface MembershipReader {
  listMemberships: (userId: string) => Promise<Membership[]>;
  getMembership: (userId: string, id: string) => Promise<Membership>;
}

export function createMembershipReader(database: Database): MembershipReader {
  const listQuery = database
    .select({
      id: memberships.id,
      userId: memberships.userId,
      accountId: memberships.accountId,
      accountName: accounts.name,
      isDefault: accounts.isDefault,
      status: memberships.status,
      endedBy: memberships.endedBy,
      recordOpenedAt: memberships.recordOpenedAt,
      scansOpenedAt: memberships.scansOpenedAt,
      joinedAt: memberships.joinedAt,
    })
    .from(memberships)
    .innerJoin(accounts, eq(accounts.id, memberships.accountId))
    .where(eq(memberships.userId, sql.placeholder('userId')))
    .orderBy(desc(accounts.isDefault), memberships.joinedAt, memberships.id)
    .prepare('list_memberships');

  return {
    listMemberships: (userId) => listQuery.execute({ userId }),

    async getMembership(userId, id) {
      const membership = (await listQuery.execute({ userId })).find((row) => row.id === id);
      if (!membership) throw new ApiError('not_found');
      return membership;
    },
  };
}
