import { DocumentForm } from '@/components/documents/DocumentForm';
import { Screen } from '@/components/navigation/Screen';
import { useNewDocumentFields } from '@/hooks/documents/useNewDocumentFields';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export default function NewDocumentScreen(): ReactElement {
  const { t } = useTranslation();
  const initialFields = useNewDocumentFields();
  return (
    <Screen title={t('documents.newTitle')} parentHref="/documents">
      <DocumentForm initialFields={initialFields} />
    </Screen>
  );
}
