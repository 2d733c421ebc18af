import { useState } from 'react';

interface RefreshProps {
  refreshing: boolean;
  onRefresh: () => void;
}

/** The spinner shows only for a refresh that the user asked for, not for background refetches. */
export function usePullToRefresh(refetchData?: () => Promise<unknown>): RefreshProps {
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    onRefresh: () => {
      setRefreshing(true);
      void refetchData?.().finally(() => setRefreshing(false));
    },
  };
}
