import type { IsoDate } from '@berthbook/domain/dates/iso-date';
import type { AcceptedBerth, AvailabilityFacts } from '@berthbook/domain/rules/availability';
import type { ShipAssignment } from '@berthbook/domain/rules/current-ship';
import { and, eq, gte, isNull, or, sql, type SQLWrapper } from 'drizzle-orm';
import type { QueryExecutor } from '../../db/database';
import { applications, assignments, jobs, profiles } from '../../db/schema';
import { isAmong } from './search-sql';

interface MemberAvailability extends AvailabilityFacts {
  assignments: ShipAssignment[];
  acceptedBerths: (AcceptedBerth & { jobId: string })[];
}

export function createEmptyAvailability(): MemberAvailability {
  return { availableFrom: null, assignments: [], acceptedBerths: [] };
}

/** By user id. A user with no commitment from `today` on has no entry. The caller checks access. */
export async function readAvailabilityFacts(
  executor: QueryExecutor,
  accountId: string,
  userIds: string[] | SQLWrapper,
  today: IsoDate,
): Promise<Map<string, MemberAvailability>> {
  const { id, vesselName, signOn, signOff, plannedSignOff } = assignments;
  const [profileRows, assignmentRows, berthRows] = await Promise.all([
    executor
      .select({ userId: profiles.userId, availableFrom: profiles.availableFrom })
      .from(profiles)
      .where(and(isAmong(profiles.userId, userIds), gte(profiles.availableFrom, today))),
    executor
      .select({ userId: assignments.userId, id, vesselName, signOn, signOff, plannedSignOff })
      .from(assignments)
      .where(and(isAmong(assignments.userId, userIds), or(isNull(signOff), gte(signOff, today))))
      .orderBy(signOn, id),
    executor
      .select({
        userId: applications.userId,
        jobId: jobs.id,
        title: jobs.title,
        joiningDate: jobs.joiningDate,
        durationMonths: jobs.durationMonths,
        appliedOn: sql<IsoDate>`(${applications.profileSnapshotAt} at time zone 'UTC')::date`,
        hasAssignment: sql<boolean>`${assignments.id} is not null`,
      })
      .from(applications)
      .innerJoin(jobs, eq(jobs.id, applications.jobId))
      .leftJoin(
        assignments,
        and(eq(assignments.id, applications.id), eq(assignments.userId, applications.userId)),
      )
      .where(
        and(
          isAmong(applications.userId, userIds),
          eq(jobs.accountId, accountId),
          eq(applications.status, 'accepted'),
        ),
      ),
  ]);

  const factsByUserId = new Map<string, MemberAvailability>();
  function getOrCreateFacts(userId: string): MemberAvailability {
    const facts = factsByUserId.get(userId) ?? createEmptyAvailability();
    factsByUserId.set(userId, facts);
    return facts;
  }

  for (const row of profileRows) getOrCreateFacts(row.userId).availableFrom = row.availableFrom;
  for (const row of assignmentRows) getOrCreateFacts(row.userId).assignments.push(row);
  for (const row of berthRows) getOrCreateFacts(row.userId).acceptedBerths.push(row);
  return factsByUserId;
}
