import { DocumentPackForm } from '@/components/documents/DocumentPackForm';
import { Screen } from '@/components/navigation/Screen';
import { QueryGate } from '@/components/ui/QueryGate';
import { useCurrentDocuments } from '@/hooks/documents/useCurrentDocuments';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export default function DocumentPackScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('printouts.pack')} parentHref="/documents">
      <QueryGate query={useCurrentDocuments()}>
        {(documents) => <DocumentPackForm documents={documents} />}
      </QueryGate>
    </Screen>
  );
}
