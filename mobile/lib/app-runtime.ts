import type { Services } from '@/services/services';
import { createFeedbackStore, type FeedbackStore } from '@/store/feedback-store';
import { createSessionStore, type SessionStore } from '@/store/session-store';
import { loadSettingsStore, type SettingsStore } from '@/store/settings-store';
import type { i18n } from 'i18next';
import { createContext, use } from 'react';
import { createI18n } from './i18n';
import { createSessionManager, type SessionManager } from './session-manager';

/** What exists from launch to exit. What exists per sign-in is in `SessionScope`. */
export interface AppRuntime {
  services: Services;
  i18n: i18n;
  settingsStore: SettingsStore;
  feedbackStore: FeedbackStore;
  sessionStore: SessionStore;
  sessionManager: SessionManager;
}

export async function createAppRuntime(services: Services): Promise<AppRuntime> {
  const settingsStore = await loadSettingsStore(services.preferences);
  const i18n = await createI18n(settingsStore.getState().language ?? services.getDeviceLanguage());
  const feedbackStore = createFeedbackStore();
  const sessionStore = createSessionStore();
  const dependencies = { services, i18n, settingsStore, feedbackStore, sessionStore };
  const sessionManager = createSessionManager(dependencies);
  await sessionManager.restoreSession();
  return { ...dependencies, sessionManager };
}

export const AppRuntimeContext = createContext<AppRuntime | null>(null);

export function useAppRuntime(): AppRuntime {
  const runtime = use(AppRuntimeContext);
  if (!runtime) throw new Error('useAppRuntime was called outside AppRuntimeContext.');
  return runtime;
}
