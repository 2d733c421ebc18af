import { Badge } from '@/components/ui/Badge';
import { mergeClasses } from '@/components/ui/merge-classes';
import { Text } from '@/components/ui/Text';
import { useMessageText } from '@/hooks/messages/useMessageText';
import { useDateFormat } from '@/hooks/useDateFormat';
import type { Thread } from '@berthbook/domain/schemas/thread';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { UnreadCount } from './UnreadCount';

export function ThreadSummary({ thread }: { thread: Thread }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormat();
  const { accountName, lastMessage, unreadCount, isWritable, isDefault } = thread;
  return (
    <>
      <Text variant="strong" className={mergeClasses(unreadCount > 0 && 'font-bold')}>
        {accountName}
      </Text>
      {/* Two lines of this width hold less than the server's preview, so a cut shows an ellipsis. */}
      <Text variant="detail" numberOfLines={2} className="max-w-sm">
        {useMessageText(lastMessage)}
      </Text>
      <View className="mt-1 flex-row flex-wrap items-center gap-2">
        <UnreadCount count={unreadCount} />
        {!isWritable && !isDefault && <Badge icon={Lock} label={t('messages.readOnly')} />}
        <Text variant="label">{formatDateTime(thread.lastMessageAt)}</Text>
      </View>
    </>
  );
}
