import type { IsoDate } from '@berthbook/domain/dates/iso-date';
import { listCoverageOptions } from '@berthbook/domain/rules/document-coverage';
import { createFitChecker, type FitFacts, type FitJob } from '@berthbook/domain/rules/job-fit';
import type { Company } from '@berthbook/domain/schemas/company';
import type { FitCheck } from '@berthbook/domain/schemas/fit';
import { and, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../../db/database';
import { currentDocuments, memberships, serviceSpans } from '../../db/schema';
import { canReadRecord } from '../access';
import { toRankKey, toVesselTypeKeys, truncateKey } from '../records/profile-keys';
import { createEmptyAvailability, readAvailabilityFacts } from './availability-facts';
import { isAmong, sumServedDays } from './search-sql';

interface PreparedJob {
  id: string;
  rankKey: string;
  vesselTypeKeys: string[];
  documentTypeKeys: string[];
  checkFit: (facts: FitFacts) => FitCheck[];
}

type ServedDays = Pick<FitFacts, 'servedDaysInRank' | 'servedDaysOnVesselType'>;

const NO_SERVED_DAYS: ServedDays = { servedDaysInRank: 0, servedDaysOnVesselType: 0 };

function prepareJob(job: FitJob & { id: string }, today: IsoDate): PreparedJob {
  return {
    id: job.id,
    rankKey: toRankKey(job.rank),
    vesselTypeKeys: toVesselTypeKeys(job.vesselType),
    documentTypeKeys: job.requirements.documents.flatMap(listCoverageOptions).flat().map(truncateKey),
    checkFit: createFitChecker(job, today),
  };
}

async function readCurrentDocuments(
  executor: QueryExecutor,
  userIds: string[],
  typeKeys: string[],
): Promise<Map<string, FitFacts['currentDocuments']>> {
  const { id, userId, type, typeKey, expiryDate } = currentDocuments;
  const documents = sql<FitFacts['currentDocuments']>`
    json_agg(json_build_object('id', ${id}, 'type', ${type}, 'expiryDate', ${expiryDate}))`;
  const rows = await executor
    .select({ userId, documents })
    .from(currentDocuments)
    .where(and(isAmong(userId, userIds), isAmong(typeKey, typeKeys)))
    .groupBy(userId);
  return new Map(rows.map((row) => [row.userId, row.documents]));
}

/** By index in `pairs`. */
async function readServedDays(
  executor: QueryExecutor,
  pairs: { userId: string; job: PreparedJob }[],
  today: IsoDate,
): Promise<Map<number, ServedDays>> {
  const pairsJson = JSON.stringify(
    pairs.map(({ userId, job: { rankKey, vesselTypeKeys } }, index) => ({
      index,
      userId,
      rankKey,
      vesselTypeKeys,
    })),
  );
  const rows = await executor
    .select({
      index: sql<number>`pair.index`,
      servedDaysInRank: sumServedDays(sql`${serviceSpans.rankKey} = pair."rankKey"`, today),
      servedDaysOnVesselType: sumServedDays(
        sql`${serviceSpans.vesselTypeKeys} && pair."vesselTypeKeys"`,
        today,
      ),
    })
    .from(serviceSpans)
    .innerJoin(
      sql`json_to_recordset(${pairsJson}) as pair (index integer, "userId" uuid, "rankKey" text, "vesselTypeKeys" text[])`,
      sql`${serviceSpans.userId} = pair."userId"`,
    )
    .groupBy(sql`pair.index`);
  return new Map(rows.map(({ index, ...servedDays }) => [index, servedDays]));
}

/** The checks of each pair, in the order of `pairs`. They are empty when `company` may not read the user's record. */
export async function computeMemberFits(
  executor: QueryExecutor,
  company: Company,
  pairs: { userId: string; job: FitJob & { id: string } }[],
  today: IsoDate,
): Promise<FitCheck[][]> {
  if (pairs.length === 0) return [];

  const jobsById = new Map<string, PreparedJob>();
  const preparedPairs = pairs.map(({ userId, job }) => {
    const preparedJob = jobsById.get(job.id) ?? prepareJob(job, today);
    jobsById.set(job.id, preparedJob);
    return { userId, job: preparedJob };
  });
  const userIds = pairs.map(({ userId }) => userId);
  const typeKeys = [...jobsById.values()].flatMap(({ documentTypeKeys }) => documentTypeKeys);

  const [memberRows, documentsByUserId, availabilityByUserId, servedDaysByIndex] = await Promise.all([
    executor
      .select({ userId: memberships.userId })
      .from(memberships)
      .where(and(isAmong(memberships.userId, userIds), canReadRecord(company.id))),
    readCurrentDocuments(executor, userIds, typeKeys),
    readAvailabilityFacts(executor, company.id, userIds, today),
    readServedDays(executor, preparedPairs, today),
  ]);
  const readableUserIds = new Set(memberRows.map(({ userId }) => userId));

  return preparedPairs.map(({ userId, job }, index) => {
    if (!readableUserIds.has(userId)) return [];
    const { availableFrom, assignments, acceptedBerths } =
      availabilityByUserId.get(userId) ?? createEmptyAvailability();
    return job.checkFit({
      availableFrom,
      assignments,
      acceptedBerths: acceptedBerths.filter(({ jobId }) => jobId !== job.id),
      currentDocuments: documentsByUserId.get(userId) ?? [],
      ...(servedDaysByIndex.get(index) ?? NO_SERVED_DAYS),
    });
  });
}
