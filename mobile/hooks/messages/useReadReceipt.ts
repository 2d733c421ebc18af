import { useIsForeground } from '@/hooks/useIsForeground';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSessionScope } from '@/lib/session-context';
import type { Thread } from '@berthbook/domain/schemas/thread';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

/** Marks the thread as read up to `displayedSequence`, only while the user can see it. */
export function useReadReceipt({ id, unreadCount }: Thread, displayedSequence: number | undefined): void {
  const { api, queryClient, queries } = useSessionScope();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isFocused || !isForeground || !isOnline || unreadCount === 0 || displayedSequence === undefined)
      return;
    // After a failure the thread stays unread, and the next opening tries again.
    api.markThreadRead(id, displayedSequence).then(
      // Refetched, because the response may be older than a message that has arrived since.
      () => queryClient.invalidateQueries({ queryKey: queries.threads.queryKey }),
      () => undefined,
    );
  }, [api, queryClient, queries, id, unreadCount, displayedSequence, isFocused, isForeground, isOnline]);
}
