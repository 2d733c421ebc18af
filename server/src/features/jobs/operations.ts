import { RANKS } from '@berthbook/domain/catalogues/ranks';
import { VESSEL_TYPES } from '@berthbook/domain/catalogues/vessel-types';
import type { ListPage } from '@berthbook/domain/schemas/http';
import type { Job, JobQuery } from '@berthbook/domain/schemas/job';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { ApiError } from '../../core/api-error';
import { canReadJob, isJobListedFor } from '../../core/hiring/job-visibility';
import { buildOrderBy, isAfterCursor, PAGE_QUERY_LIMIT, toListPage } from '../../core/pagination';
import type { Services } from '../../core/services';
import { accounts, jobs } from '../../db/schema';
import { JOB_COLUMNS, JOB_KEYSET } from './job-columns';

interface JobOperations {
  /** Open jobs, newest first. */
  listJobs: (userId: string, query: JobQuery) => Promise<ListPage<Job>>;
  getJob: (userId: string, id: string) => Promise<Job>;
}

interface JobStatement {
  execute: (placeholderValues: Record<string, string>) => Promise<Job[]>;
}

function buildFilter({ rank, vesselType, cursor }: JobQuery): SQL | undefined {
  return and(
    rank ? eq(jobs.rankKey, RANKS.resolveKey(rank)) : undefined,
    vesselType ? eq(jobs.vesselTypeKey, VESSEL_TYPES.resolveKey(vesselType)) : undefined,
    isAfterCursor(JOB_KEYSET, cursor),
  );
}

export function createJobOperations({ database }: Services): JobOperations {
  function selectJobs(...conditions: SQL[]): JobStatement & { prepare: (name: string) => JobStatement } {
    return database
      .select({ ...JOB_COLUMNS, accountName: accounts.name })
      .from(jobs)
      .innerJoin(accounts, eq(accounts.id, jobs.accountId))
      .where(and(...conditions))
      .orderBy(...buildOrderBy(JOB_KEYSET))
      .limit(PAGE_QUERY_LIMIT);
  }

  const userIdParameter = sql.placeholder('userId');
  const listConditions = [eq(jobs.status, 'open'), isJobListedFor(userIdParameter)];
  const firstPageQuery = selectJobs(...listConditions).prepare('list_jobs');
  const jobQuery = selectJobs(eq(jobs.id, sql.placeholder('id')), canReadJob(userIdParameter)).prepare(
    'get_job',
  );

  return {
    async listJobs(userId, query) {
      const filter = buildFilter(query);
      const statement = filter ? selectJobs(...listConditions, filter) : firstPageQuery;
      return toListPage(JOB_KEYSET, await statement.execute({ userId }), ({ postedAt, id }) => [
        postedAt,
        id,
      ]);
    },

    async getJob(userId, id) {
      const [job] = await jobQuery.execute({ userId, id });
      if (!job) throw new ApiError('not_found');
      return job;
    },
  };
}
