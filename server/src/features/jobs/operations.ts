import { RANKS } from '@berthbook/domain/catalogues/ranks';
import { VESSEL_TYPES } from '@berthbook/domain/catalogues/vessel-types';
import type { ListPage } from '@berthbook/domain/schemas/http';
import type { Job, JobQuery } from '@berthbook/domain/schemas/job';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { ApiError } from '../../core/api-error';
import { canReadJob, isJobListedFor } from '../../core/hiring/job-visibility';
import { buildOrderBy, isAfterCursor, PAGE_QUERY_LIMIT, toListPage } from '../../core/pagination';
import type { Services } from '../../core/services';
import { prepareFlatQuery, type SelectQuery } from '../../db/flat-query';
import { accounts, jobs } from '../../db/schema';
import { JOB_COLUMNS, JOB_KEYSET } from './job-columns';

interface JobOperations {
  /** Open jobs, newest first. */
  listJobs: (userId: string, query: JobQuery) => Promise<ListPage<Job>>;
  getJob: (userId: string, id: string) => Promise<Job>;
}

const COLUMNS = { ...JOB_COLUMNS, accountName: accounts.name };

function buildFilter({ rank, vesselType, cursor }: JobQuery): SQL | undefined {
  return and(
    rank ? eq(jobs.rankKey, RANKS.resolveKey(rank)) : undefined,
    vesselType ? eq(jobs.vesselTypeKey, VESSEL_TYPES.resolveKey(vesselType)) : undefined,
    isAfterCursor(JOB_KEYSET, cursor),
  );
}

export function createJobOperations({ database }: Services): JobOperations {
  function selectJobs(...conditions: SQL[]): SelectQuery<Job> {
    return database
      .select(COLUMNS)
      .from(jobs)
      .innerJoin(accounts, eq(accounts.id, jobs.accountId))
      .where(and(...conditions))
      .orderBy(...buildOrderBy(JOB_KEYSET))
      .limit(PAGE_QUERY_LIMIT);
  }

  const userIdParameter = sql.placeholder('userId');
  const listConditions = [eq(jobs.status, 'open'), isJobListedFor(userIdParameter)];
  const selectFirstPage = prepareFlatQuery(database, 'list_jobs', COLUMNS, selectJobs(...listConditions));
  const jobQuery = selectJobs(eq(jobs.id, sql.placeholder('id')), canReadJob(userIdParameter));
  const selectJob = prepareFlatQuery(database, 'get_job', COLUMNS, jobQuery);

  return {
    async listJobs(userId, query) {
      const filter = buildFilter(query);
      const rows = await (filter
        ? selectJobs(...listConditions, filter).execute({ userId })
        : selectFirstPage({ userId }));
      return toListPage(JOB_KEYSET, rows, ({ postedAt, id }) => [postedAt, id]);
    },

    async getJob(userId, id) {
      const [job] = await selectJob({ userId, id });
      if (!job) throw new ApiError('not_found');
      return job;
    },
  };
}
