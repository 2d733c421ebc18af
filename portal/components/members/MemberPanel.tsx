import { SeafarerRecordView } from '@/components/record/SeafarerRecordView';
import { ActionButton } from '@/components/ui/ActionButton';
import { SidePanel } from '@/components/ui/SidePanel';
import { useRemoveMember, useSeafarerRecord } from '@/hooks/members/useMembers';
import { useNavigate } from '@tanstack/react-router';
import { UserMinus } from 'lucide-react';
import type { ReactElement } from 'react';

export function MemberPanel({ userId }: { userId: string }): ReactElement {
  const navigate = useNavigate({ from: '/members' });
  const closePanel = (): void => void navigate({ search: (search) => ({ ...search, userId: undefined }) });
  const { data: record } = useSeafarerRecord(userId);
  const removeMember = useRemoveMember(closePanel);
  return (
    <SidePanel
      label="Member record"
      onClose={closePanel}
      actions={
        record && (
          <ActionButton
            action={removeMember}
            input={record}
            variant="secondary"
            icon={UserMinus}
            label="Remove member"
          />
        )
      }
    >
      <SeafarerRecordView userId={userId} />
    </SidePanel>
  );
}
