import { CARD_CLASSES } from '@/components/ui/Card';
import { mergeClasses } from '@/components/ui/merge-classes';
import { Picture } from '@/components/ui/Picture';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFileUri } from '@/hooks/useFileUri';
import type { IsoDate } from '@berthbook/domain/dates/iso-date';
import type { DocumentRecord } from '@berthbook/domain/schemas/document';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DocumentStatusBadge } from './DocumentStatusBadge';
import { ExpiryText } from './ExpiryText';

export function DocumentRow({ document, today }: { document: DocumentRecord; today: IsoDate }): ReactElement {
  const thumbnailUri = useFileUri(document.pages[0]?.thumbnailUrl ?? null);
  return (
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
          <DocumentStatusBadge document={document} today={today} />
        </View>
      </View>
    </Touchable>
  );
}
