import { BottomBar } from '@/components/ui/BottomBar';
import { ScrollPage } from '@/components/ui/ScrollPage';
import type { FormSubmission } from '@/hooks/form/useSchemaForm';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SubmitButton } from './SubmitButton';

interface FormPageProps {
  submission: FormSubmission;
  submitLabel?: string;
  header?: ReactNode;
  children: ReactNode;
}

export function FormPage({ submission, submitLabel, header, children }: FormPageProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ScrollPage header={header}>{children}</ScrollPage>
      <BottomBar>
        <SubmitButton label={submitLabel ?? t('common.save')} submission={submission} />
      </BottomBar>
    </>
  );
}
