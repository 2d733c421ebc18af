import { useIsPageVisible } from '@/hooks/useIsPageVisible';
import { usePagedList, type PagedList } from '@/hooks/usePagedList';
import { refetchInbox } from '@/lib/queries';
import { useSessionScope } from '@/lib/session-scope';
import type { Message, UnacknowledgedMessage } from '@berthbook/domain/schemas/message';
import type { CompanyThread, CompanyThreadQuery } from '@berthbook/domain/schemas/thread';
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

const MARK_READ_RETRY_COUNT = 3;

export function useThreads(query: CompanyThreadQuery): PagedList<CompanyThread> {
  return usePagedList(useSessionScope().queries.listThreads(query));
}

export function useThread(id: string): UseQueryResult<CompanyThread | null> {
  return useQuery(useSessionScope().queries.getThread(id));
}

export function useUnacknowledgedMessages(): PagedList<UnacknowledgedMessage> {
  return usePagedList(useSessionScope().queries.unacknowledgedMessages);
}

/** Loads a thread's messages, newest first, and marks the loaded ones read while the page is visible. */
export function useOpenedMessages({ id, unreadCount }: CompanyThread): PagedList<Message> {
  const { api, queries, queryClient } = useSessionScope();
  const list = usePagedList(queries.listMessages(id));
  const { mutate: markRead } = useMutation({
    mutationFn: (upToSequence: number) => api.markThreadRead(id, upToSequence),
    onSuccess: () => refetchInbox(queryClient),
    retry: MARK_READ_RETRY_COUNT,
  });

  const shouldMarkRead = useIsPageVisible() && unreadCount > 0;
  const newestSequence = list.data?.[0]?.sequence;
  useEffect(() => {
    if (shouldMarkRead && newestSequence !== undefined) markRead(newestSequence);
  }, [shouldMarkRead, newestSequence, markRead]);

  return list;
}
