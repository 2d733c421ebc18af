import { Checklist } from '@/components/documents/Checklist';
import { Screen } from '@/components/navigation/Screen';
import { QueryGate } from '@/components/ui/QueryGate';
import { useCurrentDocuments } from '@/hooks/documents/useCurrentDocuments';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export default function ChecklistScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('checklist.title')} parentHref="/documents">
      <QueryGate query={useCurrentDocuments()}>
        {(documents) => <Checklist documents={documents} />}
      </QueryGate>
    </Screen>
  );
}
