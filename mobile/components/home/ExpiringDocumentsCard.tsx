import { DocumentStatusBadge } from '@/components/documents/DocumentStatusBadge';
import { ExpiryText } from '@/components/documents/ExpiryText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconLine } from '@/components/ui/IconLine';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useToday } from '@/hooks/useToday';
import { buildRenewalHref } from '@/lib/document-hrefs';
import type { DocumentView } from '@/sync/outbox/document-view';
import { EXPIRY_WINDOW_DAYS, listExpiringDocuments } from '@berthbook/domain/rules/document-status';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

const COLLAPSED_ROW_COUNT = 5;

export function ExpiringDocumentsCard({ documents }: { documents: DocumentView[] }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const expiringDocuments = listExpiringDocuments(documents, today);
  const hiddenCount = expiringDocuments.length - COLLAPSED_ROW_COUNT;

  return (
    <Card hasGoldEdge title={t('home.expiringTitle', { days: EXPIRY_WINDOW_DAYS })}>
      {documents.length === 0 && (
        <>
          <Text variant="detail">{t('documents.emptyMessage')}</Text>
          <Button label={t('documents.addFirst')} href="/documents/new" />
        </>
      )}
      {documents.length > 0 && expiringDocuments.length === 0 && (
        <IconLine icon={CircleCheck} color="success" text={t('home.nothingExpiring')} />
      )}
      {expiringDocuments.slice(0, COLLAPSED_ROW_COUNT).map((document) => (
        <View key={document.id} className="flex-row items-center gap-3 border-t border-hairline pt-3">
          <Touchable href={`/documents/${document.id}`} className="flex-1 gap-1">
            <Text variant="strong">{document.title}</Text>
            <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
              <DocumentStatusBadge document={document} today={today} />
              <ExpiryText expiryDate={document.expiryDate} today={today} />
            </View>
          </Touchable>
          <Button
            variant="secondary"
            className="min-h-11 px-3"
            label={t('renewal.renew')}
            href={buildRenewalHref(document.id)}
          />
        </View>
      ))}
      {hiddenCount > 0 && (
        <Button variant="link" label={t('home.moreExpiring', { count: hiddenCount })} href="/documents" />
      )}
    </Card>
  );
}
