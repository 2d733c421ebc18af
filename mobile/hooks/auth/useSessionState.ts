import { useAppRuntime } from '@/lib/app-runtime';
import type { SessionState } from '@/store/session-store';
import { useStore } from 'zustand';

export function useSessionState(): SessionState {
  return useStore(useAppRuntime().sessionStore);
}
