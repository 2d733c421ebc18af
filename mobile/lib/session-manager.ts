import type { StoredSession } from '@/services/session-storage/session-storage';
import type { SignOutReason } from '@/store/session-store';
import type { ScopeDependencies } from './session-core';
import type { SessionScope } from './session-scope';

export interface SessionManager {
  /** Non-null exactly while the session store holds a session. */
  getScope: () => SessionScope | null;
  restoreSession: () => Promise<void>;
  startSession: (session: StoredSession) => Promise<void>;
  endSession: (reason: SignOutReason) => Promise<void>;
  /** The server ends the session before it answers `request`, which the app first sees as an expiry. */
  endSessionByDeletion: (request: Promise<unknown>) => Promise<void>;
}

export function createSessionManager(dependencies: ScopeDependencies): SessionManager {
  const { services, sessionStore, feedbackStore } = dependencies;
  let scope: SessionScope | null = null;

  async function openScope(session: StoredSession): Promise<void> {
    const { openSessionScope } = await import('./session-scope');
    let isUnauthorized = false;
    scope = await openSessionScope(dependencies, session, () => {
      isUnauthorized = true;
      if (scope?.session === session) void endSession('expired');
    });
    sessionStore.setState({ session, signOutReason: null });
    // The first requests start while the scope is still opening.
    if (isUnauthorized) await endSession('expired');
  }

  async function endSession(reason: SignOutReason): Promise<void> {
    if (!scope) return;
    const { session, closeScope } = scope;
    scope = null;
    feedbackStore.getState().dialog?.closeDialog('cancel');
    try {
      await services.sessionStorage.deleteSession(session);
      if (reason === 'requested') {
        // Sign-out must work offline. A token that could not be revoked no longer exists on any device.
        services.backend
          .createApi({ token: session.token })
          .logOut()
          .catch(() => undefined);
      }
      await closeScope(reason);
    } finally {
      sessionStore.setState({ session: null, pendingHrefs: [], signOutReason: reason });
    }
  }

  return {
    getScope: () => scope,
    restoreSession: async () => {
      const session = await services.sessionStorage.loadSession();
      if (session) await openScope(session);
    },
    startSession: async (session) => {
      await services.sessionStorage.saveSession(session);
      await openScope(session);
      if (session.wasDeletionCancelled)
        feedbackStore.getState().showToast(dependencies.i18n.t('privacy.deletionCancelled'));
    },
    endSession,
    endSessionByDeletion: async (request) => {
      const deletedScope = scope;
      await request;
      if (scope === deletedScope) await endSession('deletion');
      else await deletedScope?.closeScope('deletion');
      sessionStore.setState({ signOutReason: 'deletion' });
    },
  };
}
