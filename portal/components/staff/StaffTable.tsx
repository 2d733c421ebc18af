import { PagedTable } from '@/components/table/PagedTable';
import { RowSummary } from '@/components/table/RowSummary';
import type { TableColumn } from '@/components/table/table-model';
import { ActionButton } from '@/components/ui/ActionButton';
import { Avatar } from '@/components/ui/Avatar';
import { useSession } from '@/hooks/auth/useSession';
import { useRemoveStaff, useStaff, useUpdateStaffRole } from '@/hooks/staff/useStaff';
import type { StaffMember } from '@berthbook/domain/schemas/company';
import type { ReactElement } from 'react';
import { STAFF_ROLE_TEXTS } from './staff-roles';

function StaffActions({ member }: { member: StaffMember }): ReactElement {
  const { user } = useSession();
  const updateRole = useUpdateStaffRole(member);
  const removeStaff = useRemoveStaff(member);
  const isAdmin = user.role === 'admin';
  const isSelf = member.id === user.id;
  const otherRole = member.role === 'admin' ? 'recruiter' : 'admin';
  return (
    <div className="flex justify-end gap-2">
      {isAdmin && (
        <ActionButton action={updateRole} input={otherRole} variant="plain" label={`Make ${otherRole}`} />
      )}
      {(isAdmin || isSelf) && (
        <ActionButton
          action={removeStaff}
          input={undefined}
          variant="secondary"
          className="min-w-24"
          label={isSelf ? 'Leave' : 'Remove'}
        />
      )}
    </div>
  );
}

const COLUMNS: TableColumn<StaffMember>[] = [
  {
    id: 'name',
    header: 'Name',
    getSortValue: (member) => member.fullName,
    renderCell: (member) => (
      <RowSummary avatar={<Avatar fullName={member.fullName} />} detail={member.email}>
        {member.fullName}
      </RowSummary>
    ),
  },
  {
    id: 'role',
    header: 'Role',
    getSortValue: ({ role }) => role,
    renderCell: ({ role }) => (
      <RowSummary detail={STAFF_ROLE_TEXTS[role].description}>{STAFF_ROLE_TEXTS[role].label}</RowSummary>
    ),
  },
  {
    id: 'actions',
    header: 'Access',
    isRightAligned: true,
    renderCell: (member) => <StaffActions member={member} />,
  },
];

export function StaffTable(): ReactElement {
  const list = useStaff();
  return <PagedTable label="Staff" list={list} columns={COLUMNS} getRowId={({ id }) => id} />;
}
