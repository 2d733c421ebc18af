import { useAppRuntime } from '@/lib/app-runtime';
import { SessionScopeContext } from '@/lib/session-context';
import { QueryClientProvider } from '@tanstack/react-query';
import { useSyncExternalStore, type ReactElement, type ReactNode } from 'react';

export function SessionProvider({ children }: { children: ReactNode }): ReactElement | null {
  const { sessionStore, sessionManager } = useAppRuntime();
  const scope = useSyncExternalStore(sessionStore.subscribe, sessionManager.getScope);
  if (!scope) return null;
  return (
    <SessionScopeContext key={scope.session.token} value={scope}>
      <QueryClientProvider client={scope.queryClient}>{children}</QueryClientProvider>
    </SessionScopeContext>
  );
}
