import { Button } from '@/components/ui/Button';
import { Modal } from '@/components/ui/Modal';
import { useMessageForm } from '@/hooks/inbox/useMessageForm';
import { useSendToMembers, type Recipient } from '@/hooks/inbox/useSendToMembers';
import { formatCount } from '@berthbook/domain/english-format';
import type { ReactElement } from 'react';
import { Composer } from './Composer';

export interface MessageRequest {
  recipients: Recipient[];
  initialBody?: string;
  /** The job that the message links to. */
  jobId?: string;
  onSent?: () => void;
}

function RecipientList({ recipients }: Pick<MessageRequest, 'recipients'>): ReactElement {
  return (
    <ul aria-label="Recipients" tabIndex={0} className="flex max-h-24 flex-wrap gap-1 overflow-y-auto">
      {recipients.map(({ userId, fullName }) => (
        <li key={userId} className="min-w-0 bg-inset px-2 py-1 text-xs font-medium">
          {fullName}
        </li>
      ))}
    </ul>
  );
}

export function MessageDialog({
  recipients,
  initialBody,
  jobId,
  onSent,
  onClose,
}: MessageRequest & { onClose: () => void }): ReactElement {
  const sendToMembers = useSendToMembers(recipients);
  const messageForm = useMessageForm(async (message) => {
    await sendToMembers({ ...message, jobId });
    onSent?.();
    onClose();
  }, initialBody);
  const { isSubmitting } = messageForm.submission;
  const soleRecipient = recipients.length === 1 ? recipients[0] : undefined;

  async function closeDialog(): Promise<void> {
    // A request in flight cannot be discarded.
    if (!isSubmitting && (await messageForm.confirmDiscard())) onClose();
  }

  return (
    <Modal
      title={`Write to ${soleRecipient?.fullName ?? formatCount(recipients.length, 'member')}`}
      description={
        soleRecipient
          ? 'Your colleagues see this message, and any reply, in the inbox.'
          : 'Each member gets it in their own conversation and cannot see the others.'
      }
      onClose={() => void closeDialog()}
      className="max-w-2xl"
    >
      {!soleRecipient && <RecipientList recipients={recipients} />}
      <Composer
        messageForm={messageForm}
        isExpanded
        cancelControl={
          <Button variant="plain" label="Cancel" disabled={isSubmitting} onClick={() => void closeDialog()} />
        }
      />
    </Modal>
  );
}
