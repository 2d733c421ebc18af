import { useAppRuntime } from '@/lib/app-runtime';
import { router, useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';

/** Opens the next pending screen whenever the calling screen has focus. True while one is pending. */
export function usePendingNavigation(): boolean {
  const { sessionStore } = useAppRuntime();
  const nextHref = useStore(sessionStore, ({ pendingHrefs }) => pendingHrefs[0]);

  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused || !nextHref) return undefined;
    router.push(nextHref);
    return () =>
      sessionStore.setState(({ pendingHrefs }) => ({
        pendingHrefs: pendingHrefs.filter((href) => href !== nextHref),
      }));
  }, [isFocused, nextHref, sessionStore]);
  return nextHref !== undefined;
}
