import type { CrewMember, CrewQuery } from '@berthbook/domain/schemas/crew';
import type { ListPage } from '@berthbook/domain/schemas/http';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { canReadRecord } from '../../core/access';
import { formatCsv } from '../../core/csv';
import { isAfterCursor, PAGE_QUERY_LIMIT, type Keyset } from '../../core/pagination';
import { memberships, profiles, shipStays, users } from '../../db/schema';
import { buildMemberFilter, type MemberFilter } from './member-filter';
import { isCurrentStay, selectMemberPage, selectMembers, type CrewScope } from './member-rows';

const SORTS = {
  name: { sortColumn: profiles.nameKey, sortType: 'text' },
  rank: { sortColumn: profiles.rankKey, sortType: 'text' },
  nationality: { sortColumn: profiles.nationalityKey, sortType: 'text' },
  joinedAt: { sortColumn: memberships.joinedAt, sortType: 'timestamp' },
} as const;

const CSV_COLUMNS: Record<string, (member: CrewMember) => string | number | null | undefined> = {
  Name: ({ fullName }) => fullName,
  'E-mail': ({ email }) => email,
  Rank: ({ rank }) => rank,
  Nationality: ({ nationality }) => nationality,
  'Available from': ({ availableFrom }) => availableFrom,
  Vessel: ({ currentShip }) => currentShip?.vesselName,
  'Days on board': ({ currentShip }) => currentShip?.daysOnBoard,
  'Due off': ({ currentShip }) => currentShip?.signOffDate,
};

export function buildMemberKeyset({ sort = 'name', order = 'asc' }: CrewQuery): Keyset {
  return { ...SORTS[sort], name: `crew:${sort}:${order}`, idColumn: memberships.id, direction: order };
}

/** Sorts before it applies `recordCondition`, so the per-member subqueries stop once the page is full. */
function isInPage(
  { company, today }: CrewScope,
  { rowCondition, recordCondition }: MemberFilter,
  keyset: Keyset,
  cursor: string | undefined,
): SQL {
  const orderBy = sql.raw(`order by sort_value ${keyset.direction}, sort_id ${keyset.direction}`);
  // OFFSET keeps the planner from moving the outer condition into this subquery.
  const sortedProfiles = sql`
    select ${profiles.userId}, ${profiles.rankKey}, ${keyset.sortColumn} as sort_value, ${keyset.idColumn} as sort_id
    from ${memberships}
    join ${users} on ${eq(users.id, memberships.userId)}
    join ${profiles} on ${eq(profiles.userId, memberships.userId)}
    left join ${shipStays} on ${isCurrentStay(today)}
    where ${and(canReadRecord(company.id), rowCondition, isAfterCursor(keyset, cursor))}
    ${orderBy} offset 0`;
  return sql`${memberships.userId} = any(array(
    select ${profiles.userId} from (${sortedProfiles}) as ${profiles}
    where ${recordCondition} ${orderBy} limit ${PAGE_QUERY_LIMIT}
  ))`;
}

export async function listMembers(scope: CrewScope, query: CrewQuery): Promise<ListPage<CrewMember>> {
  const keyset = buildMemberKeyset(query);
  const filter = await buildMemberFilter(scope, query);
  const condition = filter.recordCondition
    ? isInPage(scope, filter, keyset, query.cursor)
    : filter.rowCondition;
  return selectMemberPage(scope, condition, keyset, query.cursor);
}

/** CSV of every match. */
export async function exportMembers(scope: CrewScope, query: Omit<CrewQuery, 'cursor'>): Promise<string> {
  const { rowCondition, recordCondition } = await buildMemberFilter(scope, query);
  const rows = await selectMembers(scope, and(rowCondition, recordCondition), buildMemberKeyset(query));
  const cellGetters = Object.values(CSV_COLUMNS);
  return formatCsv([
    Object.keys(CSV_COLUMNS),
    ...rows.map(({ member }) => cellGetters.map((getCell) => getCell(member) ?? null)),
  ]);
}
