import { MessageDialog, type MessageRequest } from '@/components/inbox/MessageDialog';
import { SeafarerRecordView } from '@/components/record/SeafarerRecordView';
import { ActionButton } from '@/components/ui/ActionButton';
import { Button, ButtonLink } from '@/components/ui/Button';
import { SidePanel } from '@/components/ui/SidePanel';
import { useThreads } from '@/hooks/inbox/useThreads';
import { useRemoveMember, useSeafarerRecord } from '@/hooks/members/useMembers';
import { useNavigate } from '@tanstack/react-router';
import { SquarePen, UserMinus } from 'lucide-react';
import { useState, type ReactElement, type ReactNode } from 'react';

interface MemberPanelProps {
  userId: string;
  /** Shown above the record. */
  children?: ReactNode;
}

export function MemberPanel({ userId, children }: MemberPanelProps): ReactElement {
  const navigate = useNavigate();
  const closePanel = (): Promise<void> =>
    navigate({ to: '.', search: (search) => ({ ...search, userId: undefined }) });
  const { data: record } = useSeafarerRecord(userId);
  const removeMember = useRemoveMember(closePanel);
  const thread = useThreads({ userId }).data?.[0];
  const [messageRequest, setMessageRequest] = useState<MessageRequest | null>(null);
  return (
    <SidePanel
      label="Member record"
      onClose={closePanel}
      actions={
        record && (
          <>
            <Button
              isCompact
              icon={SquarePen}
              label="Write message"
              onClick={() =>
                setMessageRequest({ recipients: [{ userId, fullName: record.profile.fullName }] })
              }
            />
            {thread && (
              <ButtonLink
                to="/inbox"
                search={{ threadId: thread.id }}
                isCompact
                variant="secondary"
                label="Messages"
              />
            )}
          </>
        )
      }
    >
      {children}
      <SeafarerRecordView userId={userId} />
      {record && (
        <div className="border-t pt-5">
          <ActionButton
            action={removeMember}
            input={record}
            variant="danger"
            icon={UserMinus}
            label="Remove member"
          />
        </div>
      )}
      {messageRequest && <MessageDialog {...messageRequest} onClose={() => setMessageRequest(null)} />}
    </SidePanel>
  );
}
