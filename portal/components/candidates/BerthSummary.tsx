import { describeBerth, describeRequirements, formatDuration } from '@/components/jobs/job-text';
import { ButtonLink } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { PagedList } from '@/hooks/usePagedList';
import { formatDate } from '@berthbook/domain/dates/date-text';
import { formatNumber, joinDetails } from '@berthbook/domain/english-format';
import type { Candidate } from '@berthbook/domain/schemas/crew';
import type { CompanyJob } from '@berthbook/domain/schemas/job';
import type { ReactElement } from 'react';

/** Ready candidates sort first, so the count is exact once a loaded one is not ready. */
function formatReadyCount(candidates: Candidate[], hasNextPage: boolean): string {
  const readyCount = candidates.filter(({ ready }) => ready).length;
  const isLowerBound = hasNextPage && readyCount === candidates.length;
  return `${formatNumber(readyCount)}${isLowerBound ? '+' : ''}`;
}

export function BerthSummary({ job, list }: { job: CompanyJob; list: PagedList<Candidate> }): ReactElement {
  const joining = job.joiningDate
    ? `Joining ${formatDate(job.joiningDate)}`
    : 'No joining date, so checked from today';
  return (
    <div className="navy-block flex items-center gap-6 border-l-4 border-gold px-5 pb-3 pt-5">
      <div className="min-w-0 flex-1">
        <Text variant="label" className="text-gold">
          {describeBerth(job)}
        </Text>
        <Text as="h2" variant="heading" className="my-1">
          {job.title}
        </Text>
        <p>{joinDetails(joining, job.joiningPort, formatDuration(job))}</p>
        <div className="flex flex-wrap items-center gap-x-3">
          <p className="text-muted">{describeRequirements(job)}</p>
          <ButtonLink
            to="/jobs/$jobId/edit"
            params={{ jobId: job.id }}
            isCompact
            variant="link"
            label="Edit requirements"
          />
        </div>
      </div>
      {list.data && (
        <div className="shrink-0 pb-2 text-right">
          <p className="text-4xl font-bold text-gold">{formatReadyCount(list.data, list.hasNextPage)}</p>
          <Text variant="label">Ready</Text>
        </div>
      )}
    </div>
  );
}
