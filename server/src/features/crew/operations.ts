import { RANKS } from '@berthbook/domain/catalogues/ranks';
import { toIsoDate } from '@berthbook/domain/dates/iso-date';
import { computeSeaTime } from '@berthbook/domain/rules/sea-time';
import type { Company } from '@berthbook/domain/schemas/company';
import type { CrewMember, CrewQuery, SeafarerRecord } from '@berthbook/domain/schemas/crew';
import type { ListPage } from '@berthbook/domain/schemas/http';
import { toSearchKey } from '@berthbook/domain/text';
import { and, eq, like, or, sql, type SQL } from 'drizzle-orm';
import { canReadRecord } from '../../core/access';
import { ApiError } from '../../core/api-error';
import {
  buildOrderBy,
  isAfterCursor,
  PAGE_QUERY_LIMIT,
  toListPage,
  type Keyset,
} from '../../core/pagination';
import { buildFileUrl } from '../../core/records/record-reader';
import type { Services } from '../../core/services';
import { memberships, profiles, users } from '../../db/schema';

const SORTS = {
  name: { sortColumn: profiles.nameKey, sortType: 'text' },
  rank: { sortColumn: profiles.rankKey, sortType: 'text' },
  nationality: { sortColumn: profiles.nationalityKey, sortType: 'text' },
  joinedAt: { sortColumn: memberships.joinedAt, sortType: 'timestamp' },
} as const;

const MEMBER_COLUMNS = {
  userId: memberships.userId,
  membershipId: memberships.id,
  fullName: profiles.fullName,
  email: users.email,
  photoFileId: profiles.photoFileId,
  rank: profiles.rank,
  nationality: profiles.nationality,
  joinedAt: memberships.joinedAt,
};

interface CrewOperations {
  listSeafarers: (company: Company, query: CrewQuery) => Promise<ListPage<CrewMember>>;
  getSeafarer: (company: Company, userId: string) => Promise<SeafarerRecord>;
}

/** Matches words of the name, rank and nationality, any spelling of the rank, or the start of the e-mail address. */
function matchesSearch(search: string | undefined): SQL | undefined {
  if (!search) return undefined;
  // A search key holds only letters and digits, so it contains no LIKE wildcard.
  const wordConditions = search
    .split(/\s+/)
    .map(toSearchKey)
    .filter(Boolean)
    .map((key) => like(profiles.searchText, `%${key}%`));
  return or(
    and(...wordConditions),
    eq(profiles.rankKey, RANKS.resolveKey(search)),
    sql`starts_with(${users.email}, ${search.toLowerCase()})`,
  );
}

export function createCrewOperations({ database, recordReader }: Services): CrewOperations {
  return {
    async listSeafarers(company, { search, sort = 'name', order = 'asc', cursor }) {
      const keyset: Keyset = {
        ...SORTS[sort],
        name: `crew:${sort}:${order}`,
        idColumn: memberships.id,
        direction: order,
      };
      const rows = await database
        .select({ ...MEMBER_COLUMNS, sortValue: SORTS[sort].sortColumn })
        .from(memberships)
        .innerJoin(users, eq(users.id, memberships.userId))
        .innerJoin(profiles, eq(profiles.userId, memberships.userId))
        .where(and(canReadRecord(company.id), matchesSearch(search), isAfterCursor(keyset, cursor)))
        .orderBy(...buildOrderBy(keyset))
        .limit(PAGE_QUERY_LIMIT);

      const page = toListPage(keyset, rows, ({ sortValue, membershipId }) => [sortValue, membershipId]);
      const items = page.items.map(({ sortValue, photoFileId, ...member }) => ({
        ...member,
        photoUrl: photoFileId && buildFileUrl(photoFileId),
      }));
      return { ...page, items };
    },

    async getSeafarer(company, userId) {
      const [member] = await database
        .select({ membershipId: memberships.id, email: users.email })
        .from(memberships)
        .innerJoin(users, eq(users.id, memberships.userId))
        .where(and(eq(memberships.userId, userId), canReadRecord(company.id)));
      if (!member) throw new ApiError('not_found');

      const [profile, documents, assignments] = await Promise.all([
        recordReader.getProfile(userId),
        recordReader.listDocuments(userId),
        recordReader.listAssignments(userId),
      ]);
      const seaTime = computeSeaTime(assignments, toIsoDate(new Date()));
      return { ...member, profile, documents, assignments, seaTime };
    },
  };
}
