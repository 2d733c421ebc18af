import type { IsoDate } from '@berthbook/domain/dates/iso-date';
import { findCurrentShip, type ShipAssignment } from '@berthbook/domain/rules/current-ship';
import type { Company } from '@berthbook/domain/schemas/company';
import type { CrewMember } from '@berthbook/domain/schemas/crew';
import type { ListPage } from '@berthbook/domain/schemas/http';
import { toSearchKey } from '@berthbook/domain/text';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { canReadRecord } from '../../core/access';
import {
  buildOrderBy,
  isAfterCursor,
  PAGE_QUERY_LIMIT,
  toListPage,
  type Keyset,
} from '../../core/pagination';
import { buildFileUrl } from '../../core/records/record-reader';
import type { Database } from '../../db/database';
import { memberships, profiles, shipStays, users } from '../../db/schema';

export interface CrewScope {
  database: Database;
  company: Company;
  today: IsoDate;
}

export const STAY_COLUMNS = {
  id: shipStays.assignmentId,
  vesselName: shipStays.vesselName,
  signOn: shipStays.signOnDate,
  plannedSignOff: shipStays.signOffDate,
};

const MEMBER_COLUMNS = {
  userId: memberships.userId,
  membershipId: memberships.id,
  fullName: profiles.fullName,
  email: users.email,
  photoFileId: profiles.photoFileId,
  rank: profiles.rank,
  nationality: profiles.nationality,
  availableFrom: profiles.availableFrom,
  joinedAt: memberships.joinedAt,
  stay: STAY_COLUMNS,
};

/** Joins `memberships` and at most one row of `shipStays`. */
export function isCurrentStay(today: IsoDate): SQL {
  return sql`${shipStays.userId} = ${memberships.userId} and ${today}::date between ${shipStays.startDate} and ${shipStays.endDate}`;
}

export function matchesVessel(vesselName: string | undefined): SQL | undefined {
  return vesselName ? eq(shipStays.vesselKey, toSearchKey(vesselName)) : undefined;
}

/** A stored stay is equivalent to one open assignment that lasts from its sign-on to its planned sign-off. */
export function toCurrentShip(
  stay: Omit<ShipAssignment, 'signOff'> | null,
  today: IsoDate,
): CrewMember['currentShip'] {
  const ship = stay && findCurrentShip([{ ...stay, signOff: null }], today);
  if (!ship) return null;
  const { assignment, daysOnBoard, signOffDate, isNearLimit } = ship;
  return { vesselName: assignment.vesselName, daysOnBoard, signOffDate, isNearLimit };
}

/** `condition` may refer to `memberships`, `users`, `profiles` and the current row of `shipStays`. */
export async function selectMembers(
  { database, company, today }: CrewScope,
  condition: SQL | undefined,
  keyset: Keyset,
  maxRowCount?: number,
): Promise<{ member: CrewMember; sortValue: string }[]> {
  const rows = await database.transaction(async (transaction) => {
    // Per-member subqueries have a high estimated cost, for which JIT compilation takes longer than the query.
    await transaction.execute(sql`set local jit = off`);
    const query = transaction
      .select({ ...MEMBER_COLUMNS, sortValue: sql`${keyset.sortColumn}`.mapWith(keyset.sortColumn) })
      .from(memberships)
      .innerJoin(users, eq(users.id, memberships.userId))
      .innerJoin(profiles, eq(profiles.userId, memberships.userId))
      .leftJoin(shipStays, isCurrentStay(today))
      .where(and(canReadRecord(company.id), condition))
      .orderBy(...buildOrderBy(keyset));
    return maxRowCount ? query.limit(maxRowCount) : query;
  });

  return rows.map(({ sortValue, photoFileId, stay, ...fields }) => ({
    sortValue: String(sortValue),
    member: {
      ...fields,
      photoUrl: photoFileId && buildFileUrl(photoFileId),
      currentShip: toCurrentShip(stay, today),
    },
  }));
}

export async function selectMemberPage(
  scope: CrewScope,
  condition: SQL | undefined,
  keyset: Keyset,
  cursor: string | undefined,
): Promise<ListPage<CrewMember>> {
  const rows = await selectMembers(
    scope,
    and(condition, isAfterCursor(keyset, cursor)),
    keyset,
    PAGE_QUERY_LIMIT,
  );
  const page = toListPage(keyset, rows, ({ sortValue, member }) => [sortValue, member.membershipId]);
  return { ...page, items: page.items.map(({ member }) => member) };
}
