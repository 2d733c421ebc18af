import { ApprovalGate } from '@/components/company/ApprovalGate';
import { JoinCodeCard } from '@/components/company/JoinCodeCard';
import { JoinCodeGuide } from '@/components/company/JoinCodeGuide';
import { Page } from '@/components/navigation/Page';
import type { ReactElement } from 'react';

export default function JoinCodeRoute(): ReactElement {
  return (
    <Page title="Join code">
      <ApprovalGate>
        <JoinCodeCard />
        <JoinCodeGuide />
      </ApprovalGate>
    </Page>
  );
}
