import { QueryGate } from '@/components/ui/QueryGate';
import { useMessageHistory } from '@/hooks/messages/useMessageHistory';
import { useReadReceipt } from '@/hooks/messages/useReadReceipt';
import type { Thread } from '@berthbook/domain/schemas/thread';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Composer } from './Composer';
import { MessageList } from './MessageList';

export function Conversation({ thread }: { thread: Thread }): ReactElement {
  const history = useMessageHistory(thread.id);
  useReadReceipt(thread, history.data?.[0]?.sequence);
  return (
    <>
      <View className="flex-1">
        <QueryGate query={history}>
          {(messages) => <MessageList messages={messages} history={history} />}
        </QueryGate>
      </View>
      <Composer thread={thread} />
    </>
  );
}
