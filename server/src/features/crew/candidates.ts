import { listGaps } from '@berthbook/domain/rules/job-fit';
import type { Candidate } from '@berthbook/domain/schemas/crew';
import type { ListPage } from '@berthbook/domain/schemas/http';
import { compareStrings } from '@berthbook/domain/text';
import { and, eq } from 'drizzle-orm';
import { canReadRecord } from '../../core/access';
import { ApiError } from '../../core/api-error';
import { computeMemberFits } from '../../core/crew/member-fit';
import { isAmong } from '../../core/crew/search-sql';
import { decodeCursor, toListPage, type Keyset } from '../../core/pagination';
import { toRankKey } from '../../core/records/profile-keys';
import { applications, jobs, memberships, profiles } from '../../db/schema';
import { buildMemberKeyset } from './member-list';
import { selectMembers, type CrewScope } from './member-rows';

const CANDIDATE_KEYSET: Keyset = { ...buildMemberKeyset({ sort: 'name' }), name: 'candidates' };
const GAP_COUNT_DIGITS = 4;

/** `sortValue` is the zero-padded gap count followed by the name key. */
type Position = [sortValue: string, membershipId: string];
type RankedMember = Pick<Candidate, 'userId' | 'gaps' | 'applicationStatus'> & { position: Position };

function comparePositions([firstValue, firstId]: Position, [secondValue, secondId]: Position): number {
  return compareStrings(firstValue, secondValue) || compareStrings(firstId, secondId);
}

/** The order depends on each member's fit, so every page compares the job with all members of its rank. */
async function rankMembers({ database, company, today }: CrewScope, jobId: string): Promise<RankedMember[]> {
  const [job] = await database
    .select()
    .from(jobs)
    .where(and(eq(jobs.id, jobId), eq(jobs.accountId, company.id)));
  if (!job) throw new ApiError('not_found');

  const rows = await database
    .select({
      userId: memberships.userId,
      membershipId: memberships.id,
      nameKey: profiles.nameKey,
      applicationStatus: applications.status,
    })
    .from(memberships)
    .innerJoin(profiles, eq(profiles.userId, memberships.userId))
    .leftJoin(applications, and(eq(applications.userId, memberships.userId), eq(applications.jobId, jobId)))
    .where(and(canReadRecord(company.id), eq(profiles.rankKey, toRankKey(job.rank))));
  const pairs = rows.map(({ userId }) => ({ userId, job }));
  const fits = await computeMemberFits(database, company, pairs, today);

  return rows
    .map(({ userId, membershipId, nameKey, applicationStatus }, index): RankedMember => {
      const gaps = listGaps(fits[index] ?? []);
      const sortValue = String(gaps.length).padStart(GAP_COUNT_DIGITS, '0') + nameKey;
      return { userId, gaps, applicationStatus, position: [sortValue, membershipId] };
    })
    .sort((first, second) => comparePositions(first.position, second.position));
}

/** Active members of the job's rank, by fewest gaps and then by name. */
export async function listCandidates(
  scope: CrewScope,
  jobId: string,
  cursor: string | undefined,
): Promise<ListPage<Candidate>> {
  const cursorPosition = cursor && decodeCursor(CANDIDATE_KEYSET, cursor);
  const rankedMembers = (await rankMembers(scope, jobId)).filter(
    ({ position }) => !cursorPosition || comparePositions(position, cursorPosition) > 0,
  );
  const page = toListPage(CANDIDATE_KEYSET, rankedMembers, ({ position }) => position);

  const userIds = page.items.map(({ userId }) => userId);
  const rows = await selectMembers(scope, isAmong(memberships.userId, userIds), CANDIDATE_KEYSET);
  const membersByUserId = new Map(rows.map(({ member }) => [member.userId, member]));
  const items = page.items.flatMap(({ userId, gaps, applicationStatus }) => {
    const member = membersByUserId.get(userId);
    return member ? [{ ...member, ready: gaps.length === 0, gaps, applicationStatus }] : [];
  });
  return { ...page, items };
}
