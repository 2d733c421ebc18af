import { randomUUID } from 'node:crypto';
import { RANKS } from '@berthbook/domain/catalogues/ranks';
import { VESSEL_TYPES } from '@berthbook/domain/catalogues/vessel-types';
import { APPLICATION_STATUSES, OPEN_APPLICATION_STATUSES } from '@berthbook/domain/rules/application-steps';
import { suggestRequirements } from '@berthbook/domain/rules/job-fit';
import type { Company } from '@berthbook/domain/schemas/company';
import type { ListPage } from '@berthbook/domain/schemas/http';
import type { CompanyJob, CompanyJobQuery, JobFields, JobUpdate } from '@berthbook/domain/schemas/job';
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { assertApproved, canSeeMembership } from '../../core/access';
import { ApiError } from '../../core/api-error';
import { findAndLockApplications } from '../../core/hiring/company-applications';
import { transitionApplication } from '../../core/hiring/transitions';
import { buildOrderBy, isAfterCursor, PAGE_QUERY_LIMIT, toListPage } from '../../core/pagination';
import { hashFields } from '../../core/records/owned-records';
import { buildVersionedUpdate } from '../../core/records/versioned-update';
import type { Services } from '../../core/services';
import { applications, jobs, memberships } from '../../db/schema';
import { JOB_COLUMNS, JOB_KEYSET } from './job-columns';

interface CompanyJobOperations {
  listJobs: (company: Company, query: CompanyJobQuery) => Promise<ListPage<CompanyJob>>;
  getJob: (company: Company, id: string) => Promise<CompanyJob>;
  /** An identical replay succeeds and changes nothing. */
  createJob: (company: Company, request: JobFields & { id?: string }) => Promise<CompanyJob>;
  updateJob: (company: Company, id: string, request: JobUpdate) => Promise<CompanyJob>;
  /** Keeps `updatedAt`, so closing a job does not make a colleague's edit stale. */
  setJobStatus: (company: Company, id: string, status: CompanyJob['status']) => Promise<CompanyJob>;
  /** Closes the job and rejects its open applications. Safe to retry. */
  fillJob: (company: Company, id: string) => Promise<CompanyJob>;
}

function isCompanyJob(company: Company, id: string): SQL | undefined {
  return and(eq(jobs.id, id), eq(jobs.accountId, company.id));
}

function buildJobKeys({ rank, vesselType }: Pick<JobFields, 'rank' | 'vesselType'>): {
  rankKey: string;
  vesselTypeKey: string;
} {
  return { rankKey: RANKS.resolveKey(rank), vesselTypeKey: VESSEL_TYPES.resolveKey(vesselType) };
}

function buildApplicationCounts(company: Company): SQL<CompanyJob['applicationCounts']> {
  const entries = APPLICATION_STATUSES.map(
    (status) => sql`${status}::text, count(*) filter (where ${eq(applications.status, status)})`,
  );
  return sql`(
    select json_build_object(${sql.join(entries, sql`, `)})
    from ${applications} join ${memberships} on ${eq(memberships.id, applications.membershipId)}
    where ${eq(applications.jobId, jobs.id)} and ${canSeeMembership(company.id)}
  )`;
}

export function createCompanyJobOperations(services: Services): CompanyJobOperations {
  const { database } = services;

  function selectJobs(company: Company, condition: SQL | undefined): Promise<CompanyJob[]> {
    return database
      .select({
        ...JOB_COLUMNS,
        updatedAt: jobs.updatedAt,
        applicationCounts: buildApplicationCounts(company),
      })
      .from(jobs)
      .where(and(eq(jobs.accountId, company.id), condition))
      .orderBy(...buildOrderBy(JOB_KEYSET))
      .limit(PAGE_QUERY_LIMIT);
  }

  async function getJob(company: Company, id: string): Promise<CompanyJob> {
    const [job] = await selectJobs(company, eq(jobs.id, id));
    if (!job) throw new ApiError('not_found');
    return job;
  }

  return {
    getJob,

    async listJobs(company, { status, cursor }) {
      const rows = await selectJobs(
        company,
        and(status && eq(jobs.status, status), isAfterCursor(JOB_KEYSET, cursor)),
      );
      return toListPage(JOB_KEYSET, rows, ({ postedAt, id }) => [postedAt, id]);
    },

    async createJob(company, { id = randomUUID(), ...fields }) {
      const creationHash = hashFields(fields);
      const requirements = fields.requirements ?? suggestRequirements(fields.rank, fields.vesselType);
      const { rowCount } = await database
        .insert(jobs)
        .values({ ...fields, ...buildJobKeys(fields), id, accountId: company.id, creationHash, requirements })
        .onConflictDoNothing({ target: jobs.id });
      if (rowCount === 0) {
        const [existing] = await database.select().from(jobs).where(isCompanyJob(company, id));
        if (existing && existing.creationHash !== creationHash) throw new ApiError('id_conflict');
      }
      return getJob(company, id);
    },

    async updateJob(company, id, { updatedAt, ...fields }) {
      // Applicants still see the job's title, so an edit would let a suspended company write to them.
      if (company.status === 'suspended') throw new ApiError('company_not_approved');
      await database.transaction(async (transaction) => {
        const [current] = await transaction
          .select()
          .from(jobs)
          .where(isCompanyJob(company, id))
          .for('no key update');
        if (!current) throw new ApiError('not_found');
        const update = buildVersionedUpdate(current, fields, updatedAt);
        if (!update) return;
        const keys = buildJobKeys({ ...current, ...update });
        await transaction
          .update(jobs)
          .set({ ...update, ...keys })
          .where(eq(jobs.id, id));
      });
      return getJob(company, id);
    },

    async fillJob(company, id) {
      assertApproved(company);
      // This commits first: applying locks the user and then the job, so the reverse order could deadlock.
      await database.update(jobs).set({ status: 'closed' }).where(isCompanyJob(company, id));
      const isOpen = and(eq(applications.jobId, id), inArray(applications.status, OPEN_APPLICATION_STATUSES));
      await database.transaction(async (transaction) => {
        for (const { application } of await findAndLockApplications(transaction, company, isOpen)) {
          await transitionApplication(services, transaction, application, 'reject', 'berth_filled');
        }
      });
      return getJob(company, id);
    },

    async setJobStatus(company, id, status) {
      await database.update(jobs).set({ status }).where(isCompanyJob(company, id));
      return getJob(company, id);
    },
  };
}
