import { PagedTable } from '@/components/table/PagedTable';
import { RowSummary } from '@/components/table/RowSummary';
import type { TableColumn } from '@/components/table/table-model';
import { ActionButton } from '@/components/ui/ActionButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { useCrewInvitations, useRevokeCrewInvitation } from '@/hooks/invitations/useCrewInvitations';
import { formatTimestamp } from '@/lib/format';
import type { CrewInvitation } from '@berthbook/domain/schemas/crew-invitation';
import { MailPlus } from 'lucide-react';
import type { ReactElement } from 'react';

function RevokeButton({ invitation }: { invitation: CrewInvitation }): ReactElement {
  const revokeInvitation = useRevokeCrewInvitation();
  return <ActionButton action={revokeInvitation} input={invitation} variant="secondary" label="Revoke" />;
}

const COLUMNS: TableColumn<CrewInvitation>[] = [
  { id: 'email', header: 'Sent to', renderCell: ({ email }) => <RowSummary>{email}</RowSummary> },
  { id: 'expiresAt', header: 'Link expires', renderCell: ({ expiresAt }) => formatTimestamp(expiresAt) },
  {
    id: 'actions',
    header: 'Invitation',
    isRightAligned: true,
    renderCell: (invitation) => <RevokeButton invitation={invitation} />,
  },
];

export function CrewInvitationTable(): ReactElement {
  const list = useCrewInvitations();
  return (
    <>
      <Text as="h2" variant="heading" className="mt-4">
        Pending invitations
      </Text>
      <PagedTable
        label="Pending invitations"
        list={list}
        columns={COLUMNS}
        getRowId={({ id }) => id}
        emptyState={
          <EmptyState
            icon={MailPlus}
            title="No pending invitations"
            message="Paste addresses above to invite your crew. Those who accept move to Members."
          />
        }
      />
    </>
  );
}
