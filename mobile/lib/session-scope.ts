import type { DeviceServices } from '@/services/device-services';
import { clearStorageArea } from '@/services/device-storage/device-storage';
import type { Services } from '@/services/services';
import type { StoredSession } from '@/services/session-storage/session-storage';
import type { FeedbackStore } from '@/store/feedback-store';
import type { SettingsStore } from '@/store/settings-store';
import { createFileCache, type FileCache } from '@/sync/file-cache';
import type { SeafarerApi } from '@berthbook/client/seafarer/seafarer-api';
import type { QueryClient } from '@tanstack/react-query';
import type { i18n } from 'i18next';
import { createQueries, type Queries } from './queries';
import { createQueryClient } from './query-client';
import { persistQueries, restoreQueries } from './query-persistence';

export interface ScopeDependencies {
  services: Services;
  i18n: i18n;
  settingsStore: SettingsStore;
  feedbackStore: FeedbackStore;
}

/** What exists for one session. No part of it is shared with the next. */
export interface SessionScope {
  session: StoredSession;
  api: SeafarerApi;
  device: DeviceServices;
  queries: Queries;
  queryClient: QueryClient;
  fileCache: FileCache;
  startBackgroundTasks: () => void;
  closeScope: () => Promise<void>;
}

export async function openSessionScope(
  { services }: ScopeDependencies,
  session: StoredSession,
  onUnauthorized: () => void,
): Promise<SessionScope> {
  const controller = new AbortController();
  const { signal } = controller;
  const api = services.backend.createApi({ token: session.token, signal, onUnauthorized });
  const device = await services.loadDeviceServices();
  const cacheArea = device.storage.openArea(`cache-v1-${session.user.id}`, session);
  const queries = createQueries(api);
  const queryClient = createQueryClient(services.network, signal);
  await restoreQueries(queryClient, cacheArea.values);

  return {
    session,
    api,
    device,
    queries,
    queryClient,
    fileCache: createFileCache(api, cacheArea.files),
    startBackgroundTasks: () => {
      persistQueries(queryClient, cacheArea.values, signal);
      void queryClient.prefetchQuery(queries.profile);
      void queryClient.prefetchQuery(queries.documents);
      void queryClient.prefetchQuery(queries.assignments);
      void queryClient.prefetchQuery(queries.memberships);
    },
    closeScope: async () => {
      controller.abort();
      await clearStorageArea(cacheArea);
    },
  };
}
