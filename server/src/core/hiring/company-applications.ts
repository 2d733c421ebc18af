import type { Company } from '@berthbook/domain/schemas/company';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Transaction } from '../../db/database';
import { applications, memberships, type ApplicationRow } from '../../db/schema';
import { canReadRecord, canSeeMembership } from '../access';
import { lockUsers } from '../records/user-lock';

/** Joins `applications` to the `memberships` that `company` may see. */
export function isVisibleMembership(company: Company): SQL | undefined {
  return and(eq(memberships.id, applications.membershipId), canSeeMembership(company.id));
}

/** Takes the applicants' user locks, and returns the applications as they are once the locks are held. */
export async function findAndLockApplications(
  transaction: Transaction,
  company: Company,
  condition: SQL | undefined,
): Promise<{ application: ApplicationRow; isAdmitted: boolean }[]> {
  const applicantIds = transaction
    .select({ id: applications.userId })
    .from(applications)
    .innerJoin(memberships, isVisibleMembership(company))
    .where(condition);
  await lockUsers(transaction, applicantIds);
  return transaction
    .select({ application: applications, isAdmitted: canReadRecord(company.id) })
    .from(applications)
    .innerJoin(memberships, isVisibleMembership(company))
    .where(condition);
}
