import { ActionButton } from '@/components/ui/ActionButton';
import { Text } from '@/components/ui/Text';
import type { MessageHistory } from '@/hooks/messages/useMessageHistory';
import { useDateFormat } from '@/hooks/useDateFormat';
import { toIsoDate, type IsoDate } from '@berthbook/domain/dates/iso-date';
import type { Message } from '@berthbook/domain/schemas/message';
import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MessageBubble } from './MessageBubble';

function getSentDate({ sentAt }: Message): IsoDate {
  return toIsoDate(new Date(sentAt));
}

function DayDivider({ date }: { date: IsoDate }): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <View className="h-px flex-1 bg-hairline" />
      <Text variant="label">{useDateFormat().formatDate(date)}</Text>
      <View className="h-px flex-1 bg-hairline" />
    </View>
  );
}

/** Opens at the newest message, follows new ones, and holds its position when earlier ones load. */
const SCROLL_BEHAVIOR = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.5,
  animateAutoScrollToBottom: false,
};

export function MessageList({
  messages,
  history,
}: {
  messages: Message[];
  history: MessageHistory;
}): ReactElement {
  const { t } = useTranslation();
  const oldestFirst = useMemo(() => [...messages].reverse(), [messages]);
  return (
    <FlashList
      data={oldestFirst}
      keyExtractor={({ id }) => id}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SCROLL_BEHAVIOR}
      ListHeaderComponent={
        <View className="w-full max-w-column self-center px-4 pt-3">
          {history.loadEarlierAction && (
            <ActionButton
              variant="link"
              label={t('messages.loadEarlier')}
              action={history.loadEarlierAction}
            />
          )}
        </View>
      }
      renderItem={({ item, index }) => {
        const previousMessage = oldestFirst[index - 1];
        const startsDay = !previousMessage || getSentDate(previousMessage) !== getSentDate(item);
        return (
          <View className="w-full max-w-column gap-3 self-center px-4 pb-3">
            {startsDay && <DayDivider date={getSentDate(item)} />}
            <MessageBubble key={item.id} message={item} onAcknowledge={history.acknowledgeMessage} />
          </View>
        );
      }}
    />
  );
}
