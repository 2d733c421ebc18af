import { FILE_KEY_PREFIX } from '@/lib/queries';
import { useSessionScope } from '@/lib/session-context';
import { skipToken, useQuery } from '@tanstack/react-query';

/** The local copy of the server file at `url`; null until it is available. */
export function useFileUri(url: string | null): string | null {
  const { fileCache } = useSessionScope();
  const query = useQuery({
    queryKey: [FILE_KEY_PREFIX, url],
    queryFn: url ? () => fileCache.loadFileUri(url) : skipToken,
  });
  return query.data ?? null;
}
