import type { DialogChoice, DialogRequest } from '@/hooks/useFeedback';
import type { ReactElement } from 'react';
import { Button } from './Button';
import { Modal } from './Modal';

export type ChoiceDialogProps = DialogRequest & { onChoose: (choice: DialogChoice) => void };

export function ChoiceDialog({
  title,
  message,
  confirmLabel,
  alternativeLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onChoose,
}: ChoiceDialogProps): ReactElement {
  return (
    <Modal title={title} description={message} onClose={() => onChoose('cancel')}>
      <div className="flex flex-wrap justify-end gap-2">
        <Button variant="plain" label={cancelLabel} onClick={() => onChoose('cancel')} />
        {alternativeLabel && (
          <Button variant="secondary" label={alternativeLabel} onClick={() => onChoose('alternative')} />
        )}
        <Button
          variant={isDestructive ? 'danger' : 'primary'}
          label={confirmLabel}
          onClick={() => onChoose('confirm')}
        />
      </div>
    </Modal>
  );
}
