import { useSessionScope } from '@/lib/session-context';
import { skipToken, useQuery } from '@tanstack/react-query';

/** The local copy of the server file at `url`; null until it is available. */
export function useFileUri(url: string | null): string | null {
  const { fileCache } = useSessionScope();
  const query = useQuery({
    queryKey: ['file', url],
    queryFn: url ? () => fileCache.loadFileUri(url) : skipToken,
  });
  return query.data ?? null;
}
