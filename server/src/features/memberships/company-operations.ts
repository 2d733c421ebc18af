import type { Company } from '@berthbook/domain/schemas/company';
import type { BulkResult, ListPage } from '@berthbook/domain/schemas/http';
import type {
  CompanyMembership,
  MembershipDecision,
  MembershipQuery,
} from '@berthbook/domain/schemas/membership';
import { and, eq, inArray } from 'drizzle-orm';
import { assertApproved, canSeeMembership } from '../../core/access';
import { ApiError } from '../../core/api-error';
import { buildBulkResult } from '../../core/hiring/bulk-result';
import { COMPANY_MEMBERSHIP_COLUMNS } from '../../core/hiring/company-membership';
import { transitionMembership } from '../../core/hiring/transitions';
import {
  buildOrderBy,
  createNewestFirstKeyset,
  isAfterCursor,
  PAGE_QUERY_LIMIT,
  toListPage,
} from '../../core/pagination';
import { lockUsers } from '../../core/records/user-lock';
import type { Services } from '../../core/services';
import { memberships } from '../../db/schema';

const KEYSET = createNewestFirstKeyset('memberships', memberships.joinedAt, memberships.id);

interface CompanyMembershipOperations {
  listMemberships: (company: Company, query: MembershipQuery) => Promise<ListPage<CompanyMembership>>;
  decideMemberships: (company: Company, decision: MembershipDecision) => Promise<BulkResult>;
  decideMembership: (
    company: Company,
    id: string,
    step: MembershipDecision['step'],
  ) => Promise<CompanyMembership>;
}

export function createCompanyMembershipOperations(services: Services): CompanyMembershipOperations {
  const { database } = services;

  async function decideMemberships(company: Company, { ids, step }: MembershipDecision): Promise<BulkResult> {
    assertApproved(company);
    return database.transaction(async (transaction) => {
      const rows = await transaction
        .select()
        .from(memberships)
        .where(and(inArray(memberships.id, ids), canSeeMembership(company.id)));
      const userIds = rows.map(({ userId }) => userId);
      await lockUsers(transaction, userIds);

      const updatedIds = new Set<string>();
      for (const membership of rows) {
        if (await transitionMembership(services, transaction, membership, { step }))
          updatedIds.add(membership.id);
      }
      return buildBulkResult(ids, updatedIds);
    });
  }

  return {
    decideMemberships,

    async listMemberships(company, { status, cursor }) {
      const rows = await database
        .select(COMPANY_MEMBERSHIP_COLUMNS)
        .from(memberships)
        .where(
          and(
            canSeeMembership(company.id),
            status && eq(memberships.status, status),
            isAfterCursor(KEYSET, cursor),
          ),
        )
        .orderBy(...buildOrderBy(KEYSET))
        .limit(PAGE_QUERY_LIMIT);
      return toListPage(KEYSET, rows, ({ joinedAt, id }) => [joinedAt, id]);
    },

    async decideMembership(company, id, step) {
      const { updatedIds } = await decideMemberships(company, { ids: [id], step });
      const [membership] = await database
        .select(COMPANY_MEMBERSHIP_COLUMNS)
        .from(memberships)
        .where(and(eq(memberships.id, id), canSeeMembership(company.id)));
      if (!membership) throw new ApiError('not_found');
      if (updatedIds.length === 0) throw new ApiError('status_changed');
      return membership;
    },
  };
}
