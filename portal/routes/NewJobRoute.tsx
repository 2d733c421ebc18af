import { JobForm } from '@/components/jobs/JobForm';
import { Page } from '@/components/navigation/Page';
import { QueryGate } from '@/components/ui/QueryGate';
import { useJob } from '@/hooks/jobs/useJobs';
import { useSearch } from '@tanstack/react-router';
import type { ReactElement } from 'react';

export default function NewJobRoute(): ReactElement {
  const { sourceId } = useSearch({ from: '/signed-in/jobs/new' });
  const sourceQuery = useJob(sourceId);
  return (
    <Page title="New job">
      {sourceId ? (
        <QueryGate query={sourceQuery}>{(job) => <JobForm key={job.id} sourceJob={job} />}</QueryGate>
      ) : (
        <JobForm />
      )}
    </Page>
  );
}
