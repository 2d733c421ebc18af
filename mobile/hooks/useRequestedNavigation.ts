import { useAppRuntime } from '@/lib/app-runtime';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';

/** Opens the screen that a notification asked for. */
export function useRequestedNavigation(): void {
  const { sessionStore } = useAppRuntime();
  const requestedHref = useStore(sessionStore, (state) => state.requestedHref);
  useEffect(() => {
    if (!requestedHref) return;
    sessionStore.setState({ requestedHref: null });
    router.push(requestedHref);
  }, [requestedHref, sessionStore]);
}
