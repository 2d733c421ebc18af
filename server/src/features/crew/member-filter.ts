import type { IsoDate } from '@berthbook/domain/dates/iso-date';
import { getContractPeriod, listAvailabilityGaps } from '@berthbook/domain/rules/availability';
import { listCoverageOptions } from '@berthbook/domain/rules/document-coverage';
import { toServiceDays } from '@berthbook/domain/rules/sea-months';
import type { CrewQuery } from '@berthbook/domain/schemas/crew';
import { toSearchKey } from '@berthbook/domain/text';
import { and, arrayOverlaps, eq, gte, isNotNull, isNull, like, not, or, sql, type SQL } from 'drizzle-orm';
import { canReadRecord } from '../../core/access';
import { readAvailabilityFacts } from '../../core/crew/availability-facts';
import { isAmong, sumServedDays } from '../../core/crew/search-sql';
import { toNationalityKey, toRankKey, toVesselTypeKeys, truncateKey } from '../../core/records/profile-keys';
import { currentDocuments, memberships, profiles, serviceSpans, shipStays, users } from '../../db/schema';
import { matchesVessel, type CrewScope } from './member-rows';

export interface MemberFilter {
  /** On the tables that `selectMembers` joins. */
  rowCondition: SQL | undefined;
  /** Runs subqueries for each member. Refers only to `profiles.userId` and `profiles.rankKey`. */
  recordCondition: SQL | undefined;
}

const PRESENCE_CONDITIONS = { onBoard: isNotNull(shipStays.userId), ashore: isNull(shipStays.userId) };

/** Matches words of the name, rank and nationality, any spelling of the rank, or the start of the e-mail address. */
function matchesSearch(search: string): SQL | undefined {
  // A search key holds only letters and digits, so it contains no LIKE wildcard.
  const wordConditions = search
    .split(/\s+/)
    .map(toSearchKey)
    .filter(Boolean)
    .map((key) => like(profiles.searchText, `%${key}%`));
  return or(
    and(...wordConditions),
    eq(profiles.rankKey, toRankKey(search)),
    sql`starts_with(${users.email}, ${search.toLowerCase()})`,
  );
}

function holdsDocument(requiredType: string, validUntil: IsoDate): SQL | undefined {
  const { userId, typeKey, expiryDate } = currentDocuments;
  const isValid = or(isNull(expiryDate), gte(expiryDate, validUntil));
  const holdsType = (key: string): SQL => sql`exists (
    select from ${currentDocuments}
    where ${and(eq(userId, profiles.userId), eq(typeKey, truncateKey(key)), isValid)}
  )`;
  return or(...listCoverageOptions(requiredType).map((keys) => and(...keys.map(holdsType))));
}

/** With a `monthCount` of 0, one served day is enough. */
function hasServed(spanCondition: SQL, monthCount: number, today: IsoDate): SQL {
  return sql`(
    select ${sumServedDays(spanCondition, today)} from ${serviceSpans}
    where ${eq(serviceSpans.userId, profiles.userId)}
  ) >= ${Math.max(1, toServiceDays({ months: monthCount, days: 0 }))}`;
}

/** Applies the availability rule of a job that starts on `joiningDate`. `profileCondition` narrows what is read. */
async function buildAvailabilityCondition(
  { database, company, today }: CrewScope,
  profileCondition: SQL | undefined,
  joiningDate: IsoDate,
): Promise<SQL> {
  const userIds = database
    .select({ userId: memberships.userId })
    .from(memberships)
    .innerJoin(profiles, eq(profiles.userId, memberships.userId))
    .where(and(canReadRecord(company.id), profileCondition));
  const contract = getContractPeriod({ joiningDate, durationMonths: null }, today);
  const factsByUserId = await readAvailabilityFacts(database, company.id, userIds, today);
  const unavailableUserIds = [...factsByUserId]
    .filter(([, facts]) => listAvailabilityGaps(facts, contract, today).length > 0)
    .map(([userId]) => userId);
  return not(isAmong(profiles.userId, unavailableUserIds));
}

/** A blank filter matches every member. */
export async function buildMemberFilter(scope: CrewScope, query: CrewQuery): Promise<MemberFilter> {
  const { today } = scope;
  const { search, rank, nationality, presence, availableBy, documentType, monthsInRank, vesselType } = query;
  const profileCondition = and(
    rank ? eq(profiles.rankKey, toRankKey(rank)) : undefined,
    nationality ? eq(profiles.nationalityKey, toNationalityKey(nationality)) : undefined,
  );

  const rowConditions = [profileCondition, matchesVessel(query.vesselName)];
  if (search) rowConditions.push(matchesSearch(search));
  if (presence) rowConditions.push(PRESENCE_CONDITIONS[presence]);
  if (availableBy) rowConditions.push(await buildAvailabilityCondition(scope, profileCondition, availableBy));

  const recordConditions: (SQL | undefined)[] = [];
  if (documentType) recordConditions.push(holdsDocument(documentType, query.documentValidUntil ?? today));
  if (monthsInRank)
    recordConditions.push(hasServed(eq(serviceSpans.rankKey, profiles.rankKey), monthsInRank, today));
  if (vesselType) {
    const isCredited = arrayOverlaps(serviceSpans.vesselTypeKeys, toVesselTypeKeys(vesselType));
    recordConditions.push(hasServed(isCredited, query.monthsOnVesselType ?? 0, today));
  }
  return { rowCondition: and(...rowConditions), recordCondition: and(...recordConditions) };
}
