import { Banner } from '@/components/ui/Banner';
import { useMessageForm } from '@/hooks/inbox/useMessageForm';
import { useSessionScope } from '@/lib/session-scope';
import type { CompanyThread } from '@berthbook/domain/schemas/thread';
import type { ReactElement } from 'react';
import { Composer } from './Composer';

interface ThreadReplyProps {
  thread: CompanyThread;
  onSent: () => void;
}

export function ThreadReply({
  thread: { userId, fullName, isWritable },
  onSent,
}: ThreadReplyProps): ReactElement {
  const { api } = useSessionScope();
  const messageForm = useMessageForm(async (message) => {
    if (userId === null) throw new Error('Cannot send a message while thread.userId is null');
    await api.sendMessage(userId, message);
    onSent();
  });
  // A draft stays on screen after the membership ends, so that its text can be copied.
  const showsComposer = isWritable || messageForm.hasDraft;

  return (
    <div className="space-y-3 border-t px-6 py-4">
      {!isWritable && (
        <Banner severity="info">
          <b>This conversation is read-only.</b> {fullName} is no longer a member.
        </Banner>
      )}
      {showsComposer && <Composer messageForm={messageForm} isDisabled={!isWritable} />}
    </div>
  );
}
