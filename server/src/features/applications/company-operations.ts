import { toIsoDate } from '@berthbook/domain/dates/iso-date';
import type {
  ApplicationDecision,
  ApplicationQuery,
  CompanyApplication,
} from '@berthbook/domain/schemas/application';
import type { Company } from '@berthbook/domain/schemas/company';
import type { BulkResult, ListPage } from '@berthbook/domain/schemas/http';
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { assertApproved, canReadRecord } from '../../core/access';
import { ApiError } from '../../core/api-error';
import { computeMemberFits } from '../../core/crew/member-fit';
import { buildBulkResult } from '../../core/hiring/bulk-result';
import { findAndLockApplications, isVisibleMembership } from '../../core/hiring/company-applications';
import { COMPANY_MEMBERSHIP_COLUMNS } from '../../core/hiring/company-membership';
import { transitionApplication } from '../../core/hiring/transitions';
import {
  buildOrderBy,
  createNewestFirstKeyset,
  isAfterCursor,
  PAGE_QUERY_LIMIT,
  toListPage,
} from '../../core/pagination';
import type { Services } from '../../core/services';
import { applications, jobs, memberships, profiles } from '../../db/schema';
import { buildRecordFingerprint } from './record-fingerprint';

const KEYSET = createNewestFirstKeyset('applications', applications.profileSnapshotAt, applications.id);

const APPLICATION_COLUMNS = {
  id: applications.id,
  jobId: applications.jobId,
  jobTitle: jobs.title,
  status: applications.status,
  profileSnapshotAt: applications.profileSnapshotAt,
  userId: applications.userId,
  job: {
    id: jobs.id,
    rank: jobs.rank,
    vesselType: jobs.vesselType,
    joiningDate: jobs.joiningDate,
    durationMonths: jobs.durationMonths,
    requirements: jobs.requirements,
  },
  membership: COMPANY_MEMBERSHIP_COLUMNS,
  profile: {
    userId: profiles.userId,
    fullName: profiles.fullName,
    rank: profiles.rank,
    nationality: profiles.nationality,
  },
  hasChangedSinceApplying: sql<boolean>`${applications.recordFingerprint} <> ${buildRecordFingerprint(applications.userId)}`,
};

interface CompanyApplicationOperations {
  listApplications: (company: Company, query: ApplicationQuery) => Promise<ListPage<CompanyApplication>>;
  getApplication: (company: Company, id: string) => Promise<CompanyApplication>;
  /** An applicant who has not been admitted can only be rejected. */
  decideApplications: (company: Company, decision: ApplicationDecision) => Promise<BulkResult>;
}

export function createCompanyApplicationOperations(services: Services): CompanyApplicationOperations {
  const { database } = services;

  async function selectApplications(
    company: Company,
    condition: SQL | undefined,
  ): Promise<CompanyApplication[]> {
    const rows = await database
      .select(APPLICATION_COLUMNS)
      .from(applications)
      .innerJoin(memberships, isVisibleMembership(company))
      .innerJoin(jobs, eq(jobs.id, applications.jobId))
      .leftJoin(profiles, and(eq(profiles.userId, applications.userId), canReadRecord(company.id)))
      .where(condition)
      .orderBy(...buildOrderBy(KEYSET))
      .limit(PAGE_QUERY_LIMIT);
    const fits = await computeMemberFits(database, company, rows, toIsoDate(new Date()));
    return rows.map(({ userId, job, profile, hasChangedSinceApplying, ...application }, index) => ({
      ...application,
      applicant: profile && { ...profile, hasChangedSinceApplying, fit: fits[index] ?? [] },
    }));
  }

  return {
    async listApplications(company, { jobId, status, cursor }) {
      const condition = and(
        jobId ? eq(applications.jobId, jobId) : undefined,
        status && eq(applications.status, status),
        isAfterCursor(KEYSET, cursor),
      );
      const rows = await selectApplications(company, condition);
      return toListPage(KEYSET, rows, ({ profileSnapshotAt, id }) => [profileSnapshotAt, id]);
    },

    async getApplication(company, id) {
      const [application] = await selectApplications(company, eq(applications.id, id));
      if (!application) throw new ApiError('not_found');
      return application;
    },

    async decideApplications(company, { ids, step }) {
      assertApproved(company);
      return database.transaction(async (transaction) => {
        const rows = await findAndLockApplications(transaction, company, inArray(applications.id, ids));
        const updatedIds = new Set<string>();
        for (const { application } of rows.filter(({ isAdmitted }) => isAdmitted || step === 'reject')) {
          if (await transitionApplication(services, transaction, application, step))
            updatedIds.add(application.id);
        }
        return buildBulkResult(ids, updatedIds);
      });
    },
  };
}
