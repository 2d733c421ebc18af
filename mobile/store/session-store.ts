import type { StoredSession } from '@/services/session-storage/session-storage';
import { createStore, type StoreApi } from 'zustand/vanilla';

export type SignOutReason = 'requested' | 'expired';

export interface SessionState {
  session: StoredSession | null;
  /** True from registration until sign-out; it selects the first screen. */
  isNewUser: boolean;
  /** Why the last session ended, for the login screen to explain. */
  signOutReason: SignOutReason | null;
}

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(): SessionStore {
  return createStore<SessionState>(() => ({ session: null, isNewUser: false, signOutReason: null }));
}
