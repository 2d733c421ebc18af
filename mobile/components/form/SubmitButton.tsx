import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import type { FormSubmission } from '@/hooks/form/useSchemaForm';
import type { ReactElement } from 'react';

export function SubmitButton({
  label,
  submission,
}: {
  label: string;
  submission: FormSubmission;
}): ReactElement {
  return (
    <>
      {submission.errorMessage ? <Banner severity="error" message={submission.errorMessage} /> : null}
      <Button
        className="min-h-14"
        label={label}
        isBusy={submission.isSubmitting}
        onPress={submission.submitForm}
      />
    </>
  );
}
