import { isTransientError } from '@berthbook/client/api-error';
import { createCompanyApi, type CompanyApi } from '@berthbook/client/company/company-api';
import { createHttpClient, type Connection } from '@berthbook/client/http-client';
import { QueryClient } from '@tanstack/react-query';
import { createContext, use } from 'react';
import { createQueries, type Queries } from './queries';

const REFETCH_INTERVAL_MS = 30_000;

type SessionEndReason = 'signedOut' | 'unauthorized';

export interface SessionScope {
  connection: Connection & { signal: AbortSignal };
  api: CompanyApi;
  queries: Queries;
  queryClient: QueryClient;
  endSession: (reason: SessionEndReason) => void;
}

export function createSessionScope(onEnd: (reason: SessionEndReason) => void): SessionScope {
  const controller = new AbortController();
  const connection = { serverUrl: '', signal: controller.signal, onUnauthorized: handleUnauthorized };
  const api = createCompanyApi(createHttpClient(connection));
  const queries = createQueries(api);
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        refetchInterval: REFETCH_INTERVAL_MS,
        retry: (failureCount, error) => failureCount === 0 && isTransientError(error),
      },
      // The default mode would hold an offline write and send it later.
      mutations: { networkMode: 'always' },
    },
  });

  function endSession(reason: SessionEndReason): void {
    if (controller.signal.aborted) return;
    controller.abort();
    onEnd(reason);
    queryClient.clear();
  }

  function handleUnauthorized(): void {
    // A wrong password is also a 401, but there is no session to end.
    if (queryClient.getQueryData(queries.session.queryKey)) endSession('unauthorized');
  }

  return { connection, api, queries, queryClient, endSession };
}

export const SessionScopeContext = createContext<SessionScope | null>(null);

export function useSessionScope(): SessionScope {
  const scope = use(SessionScopeContext);
  if (!scope) throw new Error('useSessionScope requires a SessionScopeContext provider');
  return scope;
}
