import { PagedTable } from '@/components/table/PagedTable';
import { RowSummary } from '@/components/table/RowSummary';
import type { TableColumn } from '@/components/table/table-model';
import { ActionButton } from '@/components/ui/ActionButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { useRevokeInvitation, useStaffInvitations } from '@/hooks/staff/useStaffInvitations';
import { formatTimestamp } from '@/lib/format';
import type { StaffInvitation } from '@berthbook/domain/schemas/company';
import { Mail } from 'lucide-react';
import type { ReactElement } from 'react';
import { STAFF_ROLE_TEXTS } from './staff-roles';

function RevokeButton({ invitation }: { invitation: StaffInvitation }): ReactElement {
  const revokeInvitation = useRevokeInvitation();
  return (
    <ActionButton
      action={revokeInvitation}
      input={invitation}
      variant="secondary"
      className="min-w-24"
      label="Revoke"
    />
  );
}

const COLUMNS: TableColumn<StaffInvitation>[] = [
  { id: 'email', header: 'Sent to', renderCell: ({ email }) => <RowSummary>{email}</RowSummary> },
  { id: 'invitedRole', header: 'Role', renderCell: ({ role }) => STAFF_ROLE_TEXTS[role].label },
  { id: 'expiresAt', header: 'Expires', renderCell: ({ expiresAt }) => formatTimestamp(expiresAt) },
  {
    id: 'actions',
    header: 'Invitation',
    isRightAligned: true,
    renderCell: (invitation) => <RevokeButton invitation={invitation} />,
  },
];

export function InvitationTable(): ReactElement {
  const list = useStaffInvitations();
  return (
    <>
      <Text as="h2" variant="heading" className="mt-4">
        Invitations
      </Text>
      <PagedTable
        label="Invitations"
        list={list}
        columns={COLUMNS}
        getRowId={({ id }) => id}
        emptyState={
          <EmptyState
            icon={Mail}
            title="No open invitations"
            message="Use Invite staff to give each colleague a sign-in of their own."
          />
        }
      />
    </>
  );
}
