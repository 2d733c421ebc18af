import { JobPanel } from '@/components/jobs/JobPanel';
import { JobTable } from '@/components/jobs/JobTable';
import { NewJobButton } from '@/components/jobs/NewJobButton';
import { Page } from '@/components/navigation/Page';
import { useSearch } from '@tanstack/react-router';
import type { ReactElement } from 'react';

export default function JobsRoute(): ReactElement {
  const { jobId } = useSearch({ from: '/signed-in/jobs' });
  return (
    <Page title="Jobs" action={<NewJobButton />} panel={jobId && <JobPanel key={jobId} jobId={jobId} />}>
      <JobTable />
    </Page>
  );
}
