import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import type { FormSubmission } from '@/hooks/form/useSchemaForm';
import type { ReactElement, ReactNode } from 'react';
import { twJoin } from 'tailwind-merge';

interface FormProps {
  submission: FormSubmission;
  submitLabel: string;
  cancelControl?: ReactNode;
  hasStickyFooter?: boolean;
  children: ReactNode;
}

export function Form({
  submission,
  submitLabel,
  cancelControl,
  hasStickyFooter,
  children,
}: FormProps): ReactElement {
  return (
    <form noValidate onSubmit={submission.submitForm} className="flex flex-col gap-4">
      {children}
      <div className={twJoin('space-y-4', hasStickyFooter && 'sticky bottom-0 z-20 border-t bg-page py-4')}>
        {submission.errorMessage && <Banner severity="error">{submission.errorMessage}</Banner>}
        <div className="flex justify-end gap-2">
          {cancelControl}
          <Button
            type="submit"
            label={submitLabel}
            isBusy={submission.isSubmitting}
            className={cancelControl ? 'min-w-40' : 'min-h-14 flex-1 text-base'}
          />
        </div>
      </div>
    </form>
  );
}
