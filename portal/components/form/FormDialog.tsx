import { Button } from '@/components/ui/Button';
import { Modal } from '@/components/ui/Modal';
import type { FormSubmission } from '@/hooks/form/useSchemaForm';
import type { ReactElement, ReactNode } from 'react';
import { Form } from './Form';

interface FormDialogProps {
  title: string;
  description: string;
  submission: FormSubmission;
  /** Defaults to `title`. */
  submitLabel?: string;
  onClose: () => void;
  children: ReactNode;
}

export function FormDialog({
  title,
  description,
  submission,
  submitLabel = title,
  onClose,
  children,
}: FormDialogProps): ReactElement {
  return (
    <Modal title={title} description={description} onClose={onClose}>
      <Form
        submission={submission}
        submitLabel={submitLabel}
        cancelControl={<Button variant="plain" label="Cancel" onClick={onClose} />}
      >
        {children}
      </Form>
    </Modal>
  );
}
