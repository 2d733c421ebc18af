import { useAppRuntime } from '@/lib/app-runtime';
import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useStore } from 'zustand';

/** Opens the next pending screen whenever the calling screen has focus. True while one is pending. */
export function usePendingNavigation(): boolean {
  const { sessionStore } = useAppRuntime();
  const nextHref = useStore(sessionStore, ({ pendingHrefs }) => pendingHrefs[0]);

  useFocusEffect(
    useCallback(() => {
      if (!nextHref) return undefined;
      router.push(nextHref);
      return () =>
        sessionStore.setState(({ pendingHrefs }) => ({
          pendingHrefs: pendingHrefs.filter((href) => href !== nextHref),
        }));
    }, [nextHref, sessionStore]),
  );
  return nextHref !== undefined;
}
