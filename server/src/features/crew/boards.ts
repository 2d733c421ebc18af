import { shiftByDays, type IsoDate } from '@berthbook/domain/dates/iso-date';
import type {
  CrewMember,
  DueOffQuery,
  ExpiringDocument,
  ExpiringQuery,
} from '@berthbook/domain/schemas/crew';
import type { ListPage } from '@berthbook/domain/schemas/http';
import { and, eq, isNotNull, lte, sql } from 'drizzle-orm';
import { canReadRecord } from '../../core/access';
import {
  buildOrderBy,
  isAfterCursor,
  PAGE_QUERY_LIMIT,
  toListPage,
  type Keyset,
} from '../../core/pagination';
import { currentDocuments, documents, memberships, profiles, shipStays } from '../../db/schema';
import {
  isCurrentStay,
  matchesVessel,
  selectMemberPage,
  STAY_COLUMNS,
  toCurrentShip,
  type CrewScope,
} from './member-rows';

/** The cursor holds the expiry date as its midnight in UTC, of which PostgreSQL reads only the date. */
const EXPIRY_KEYSET: Keyset = {
  name: 'expiring',
  sortColumn: currentDocuments.expiryDate,
  sortType: 'timestamp',
  idColumn: currentDocuments.id,
  direction: 'asc',
};

const DUE_OFF_KEYSET: Keyset = {
  name: 'dueOff',
  sortColumn: shipStays.signOffKey,
  sortType: 'text',
  idColumn: memberships.id,
  direction: 'asc',
};

/** Earliest expiry first, expired documents included. */
export async function listExpiringDocuments(
  { database, company, today }: CrewScope,
  { days, vesselName, cursor }: ExpiringQuery,
): Promise<ListPage<ExpiringDocument>> {
  const rows = await database
    .select({
      id: currentDocuments.id,
      userId: currentDocuments.userId,
      title: documents.title,
      expiryDate: sql<IsoDate>`${currentDocuments.expiryDate}`,
      fullName: profiles.fullName,
      rank: profiles.rank,
      stay: STAY_COLUMNS,
    })
    .from(currentDocuments)
    .innerJoin(documents, eq(documents.id, currentDocuments.id))
    .innerJoin(memberships, eq(memberships.userId, currentDocuments.userId))
    .innerJoin(profiles, eq(profiles.userId, memberships.userId))
    .leftJoin(shipStays, isCurrentStay(today))
    .where(
      and(
        canReadRecord(company.id),
        lte(currentDocuments.expiryDate, shiftByDays(today, Number(days))),
        matchesVessel(vesselName),
        isAfterCursor(EXPIRY_KEYSET, cursor),
      ),
    )
    .orderBy(...buildOrderBy(EXPIRY_KEYSET))
    .limit(PAGE_QUERY_LIMIT);

  const items = rows.map(({ stay, ...fields }) => ({ ...fields, currentShip: toCurrentShip(stay, today) }));
  return toListPage(EXPIRY_KEYSET, items, ({ expiryDate, id }) => [new Date(expiryDate).toISOString(), id]);
}

/** Members on board, earliest sign-off first, and those without one last. */
export function listDueOff(
  scope: CrewScope,
  { vesselName, cursor }: DueOffQuery,
): Promise<ListPage<CrewMember>> {
  const isOnBoard = and(isNotNull(shipStays.userId), matchesVessel(vesselName));
  return selectMemberPage(scope, isOnBoard, DUE_OFF_KEYSET, cursor);
}

/** The most common spelling of each vessel that has a member on board. A picker needs them all in one page. */
export async function listVessels({ database, company, today }: CrewScope): Promise<ListPage<string>> {
  const rows = await database
    .select({ name: sql<string>`mode() within group (order by ${shipStays.vesselName})` })
    .from(memberships)
    .innerJoin(shipStays, isCurrentStay(today))
    .where(canReadRecord(company.id))
    .groupBy(shipStays.vesselKey)
    .orderBy(shipStays.vesselKey);
  return { items: rows.map(({ name }) => name), nextCursor: null };
}
