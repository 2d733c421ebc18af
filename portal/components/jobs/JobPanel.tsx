import { ActionButton } from '@/components/ui/ActionButton';
import { ButtonLink } from '@/components/ui/Button';
import { QueryGate } from '@/components/ui/QueryGate';
import { SidePanel } from '@/components/ui/SidePanel';
import { useCloseJob, useJob, useReopenJob } from '@/hooks/jobs/useJobs';
import type { CompanyJob } from '@berthbook/domain/schemas/job';
import { useNavigate } from '@tanstack/react-router';
import { Archive, ArchiveRestore, Copy, Pencil } from 'lucide-react';
import type { ReactElement } from 'react';
import { JobDetail } from './JobDetail';

function JobActions({ job }: { job: CompanyJob }): ReactElement {
  const closeJob = useCloseJob();
  const reopenJob = useReopenJob();
  return (
    <>
      <ButtonLink
        to="/jobs/$jobId/edit"
        params={{ jobId: job.id }}
        variant="secondary"
        isCompact
        icon={Pencil}
        label="Edit"
      />
      <ButtonLink
        to="/jobs/new"
        search={{ sourceId: job.id }}
        variant="secondary"
        isCompact
        icon={Copy}
        label="Duplicate"
      />
      {job.status === 'open' ? (
        <ActionButton action={closeJob} input={job} variant="secondary" icon={Archive} label="Close job" />
      ) : (
        <ActionButton action={reopenJob} input={job} icon={ArchiveRestore} label="Reopen job" />
      )}
    </>
  );
}

export function JobPanel({ jobId }: { jobId: string }): ReactElement {
  const navigate = useNavigate({ from: '/jobs' });
  const query = useJob(jobId);
  return (
    <SidePanel
      label="Job"
      actions={query.data && <JobActions job={query.data} />}
      onClose={() => navigate({ search: (search) => ({ ...search, jobId: undefined }) })}
    >
      <QueryGate query={query}>{(job) => <JobDetail job={job} />}</QueryGate>
    </SidePanel>
  );
}
