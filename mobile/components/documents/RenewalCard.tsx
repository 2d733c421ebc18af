import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { LinkRow } from '@/components/ui/LinkRow';
import { Text } from '@/components/ui/Text';
import { useDocuments } from '@/hooks/documents/useDocuments';
import { buildRenewalHref } from '@/lib/document-hrefs';
import type { DocumentView } from '@/sync/outbox/document-view';
import { router } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

/** Links a document to the one that it renews and to its successor, or offers to make a successor. */
export function RenewalCard({
  documentId,
  replacesId,
}: {
  documentId?: string;
  replacesId?: string | null;
}): ReactElement | null {
  const { t } = useTranslation();
  const documents = useDocuments().data ?? [];
  const predecessor = documents.find(({ id }) => id === replacesId);
  const successor = documents.find((document) => document.replacesId === documentId);
  const describeDocument = ({ title, number }: DocumentView): string =>
    [title, number].filter(Boolean).join(' · ');
  if (!documentId && !predecessor) return null;

  return (
    <Card title={t('renewal.section')}>
      <Text variant="detail">{t('renewal.explanation')}</Text>
      {predecessor && (
        <LinkRow
          label={t('renewal.replaces')}
          detail={describeDocument(predecessor)}
          href={`/documents/${predecessor.id}`}
        />
      )}
      {successor && (
        <LinkRow
          label={t('renewal.replacedBy')}
          detail={describeDocument(successor)}
          href={`/documents/${successor.id}`}
        />
      )}
      {documentId !== undefined && !successor && (
        <Button
          variant="secondary"
          icon={RefreshCw}
          label={t('renewal.renew')}
          onPress={() => router.replace(buildRenewalHref(documentId))}
        />
      )}
    </Card>
  );
}
