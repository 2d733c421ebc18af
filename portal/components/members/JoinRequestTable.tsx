import { PagedTable } from '@/components/table/PagedTable';
import { RowSummary } from '@/components/table/RowSummary';
import type { TableColumn } from '@/components/table/table-model';
import { Avatar } from '@/components/ui/Avatar';
import { Badge, type BadgeProps } from '@/components/ui/Badge';
import { ButtonLink } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useJoinRequests } from '@/hooks/members/useJoinRequests';
import { formatTimestamp } from '@/lib/format';
import type { CompanyMembership } from '@berthbook/domain/schemas/membership';
import { useSearch } from '@tanstack/react-router';
import { ClipboardList, QrCode, UserPlus } from 'lucide-react';
import type { ReactElement } from 'react';
import { JoinRequestActions } from './JoinRequestActions';

const ORIGIN_BADGES: Record<CompanyMembership['origin'], BadgeProps> = {
  code: { label: 'Join code', icon: QrCode, tone: 'muted' },
  application: { label: 'Application', icon: ClipboardList, tone: 'link' },
};

const COLUMNS: TableColumn<CompanyMembership>[] = [
  {
    id: 'name',
    header: 'Seafarer',
    getSortValue: ({ fullName }) => fullName,
    renderCell: ({ fullName, email }) => (
      <RowSummary avatar={<Avatar fullName={fullName} />} detail={email}>
        {fullName}
      </RowSummary>
    ),
  },
  {
    id: 'origin',
    header: 'Came by',
    isSecondary: true,
    getSortValue: ({ origin }) => origin,
    renderCell: ({ origin }) => <Badge {...ORIGIN_BADGES[origin]} />,
  },
  {
    id: 'joinedAt',
    header: 'Asked',
    getSortValue: ({ joinedAt }) => joinedAt,
    renderCell: ({ joinedAt }) => formatTimestamp(joinedAt),
  },
  {
    id: 'actions',
    header: 'Decision',
    isRightAligned: true,
    renderCell: (request) => <JoinRequestActions requests={[request]} />,
  },
];

export function JoinRequestTable(): ReactElement {
  const { sort } = useSearch({ from: '/signed-in/requests' });
  const list = useJoinRequests({ loadsAllPages: sort !== undefined });
  return (
    <PagedTable
      label="Join requests"
      list={list}
      columns={COLUMNS}
      getRowId={({ id }) => id}
      selection={{
        getRowLabel: ({ fullName }) => fullName,
        renderActions: (requests) => <JoinRequestActions requests={requests} isPrimary />,
      }}
      emptyState={
        <EmptyState
          icon={UserPlus}
          title="No one is waiting"
          message="Seafarers appear here when they enter your join code or apply for a community vacancy."
          action={<ButtonLink to="/join-code" label="Share your join code" />}
        />
      }
    />
  );
}
