import { APPLICATION_BADGES } from '@/components/applications/application-text';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { formatCount, formatNumber } from '@berthbook/domain/english-format';
import { APPLICATION_STATUSES } from '@berthbook/domain/rules/application-steps';
import type { CompanyJob } from '@berthbook/domain/schemas/job';
import { Link } from '@tanstack/react-router';
import type { ReactElement } from 'react';

export function countApplications({ applicationCounts }: CompanyJob): number {
  return Object.values(applicationCounts).reduce((sum, count) => sum + count, 0);
}

export function ApplicationTotal({ job }: { job: CompanyJob }): ReactElement {
  const totalCount = countApplications(job);
  const newCount = job.applicationCounts.submitted;
  if (totalCount === 0) return <span className="whitespace-nowrap text-muted">No applications</span>;
  return (
    <Link
      to="/applications"
      search={{ jobId: job.id }}
      className="relative inline-flex min-h-10 flex-wrap items-center gap-x-2 gap-y-1 whitespace-nowrap"
    >
      <span className="text-link hover:underline">{formatCount(totalCount, 'application')}</span>
      {newCount > 0 && <Badge {...APPLICATION_BADGES.submitted} label={`${newCount} new`} />}
    </Link>
  );
}

export function ApplicationCountsByStatus({ job }: { job: CompanyJob }): ReactElement {
  return (
    <div className="grid grid-cols-2 gap-px border bg-hairline sm:grid-cols-4">
      {APPLICATION_STATUSES.map((status) => (
        <Link
          key={status}
          to="/applications"
          search={{ jobId: job.id, status }}
          className="bg-card p-3 -outline-offset-2 last:col-span-2 hover:bg-inset"
        >
          <Text variant="title">{formatNumber(job.applicationCounts[status])}</Text>
          <p className="text-xs font-medium text-link">{APPLICATION_BADGES[status].label}</p>
        </Link>
      ))}
    </div>
  );
}
