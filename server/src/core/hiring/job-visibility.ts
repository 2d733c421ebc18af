import { eq, sql, type Placeholder, type SQL } from 'drizzle-orm';
import { accounts, applications, jobs, memberships } from '../../db/schema';
import { IS_APPROVED_COMPANY } from '../access';

type UserId = string | Placeholder;

const HAS_APPROVED_COMPANY = sql`exists (
  select from ${accounts} where ${eq(accounts.id, jobs.accountId)} and ${IS_APPROVED_COMPANY}
)`;

function hasMembership(userId: UserId, condition: SQL): SQL {
  return sql`${jobs.accountId} in (
    select ${memberships.accountId} from ${memberships} where ${eq(memberships.userId, userId)} and ${condition}
  )`;
}

/** A condition on `jobs`: the job is addressed to the seafarer, whether it is open or closed. */
export function isJobListedFor(userId: UserId): SQL<boolean> {
  const isActiveMember = hasMembership(userId, eq(memberships.status, 'active'));
  const choseToLeave = hasMembership(userId, eq(memberships.endedBy, 'leave'));
  return sql`(
    ${HAS_APPROVED_COMPANY}
    and (${isActiveMember} or (${jobs.isCommunity} and not ${choseToLeave}))
  )`;
}

/** A condition on `jobs`. A job stays readable for a seafarer who applied for it, unless its company is suspended. */
export function canReadJob(userId: UserId): SQL<boolean> {
  const hasApplied = sql`exists (
    select from ${applications} where ${eq(applications.jobId, jobs.id)} and ${eq(applications.userId, userId)}
  )`;
  return sql`(${isJobListedFor(userId)} or (${HAS_APPROVED_COMPANY} and ${hasApplied}))`;
}
