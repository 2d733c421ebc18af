import { useSession } from '@/hooks/auth/useSession';
import { useFeedback } from '@/hooks/useFeedback';
import { refetchInbox } from '@/lib/queries';
import { useSessionScope } from '@/lib/session-scope';
import { useEffect } from 'react';
import { useThrottledCallback } from 'use-debounce';

/** A notice to many members arrives as a burst of events. */
const REFETCH_THROTTLE_MS = 500;

export function useLiveInbox(): void {
  const { connection, queryClient } = useSessionScope();
  const { showToast } = useFeedback();
  const isApproved = useSession().account.status === 'approved';
  const scheduleRefetch = useThrottledCallback(() => void refetchInbox(queryClient), REFETCH_THROTTLE_MS);

  useEffect(() => {
    if (!isApproved) return;
    const controller = new AbortController();
    const signal = AbortSignal.any([connection.signal, controller.signal]);

    async function openSocket(): Promise<void> {
      const { connectRealtime } = await import('@berthbook/client/socket-client');
      if (signal.aborted) return;
      const { reconnectNow } = connectRealtime(
        { ...connection, signal },
        {
          connect: scheduleRefetch,
          'message:new': scheduleRefetch,
          'thread:read': scheduleRefetch,
          'thread:updated': scheduleRefetch,
        },
      );
      window.addEventListener('online', reconnectNow, { signal });
    }

    openSocket().catch(() =>
      showToast('New messages may appear late. Reload the page to fix this.', 'error'),
    );
    return () => controller.abort();
  }, [isApproved, connection, scheduleRefetch, showToast]);
}
