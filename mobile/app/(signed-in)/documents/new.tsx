import { DocumentForm } from '@/components/documents/DocumentForm';
import { Screen } from '@/components/navigation/Screen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export default function NewDocumentScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('documents.newTitle')} parentHref="/documents">
      <DocumentForm />
    </Screen>
  );
}
