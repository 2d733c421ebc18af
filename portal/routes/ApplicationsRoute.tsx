import { ApplicationFilters } from '@/components/applications/ApplicationFilters';
import { ApplicationPanel } from '@/components/applications/ApplicationPanel';
import { ApplicationTable } from '@/components/applications/ApplicationTable';
import { FillJobPrompts } from '@/components/applications/FillJobPrompts';
import { ApprovalGate } from '@/components/company/ApprovalGate';
import { Page } from '@/components/navigation/Page';
import { useSearch } from '@tanstack/react-router';
import type { ReactElement } from 'react';

export default function ApplicationsRoute(): ReactElement {
  const { applicationId, jobId } = useSearch({ from: '/signed-in/applications' });
  return (
    <Page
      title="Applications"
      panel={applicationId && <ApplicationPanel key={applicationId} applicationId={applicationId} />}
    >
      <ApprovalGate>
        {!applicationId && <FillJobPrompts jobId={jobId} />}
        <ApplicationFilters />
        <ApplicationTable />
      </ApprovalGate>
    </Page>
  );
}
