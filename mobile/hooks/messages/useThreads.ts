import type { QueryState } from '@/hooks/query-state';
import { useListQuery } from '@/hooks/useListQuery';
import { useSessionScope } from '@/lib/session-context';
import type { Thread } from '@berthbook/domain/schemas/thread';

export function useThreads(): QueryState<Thread[]> {
  return useListQuery(useSessionScope().queries.threads);
}

export function useUnreadCount(): number | undefined {
  return useThreads().data?.reduce((sum, thread) => sum + thread.unreadCount, 0);
}
