import { ActionButton } from '@/components/ui/ActionButton';
import { Text } from '@/components/ui/Text';
import { useApplications } from '@/hooks/applications/useApplications';
import { countOpenApplications, useFillableJobs, useFillJob } from '@/hooks/applications/useFillJob';
import { formatCount } from '@berthbook/domain/english-format';
import type { CompanyJob } from '@berthbook/domain/schemas/job';
import { Handshake } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { formatApplicantNames } from './application-text';

function FillJobPrompt({ job }: { job: CompanyJob }): ReactElement | null {
  const { data: acceptedApplications = [] } = useApplications({ jobId: job.id, status: 'accepted' });
  const fillJob = useFillJob();
  const openCount = countOpenApplications(job);
  if (acceptedApplications.length === 0) return null;

  return (
    <div className="flex flex-wrap items-center justify-end gap-4 border border-l-4 border-l-gold bg-card p-4">
      <Handshake size={28} className="text-success" />
      <div role="status" className="min-w-0 flex-1 basis-64 space-y-0.5">
        <Text variant="strong" className="font-bold">
          {formatApplicantNames(acceptedApplications)} accepted your offer
        </Text>
        <Text variant="detail">
          “{job.title}” is still open
          {openCount > 0 && `, with ${formatCount(openCount, 'other applicant')} waiting`}.
        </Text>
      </div>
      <ActionButton
        action={fillJob}
        input={job}
        label={openCount > 0 ? 'Close job and tell the others' : 'Close job'}
      />
    </div>
  );
}

/** Without `jobId`, shows a prompt for every open job with an accepted offer. */
export function FillJobPrompts({ jobId }: { jobId?: string }): ReactNode {
  return useFillableJobs()
    .filter(({ id }) => jobId === undefined || id === jobId)
    .map((job) => <FillJobPrompt key={job.id} job={job} />);
}
