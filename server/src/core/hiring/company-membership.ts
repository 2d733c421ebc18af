import { sql } from 'drizzle-orm';
import { memberships } from '../../db/schema';

/** Selects a `CompanyMembership`. Use it with `canSeeMembership`. */
export const COMPANY_MEMBERSHIP_COLUMNS = {
  id: memberships.id,
  userId: sql<string | null>`case when ${memberships.status} <> 'left' then ${memberships.userId} end`,
  status: memberships.status,
  fullName: memberships.fullName,
  email: memberships.email,
  origin: memberships.origin,
  joinedAt: memberships.joinedAt,
};
