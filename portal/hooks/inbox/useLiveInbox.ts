import { useSession } from '@/hooks/auth/useSession';
import { useFeedback } from '@/hooks/useFeedback';
import { refetchInbox } from '@/lib/queries';
import { useSessionScope } from '@/lib/session-scope';
import { useEffect } from 'react';
import { useThrottledCallback } from 'use-debounce';

/** A notice to many members arrives as a burst of events. */
const REFETCH_THROTTLE_MS = 500;
/** A seafarer's answer to an offer arrives as `thread:updated`, and changes these queries. */
const HIRING_QUERY_NAMES = ['applications', 'application', 'jobs', 'job', 'candidates'];

export function useLiveInbox(): void {
  const { connection, queryClient } = useSessionScope();
  const { showToast } = useFeedback();
  const isApproved = useSession().account.status === 'approved';
  const scheduleRefetch = useThrottledCallback(() => void refetchInbox(queryClient), REFETCH_THROTTLE_MS);
  const scheduleHiringRefetch = useThrottledCallback(() => {
    for (const name of HIRING_QUERY_NAMES) void queryClient.invalidateQueries({ queryKey: [name] });
  }, REFETCH_THROTTLE_MS);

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
          'thread:updated': () => {
            scheduleRefetch();
            scheduleHiringRefetch();
          },
        },
      );
      window.addEventListener('online', reconnectNow, { signal });
    }

    openSocket().catch(() =>
      showToast('New messages may appear late. Reload the page to fix this.', 'error'),
    );
    return () => controller.abort();
  }, [isApproved, connection, scheduleRefetch, scheduleHiringRefetch, showToast]);
}
