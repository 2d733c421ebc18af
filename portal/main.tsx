import { FeedbackProvider } from '@/components/ui/FeedbackProvider';
import { createSessionScope, SessionScopeContext } from '@/lib/session-scope';
import { createPortalRouter } from '@/routes/router';
import markUrl from '@berthbook/theme/assets/mark.svg';
import { QueryClientProvider } from '@tanstack/react-query';
import { createBrowserHistory, RouterProvider, type RouterHistory } from '@tanstack/react-router';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import './global.css';

/** Mounts a new tree after each session, so that no cache, request or dialog outlives its session. */
function mountPortal(container: HTMLElement, history: RouterHistory): void {
  const root = createRoot(container);
  const scope = createSessionScope((reason) => {
    const redirect = reason === 'unauthorized' ? router.state.location.href : undefined;
    root.unmount();
    history.replace(router.buildLocation({ to: '/login', search: { redirect } }).publicHref);
    mountPortal(container, history);
  });
  const router = createPortalRouter(scope, history);

  root.render(
    <StrictMode>
      <link rel="icon" type="image/svg+xml" href={markUrl} />
      <SessionScopeContext value={scope}>
        <QueryClientProvider client={scope.queryClient}>
          <FeedbackProvider>
            <RouterProvider router={router} />
          </FeedbackProvider>
        </QueryClientProvider>
      </SessionScopeContext>
    </StrictMode>,
  );
}

mountPortal(document.getElementById('root') as HTMLElement, createBrowserHistory());
