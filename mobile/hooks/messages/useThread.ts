import type { QueryState } from '@/hooks/query-state';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { useSessionScope } from '@/lib/session-context';
import type { Thread } from '@berthbook/domain/schemas/thread';
import { useQuery } from '@tanstack/react-query';

/** `data` is null when there is no such thread. A push can name one that the cached list lacks. */
export function useThread(id: string): QueryState<Thread | null> {
  const { queries } = useSessionScope();
  const { data, error, dataUpdatedAt, refetch, isFetchedAfterMount } = useQuery(queries.threads);
  useRefetchOnFocus(queries.threads);
  const thread = data?.items.find((item) => item.id === id);
  const isKnownMissing = isFetchedAfterMount && !error;
  return { data: thread ?? (isKnownMissing ? null : undefined), error, dataUpdatedAt, refetch };
}
