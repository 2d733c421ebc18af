import type { BackendConnection } from '@/services/backend/backend';
import type { DeviceServices } from '@/services/device-services';
import type { StorageArea } from '@/services/device-storage/device-storage';
import type { Services } from '@/services/services';
import type { StoredSession } from '@/services/session-storage/session-storage';
import type { FeedbackStore } from '@/store/feedback-store';
import type { SessionStore } from '@/store/session-store';
import type { SettingsStore } from '@/store/settings-store';
import type { SeafarerApi } from '@berthbook/client/seafarer/seafarer-api';
import type { QueryClient } from '@tanstack/react-query';
import type { Href } from 'expo-router';
import type { i18n } from 'i18next';
import { createQueries, type Queries } from './queries';
import { createQueryClient, keepQueriesFresh } from './query-client';
import { persistQueries, restoreQueries } from './query-persistence';

export interface ScopeDependencies {
  services: Services;
  i18n: i18n;
  settingsStore: SettingsStore;
  feedbackStore: FeedbackStore;
  sessionStore: SessionStore;
}

/** One session's connection and cache, on which its features are built. */
export interface SessionCore {
  session: StoredSession;
  /** Aborts when the session ends. */
  signal: AbortSignal;
  i18n: i18n;
  connection: BackendConnection;
  api: SeafarerApi;
  device: DeviceServices;
  cacheArea: StorageArea;
  reminderArea: StorageArea;
  queries: Queries;
  queryClient: QueryClient;
  waitForCacheWrites: () => Promise<void>;
  /** Navigates now, or as soon as the signed-in screens are mounted. */
  openScreen: (href: Href) => void;
}

export async function openSessionCore(
  { services, i18n, sessionStore }: ScopeDependencies,
  session: StoredSession,
  { signal, onUnauthorized }: { signal: AbortSignal; onUnauthorized: () => void },
): Promise<SessionCore> {
  const connection = { token: session.token, signal, onUnauthorized };
  const api = services.backend.createApi(connection);
  const device = await services.loadDeviceServices();
  const cacheArea = device.storage.openArea(`cache-v1-${session.user.id}`, session);
  const queries = createQueries(api);
  const queryClient = createQueryClient(services.network, signal);
  await restoreQueries(queryClient, cacheArea.values);
  const waitForCacheWrites = persistQueries(queryClient, cacheArea.values, signal);
  keepQueriesFresh(queryClient, Object.values(queries), signal);

  return {
    session,
    signal,
    i18n,
    connection,
    api,
    device,
    cacheArea,
    reminderArea: device.storage.openArea(`reminders-v1-${session.user.id}`, session),
    queries,
    queryClient,
    waitForCacheWrites,
    openScreen: (href) => sessionStore.setState({ requestedHref: href }),
  };
}
