import { Badge, type BadgeProps } from '@/components/ui/Badge';
import { FactList } from '@/components/ui/FactList';
import { PanelSection } from '@/components/ui/PanelSection';
import { Text } from '@/components/ui/Text';
import { formatTimestamp } from '@/lib/format';
import { formatDate } from '@berthbook/domain/dates/date-text';
import { joinDetails } from '@berthbook/domain/english-format';
import type { CompanyJob } from '@berthbook/domain/schemas/job';
import { Archive, Check } from 'lucide-react';
import type { ReactElement } from 'react';
import { ApplicationCountsByStatus } from './ApplicationCounts';
import { AudienceBadge } from './AudienceBadge';
import { FindCrewButton } from './FindCrewButton';
import { formatDuration, formatPay } from './job-text';
import { RequirementsSection } from './RequirementsSection';

const STATUS_BADGES: Record<CompanyJob['status'], BadgeProps> = {
  open: { label: 'Open', icon: Check, tone: 'success' },
  closed: { label: 'Closed', icon: Archive, tone: 'muted' },
};

export function JobDetail({ job }: { job: CompanyJob }): ReactElement {
  return (
    <>
      <div className="navy-block p-5">
        <Text variant="label" className="text-gold">
          {joinDetails(job.rank, job.vesselType)}
        </Text>
        <Text as="h2" variant="title" className="mb-3 mt-1">
          {job.title}
        </Text>
        <div className="flex flex-wrap items-center gap-2">
          <Badge {...STATUS_BADGES[job.status]} />
          <AudienceBadge isCommunity={job.isCommunity} />
          <Text variant="detail" className="ml-auto">
            Posted {formatTimestamp(job.postedAt)}
          </Text>
        </div>
        {job.status === 'open' && <FindCrewButton jobId={job.id} className="mt-5 w-full" />}
      </div>
      <ApplicationCountsByStatus job={job} />
      <FactList
        valuesByLabel={{
          Vessel: job.vesselName,
          Flag: job.flag,
          'Joining date': job.joiningDate && formatDate(job.joiningDate),
          'Joining port': job.joiningPort,
          Duration: formatDuration(job),
          'Monthly pay': formatPay(job),
        }}
      />
      <RequirementsSection requirements={job.requirements} />
      {job.description && (
        <PanelSection title="Description">
          <p dir="auto" className="whitespace-pre-line leading-6">
            {job.description}
          </p>
        </PanelSection>
      )}
    </>
  );
}
