import type { Application } from '@berthbook/domain/schemas/application';
import { and, desc, eq, sql } from 'drizzle-orm';
import { IS_APPROVED_COMPANY } from '../../core/access';
import { ApiError } from '../../core/api-error';
import { canReadJob } from '../../core/hiring/job-visibility';
import { findMembership, transitionApplication, transitionMembership } from '../../core/hiring/transitions';
import { withUserLock } from '../../core/records/user-lock';
import type { Services } from '../../core/services';
import type { Transaction } from '../../db/database';
import { accounts, applications, jobs } from '../../db/schema';
import { buildRecordFingerprint } from './record-fingerprint';

type JobStatus = Application['jobStatus'];

interface ApplicationOperations {
  /** Newest first. */
  listApplications: (userId: string) => Promise<Application[]>;
  /** For a non-member, also sends a join request. */
  applyToJob: (userId: string, jobId: string) => Promise<Application>;
  /** Accepting an already accepted offer succeeds. */
  acceptOffer: (userId: string, id: string) => Promise<Application>;
  /** Withdrawing an already withdrawn application succeeds. */
  withdrawApplication: (userId: string, id: string) => Promise<Application>;
}

/** Returns the application's id. An error rolls back the join request too. */
async function insertApplication(
  services: Services,
  transaction: Transaction,
  userId: string,
  jobId: string,
): Promise<string> {
  // The share lock orders this transaction with one that closes the job.
  const [job] = await transaction
    .select()
    .from(jobs)
    .where(and(eq(jobs.id, jobId), canReadJob(userId)))
    .for('share');
  if (!job) throw new ApiError('not_found');

  const membershipKey = { userId, accountId: job.accountId };
  const joinRequest = await transitionMembership(services, transaction, membershipKey, {
    step: 'request',
    origin: 'application',
  });
  const membership = joinRequest ?? (await findMembership(transaction, membershipKey));
  if (!membership) throw new Error(`No membership in account ${job.accountId} after the request step`);

  const [application] = await transaction
    .insert(applications)
    .values({ jobId, userId, membershipId: membership.id, recordFingerprint: buildRecordFingerprint(userId) })
    .onConflictDoNothing({ target: [applications.userId, applications.jobId] })
    .returning({ id: applications.id });
  // In this order, the retry of a successful apply is not told that the job has closed since.
  if (!application) throw new ApiError('already_applied');
  if (job.status === 'closed') throw new ApiError('job_closed');
  return application.id;
}

export function createApplicationOperations(services: Services): ApplicationOperations {
  const { database } = services;
  const listQuery = database
    .select({
      id: applications.id,
      jobId: applications.jobId,
      userId: applications.userId,
      status: applications.status,
      profileSnapshotAt: applications.profileSnapshotAt,
      jobTitle: jobs.title,
      jobStatus: sql<JobStatus>`case when ${IS_APPROVED_COMPANY} then ${jobs.status} else 'closed' end`,
      accountName: accounts.name,
      jobTerms: {
        accountId: jobs.accountId,
        rank: jobs.rank,
        vesselType: jobs.vesselType,
        vesselName: jobs.vesselName,
        flag: jobs.flag,
        joiningDate: jobs.joiningDate,
        durationMonths: jobs.durationMonths,
      },
    })
    .from(applications)
    .innerJoin(jobs, eq(jobs.id, applications.jobId))
    .innerJoin(accounts, eq(accounts.id, jobs.accountId))
    .where(eq(applications.userId, sql.placeholder('userId')))
    .orderBy(desc(applications.profileSnapshotAt), applications.id)
    .prepare('list_applications');

  async function getApplication(userId: string, id: string): Promise<Application> {
    const application = (await listQuery.execute({ userId })).find((row) => row.id === id);
    if (!application) throw new ApiError('not_found');
    return application;
  }

  /** Returns the application unchanged when `step` is not allowed. */
  async function attemptStep(userId: string, id: string, step: 'accept' | 'withdraw'): Promise<Application> {
    await withUserLock(database, userId, async (transaction) => {
      const application = await transaction.query.applications.findFirst({
        where: and(eq(applications.id, id), eq(applications.userId, userId)),
      });
      if (application) await transitionApplication(services, transaction, application, step);
    });
    return getApplication(userId, id);
  }

  return {
    listApplications: (userId) => listQuery.execute({ userId }),

    async applyToJob(userId, jobId) {
      const id = await withUserLock(database, userId, (transaction) =>
        insertApplication(services, transaction, userId, jobId),
      );
      return getApplication(userId, id);
    },

    async acceptOffer(userId, id) {
      const { jobTerms } = await getApplication(userId, id);
      // An offer outlives the closing of its job, but is inert while the company is suspended.
      const approvedCount = await database.$count(
        accounts,
        and(eq(accounts.id, jobTerms.accountId), IS_APPROVED_COMPANY),
      );
      if (approvedCount === 0) throw new ApiError('job_closed');
      const application = await attemptStep(userId, id, 'accept');
      if (application.status !== 'accepted') throw new ApiError('status_changed');
      return application;
    },

    async withdrawApplication(userId, id) {
      const application = await attemptStep(userId, id, 'withdraw');
      if (application.status !== 'withdrawn') throw new ApiError('status_changed');
      return application;
    },
  };
}
