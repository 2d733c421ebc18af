import type { HiringApi } from '@berthbook/client/seafarer/hiring-api';
import { ERROR_MESSAGES, type ErrorCode } from '@berthbook/domain/errors';
import { matchesJobFilter } from '@berthbook/domain/rules/job-filter';
import { getNextMembershipStatus, type MembershipStep } from '@berthbook/domain/rules/membership-steps';
import type { Application } from '@berthbook/domain/schemas/application';
import type { Job } from '@berthbook/domain/schemas/job';
import { joinRequestSchema, type JoinRequest, type Membership } from '@berthbook/domain/schemas/membership';
import { createApiError, parseRequest, rejectUnsupportedCall } from './api-errors';
import { SAMPLE_ACCOUNT, SAMPLE_JOBS, SAMPLE_JOIN_CODE } from './sample-company';

const DEFAULT_ACCOUNT = {
  accountId: '00000000-0000-4000-8000-000000000001',
  accountName: 'Berthbook Community',
};

export interface MemoryHiring {
  api: HiringApi;
  /** What the sample company's staff would do in the portal. */
  activateMembership: () => void;
}

function createJoinCodeError(status: number, code: ErrorCode): Error {
  return createApiError(status, code, { joinCode: ERROR_MESSAGES[code] });
}

export function createMemoryHiring(userId: string, generateId: () => string): MemoryHiring {
  const timestamps = { joinedAt: new Date().toISOString(), recordOpenedAt: null, scansOpenedAt: null };
  const defaultMembership: Membership = {
    ...DEFAULT_ACCOUNT,
    id: generateId(),
    userId,
    isDefault: true,
    status: 'active',
    endedBy: null,
    ...timestamps,
  };
  const applications: Application[] = [];
  let membership: Membership | undefined;

  function applyStep(step: MembershipStep): Membership {
    const status = getNextMembershipStatus(membership?.status ?? 'left', step);
    if (!status) throw createApiError(409, 'status_changed');
    const id = membership?.id ?? generateId();
    membership = {
      ...SAMPLE_ACCOUNT,
      id,
      userId,
      isDefault: false,
      status,
      endedBy: step === 'leave' ? step : null,
      ...timestamps,
    };
    return membership;
  }

  function assertJoinable(request: JoinRequest): void {
    if (parseRequest(joinRequestSchema, request).joinCode !== SAMPLE_JOIN_CODE)
      throw createJoinCodeError(404, 'join_code_unknown');
    if (membership?.status === 'active') throw createJoinCodeError(409, 'already_member');
    if (membership?.status === 'pending') throw createJoinCodeError(409, 'already_requested');
  }

  function listVisibleJobs(): Job[] {
    if (membership?.status === 'left') return [];
    return SAMPLE_JOBS.filter((job) => job.isCommunity || membership?.status === 'active');
  }

  async function getJob(id: string): Promise<Job> {
    const job = listVisibleJobs().find((visibleJob) => visibleJob.id === id);
    if (!job) throw createApiError(404, 'not_found');
    return job;
  }

  const api: HiringApi = {
    listMemberships: async () => ({
      items: membership ? [defaultMembership, membership] : [defaultMembership],
      nextCursor: null,
    }),
    async previewAccount(request) {
      assertJoinable(request);
      return { accountName: SAMPLE_ACCOUNT.accountName };
    },
    async requestMembership(request) {
      assertJoinable(request);
      return applyStep('request');
    },
    async leaveMembership(id) {
      if (id === defaultMembership.id) throw createApiError(409, 'default_account_required');
      return applyStep('leave');
    },

    listJobs: async () => ({ items: listVisibleJobs(), nextCursor: null }),
    searchJobs: async (filter) => ({
      items: listVisibleJobs().filter((job) => matchesJobFilter(job, filter)),
      nextCursor: null,
    }),
    getJob,

    listApplications: async () => ({ items: [...applications], nextCursor: null }),
    async applyToJob(jobId) {
      const { title, accountName, status, ...jobTerms } = await getJob(jobId);
      if (applications.some((application) => application.jobId === jobId))
        throw createApiError(409, 'already_applied');
      if (!membership) applyStep('request');
      const application: Application = {
        id: generateId(),
        userId,
        jobId,
        jobTitle: title,
        jobStatus: status,
        jobTerms,
        accountName,
        status: 'submitted',
        profileSnapshotAt: new Date().toISOString(),
      };
      applications.unshift(application);
      return application;
    },
    withdrawApplication: rejectUnsupportedCall,
    acceptOffer: rejectUnsupportedCall,
    previewInvitation: rejectUnsupportedCall,
    acceptInvitation: rejectUnsupportedCall,
  };

  return {
    api,
    activateMembership() {
      if (membership?.status === 'pending') applyStep('activate');
    },
  };
}
