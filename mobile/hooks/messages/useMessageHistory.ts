import type { QueryState } from '@/hooks/query-state';
import { useAction, type Action } from '@/hooks/useAction';
import { useListQuery } from '@/hooks/useListQuery';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { updateCachedItems } from '@/lib/cache-updates';
import { createRecentMessagesQuery, EARLIER_MESSAGES_KEY } from '@/lib/queries';
import { useSessionScope } from '@/lib/session-context';
import { mergeMessages } from '@berthbook/domain/rules/message-history';
import type { ListPage } from '@berthbook/domain/schemas/http';
import type { Message } from '@berthbook/domain/schemas/message';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

export interface MessageHistory extends QueryState<Message[]> {
  loadEarlierAction: Action | null;
  acknowledgeMessage: (messageId: string) => Promise<void>;
}

/** A thread's messages, newest first. The device keeps the recent ones; earlier pages last for the session. */
export function useMessageHistory(threadId: string): MessageHistory {
  const { api, queryClient } = useSessionScope();
  const recentQuery = useMemo(() => createRecentMessagesQuery(api, threadId), [api, threadId]);
  const earlierKey = [...EARLIER_MESSAGES_KEY, threadId];
  const recent = useListQuery(recentQuery);
  const earlierMessages = useQuery<ListPage<Message>>({ queryKey: earlierKey, queryFn: skipToken }).data
    ?.items;
  const messages = useMemo(
    () => recent.data && mergeMessages([...(earlierMessages ?? []), ...recent.data]),
    [recent.data, earlierMessages],
  );
  const oldestSequence = messages?.at(-1)?.sequence ?? 1;
  useRefetchOnFocus(recentQuery);

  /** Includes the recent messages, so that no gap opens when new ones push them out of the recent page. */
  function retainMessages(addedMessages: Message[]): void {
    queryClient.setQueryData<ListPage<Message>>(earlierKey, (list) => ({
      items: mergeMessages([...(list?.items ?? []), ...(messages ?? []), ...addedMessages]),
      nextCursor: null,
    }));
  }

  async function acknowledgeMessage(messageId: string): Promise<void> {
    const message = await api.acknowledgeMessage(messageId);
    retainMessages([message]);
    updateCachedItems(queryClient, recentQuery, (items) =>
      items.map((item) => (item.id === messageId ? message : item)),
    );
  }

  const loadEarlierAction = useAction(async () =>
    retainMessages((await api.listMessagesBefore(threadId, oldestSequence)).items),
  );
  return {
    ...recent,
    data: messages,
    loadEarlierAction: oldestSequence > 1 ? loadEarlierAction : null,
    acknowledgeMessage,
  };
}
