import { Page } from '@/components/navigation/Page';
import { InvitationTable } from '@/components/staff/InvitationTable';
import { InviteStaffButton } from '@/components/staff/InviteStaffButton';
import { StaffTable } from '@/components/staff/StaffTable';
import { useSession } from '@/hooks/auth/useSession';
import type { ReactElement } from 'react';

export default function StaffRoute(): ReactElement {
  const { user, account } = useSession();
  const canInvite = user.role === 'admin' && account.status === 'approved';
  return (
    <Page title="Staff" action={canInvite && <InviteStaffButton />}>
      <StaffTable />
      {canInvite && <InvitationTable />}
    </Page>
  );
}
