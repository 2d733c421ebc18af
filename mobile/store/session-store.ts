import type { StoredSession } from '@/services/session-storage/session-storage';
import type { Href } from 'expo-router';
import { createStore, type StoreApi } from 'zustand/vanilla';

export type SignOutReason = 'requested' | 'expired' | 'deletion';

export interface SessionState {
  session: StoredSession | null;
  /** Screens to open, in order, once signed in. */
  pendingHrefs: Href[];
  /** A screen to open at once, over the current one. */
  requestedHref: Href | null;
  /** Why the last session ended, for the login screen to explain. */
  signOutReason: SignOutReason | null;
}

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(): SessionStore {
  return createStore<SessionState>(() => ({
    session: null,
    pendingHrefs: [],
    requestedHref: null,
    signOutReason: null,
  }));
}
