import { useJobs } from '@/hooks/jobs/useJobs';
import { useAction, type Action } from '@/hooks/useAction';
import { useSessionScope } from '@/lib/session-scope';
import { formatCount } from '@berthbook/domain/english-format';
import { OPEN_APPLICATION_STATUSES } from '@berthbook/domain/rules/application-steps';
import type { CompanyJob } from '@berthbook/domain/schemas/job';

export function countOpenApplications({ applicationCounts }: CompanyJob): number {
  return OPEN_APPLICATION_STATUSES.reduce((sum, status) => sum + applicationCounts[status], 0);
}

/** Open jobs with an accepted offer. */
export function useFillableJobs(): CompanyJob[] {
  const { data: openJobs = [] } = useJobs({ status: 'open' }, { loadsAllPages: true });
  return openJobs.filter(({ applicationCounts }) => applicationCounts.accepted > 0);
}

function describeConsequences(job: CompanyJob): string {
  const openCount = countOpenApplications(job);
  const closingText = `No one else can apply for “${job.title}”.`;
  return openCount === 0
    ? closingText
    : `${closingText} ${formatCount(openCount, 'other application')} will be rejected, with a message that the berth is filled. This cannot be undone.`;
}

export function useFillJob(): Action<CompanyJob> {
  const { api } = useSessionScope();
  return useAction({
    getConfirmation: (job) => ({
      title: 'Close this job as filled?',
      message: describeConsequences(job),
      confirmLabel: 'Close job',
      isDestructive: false,
    }),
    sendRequest: ({ id }) => api.fillJob(id),
    successMessage: 'Berth filled and job closed',
  });
}
