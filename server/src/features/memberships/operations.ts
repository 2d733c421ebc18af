import type { Membership } from '@berthbook/domain/schemas/membership';
import { desc, eq, getTableColumns } from 'drizzle-orm';
import type { Services } from '../../core/services';
import { accounts, memberships } from '../../db/schema';

interface MembershipOperations {
  /** The default account comes first. */
  listMemberships: (userId: string) => Promise<Membership[]>;
}

export function createMembershipOperations({ database }: Services): MembershipOperations {
  return {
    listMemberships(userId) {
      return database
        .select({
          ...getTableColumns(memberships),
          accountName: accounts.name,
          isDefault: accounts.isDefault,
        })
        .from(memberships)
        .innerJoin(accounts, eq(accounts.id, memberships.accountId))
        .where(eq(memberships.userId, userId))
        .orderBy(desc(accounts.isDefault), memberships.joinedAt);
    },
  };
}
