import { JobForm } from '@/components/jobs/JobForm';
import { Page } from '@/components/navigation/Page';
import { QueryGate } from '@/components/ui/QueryGate';
import { useJob } from '@/hooks/jobs/useJobs';
import { useParams } from '@tanstack/react-router';
import type { ReactElement } from 'react';

export default function EditJobRoute(): ReactElement {
  const { jobId } = useParams({ from: '/signed-in/jobs/$jobId/edit' });
  const query = useJob(jobId);
  return (
    <Page title="Edit job">
      <QueryGate query={query}>{(job) => <JobForm key={job.id} editedJob={job} />}</QueryGate>
    </Page>
  );
}
