import type { CachedQuery } from '@/lib/queries';
import { useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

/** For data that other people change. An unchanged list costs only a 304. */
export function useRefetchOnFocus(
  { queryKey }: CachedQuery<unknown>,
  { stale }: { stale?: true } = {},
): void {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) void queryClient.refetchQueries({ queryKey, stale }, { cancelRefetch: false });
  }, [isFocused, queryClient, queryKey, stale]);
}
