import { Badge } from '@/components/ui/Badge';
import { CARD_CLASSES } from '@/components/ui/Card';
import { mergeClasses } from '@/components/ui/merge-classes';
import { Picture } from '@/components/ui/Picture';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useThumbnailUri } from '@/hooks/useViewableFile';
import type { DocumentView } from '@/sync/outbox/document-view';
import type { IsoDate } from '@berthbook/domain/dates/iso-date';
import Archive from 'lucide-react-native/icons/archive';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DocumentStatusBadge } from './DocumentStatusBadge';
import { ExpiryText } from './ExpiryText';
import { SyncFailureBanner } from './SyncFailureBanner';
import { SyncStateBadge } from './SyncStateBadge';

interface DocumentRowProps {
  document: DocumentView;
  today: IsoDate;
  isArchived: boolean;
}

export function DocumentRow({ document, today, isArchived }: DocumentRowProps): ReactElement {
  const { t } = useTranslation();
  const thumbnailUri = useThumbnailUri(document.pages[0]);
  return (
    <View>
      <Touchable href={`/documents/${document.id}`} className={mergeClasses(CARD_CLASSES, 'flex-row p-3')}>
        <Picture
          uri={thumbnailUri}
          label=""
          placeholderIcon={FileText}
          className="h-20 w-16 border border-hairline"
        />
        <View className="flex-1 gap-0.5">
          <Text variant="strong">{document.title}</Text>
          {document.number ? <Text variant="detail">{document.number}</Text> : null}
          <ExpiryText expiryDate={document.expiryDate} today={today} />
          <View className="mt-1.5 flex-row flex-wrap gap-2">
            {isArchived ? (
              <Badge icon={Archive} label={t('renewal.archived')} />
            ) : (
              <DocumentStatusBadge document={document} today={today} />
            )}
            {document.syncState !== 'synced' && <SyncStateBadge document={document} />}
          </View>
        </View>
      </Touchable>
      {document.activity?.kind === 'sending' && <ProgressBar fraction={document.activity.progress} />}
      <SyncFailureBanner document={document} />
    </View>
  );
}
