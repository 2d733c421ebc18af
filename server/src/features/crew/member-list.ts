import type { CrewMember, CrewQuery } from '@berthbook/domain/schemas/crew';
import type { ListPage } from '@berthbook/domain/schemas/http';
import { formatCsv } from '../../core/csv';
import type { Keyset } from '../../core/pagination';
import { memberships, profiles } from '../../db/schema';
import { buildMemberFilter } from './member-filter';
import { selectMemberPage, selectMembers, type CrewScope } from './member-rows';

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

export async function listMembers(scope: CrewScope, query: CrewQuery): Promise<ListPage<CrewMember>> {
  return selectMemberPage(
    scope,
    await buildMemberFilter(scope, query),
    buildMemberKeyset(query),
    query.cursor,
  );
}

/** CSV of every match. */
export async function exportMembers(scope: CrewScope, query: Omit<CrewQuery, 'cursor'>): Promise<string> {
  const rows = await selectMembers(scope, await buildMemberFilter(scope, query), buildMemberKeyset(query));
  const cellGetters = Object.values(CSV_COLUMNS);
  return formatCsv([
    Object.keys(CSV_COLUMNS),
    ...rows.map(({ member }) => cellGetters.map((getCell) => getCell(member) ?? null)),
  ]);
}
