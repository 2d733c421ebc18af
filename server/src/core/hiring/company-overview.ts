import type { CompanyOverview } from '@berthbook/domain/schemas/company';
import { and, eq, inArray } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { applications, IS_UNREAD_BY_COMPANY, jobs, memberships, threads } from '../../db/schema';
import { canReadRecord, canSeeMembership, canSeeThread } from '../access';

export async function getCompanyOverview(database: Database, accountId: string): Promise<CompanyOverview> {
  const visibleMembershipIds = database
    .select({ id: memberships.id })
    .from(memberships)
    .where(canSeeMembership(accountId));
  const [joinRequestCount, newApplicationCount, openJobCount, memberCount, unreadThreadCount] =
    await Promise.all([
      database.$count(memberships, and(canSeeMembership(accountId), eq(memberships.status, 'pending'))),
      database.$count(
        applications,
        and(inArray(applications.membershipId, visibleMembershipIds), eq(applications.status, 'submitted')),
      ),
      database.$count(jobs, and(eq(jobs.accountId, accountId), eq(jobs.status, 'open'))),
      database.$count(memberships, canReadRecord(accountId)),
      database.$count(threads, and(canSeeThread(accountId), IS_UNREAD_BY_COMPANY)),
    ]);
  return { joinRequestCount, newApplicationCount, openJobCount, memberCount, unreadThreadCount };
}
