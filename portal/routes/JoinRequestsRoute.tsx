import { ApprovalGate } from '@/components/company/ApprovalGate';
import { JoinRequestTable } from '@/components/members/JoinRequestTable';
import { Page } from '@/components/navigation/Page';
import type { ReactElement } from 'react';

export default function JoinRequestsRoute(): ReactElement {
  return (
    <Page title="Join requests">
      <ApprovalGate>
        <JoinRequestTable />
      </ApprovalGate>
    </Page>
  );
}
