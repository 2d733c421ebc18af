import { ApprovalGate } from '@/components/company/ApprovalGate';
import { CrewInvitationTable } from '@/components/invitations/CrewInvitationTable';
import { InviteCrewForm } from '@/components/invitations/InviteCrewForm';
import { Page } from '@/components/navigation/Page';
import type { ReactElement } from 'react';

export default function InviteCrewRoute(): ReactElement {
  return (
    <Page title="Invite crew">
      <ApprovalGate>
        <InviteCrewForm />
        <CrewInvitationTable />
      </ApprovalGate>
    </Page>
  );
}
