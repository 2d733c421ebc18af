import { useAppRuntime } from '@/lib/app-runtime';
import { useRouter } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';

/** Opens the screen that a notification asked for. */
export function useRequestedNavigation(): void {
  // The imported `router` is unavailable on the first render, which is when a cold start asks.
  const router = useRouter();
  const { sessionStore } = useAppRuntime();
  const requestedHref = useStore(sessionStore, (state) => state.requestedHref);
  useEffect(() => {
    if (!requestedHref) return;
    sessionStore.setState({ requestedHref: null });
    router.push(requestedHref);
  }, [requestedHref, router, sessionStore]);
}
