import { clearStorageArea } from '@/services/device-storage/device-storage';
import type { StoredSession } from '@/services/session-storage/session-storage';
import type { SignOutReason } from '@/store/session-store';
import { startDocumentSync, type DocumentSync } from './document-sync';
import { startMessageSync, type MessageSync } from './message-sync';
import { startPushRegistration } from './push-registration';
import { openSessionCore, type ScopeDependencies, type SessionCore } from './session-core';

/** What exists for one session. No part of it is shared with the next. */
export interface SessionScope extends SessionCore, DocumentSync, MessageSync {
  requestPushPermission: () => void;
  closeScope: (reason: SignOutReason) => Promise<void>;
}

export async function openSessionScope(
  dependencies: ScopeDependencies,
  session: StoredSession,
  onUnauthorized: () => void,
): Promise<SessionScope> {
  const controller = new AbortController();
  const core = await openSessionCore(dependencies, session, { signal: controller.signal, onUnauthorized });
  const documentSync = await startDocumentSync(dependencies, core);

  async function closeScope(reason: SignOutReason): Promise<void> {
    controller.abort();
    await clearStorageArea(core.cacheArea);
    await core.device.media.deleteTemporaryFiles();
    // Unsent scans and reminders wait for this user's next session.
    if (reason === 'expired') return;
    await documentSync.outbox.deleteAllEntries();
    await documentSync.reminders.cancelAll();
    await clearStorageArea(core.reminderArea);
  }

  return {
    ...core,
    ...documentSync,
    ...startMessageSync(dependencies, core),
    ...startPushRegistration(core),
    closeScope,
  };
}
