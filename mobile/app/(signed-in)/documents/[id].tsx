import { DocumentForm } from '@/components/documents/DocumentForm';
import { RecordGate } from '@/components/navigation/RecordGate';
import { Screen } from '@/components/navigation/Screen';
import { useDocuments } from '@/hooks/documents/useDocuments';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export default function EditDocumentScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('documents.editTitle')} parentHref="/documents">
      <RecordGate query={useDocuments()}>{(document) => <DocumentForm document={document} />}</RecordGate>
    </Screen>
  );
}
