import { Button, ButtonLink } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { usePageTitle } from '@/hooks/usePageTitle';
import { CloudOff, Compass } from 'lucide-react';
import type { ReactElement } from 'react';

export function NotFound(): ReactElement {
  usePageTitle('Page not found');
  return (
    <main className="mx-auto max-w-column px-4 py-24">
      <EmptyState
        icon={Compass}
        title="Page not found"
        message="Check the address, or start again from the overview."
        action={<ButtonLink to="/" label="Go to overview" />}
      />
    </main>
  );
}

/** Retry reloads the document, because browsers cache a failed module import. */
export function RouteFailure(): ReactElement {
  return (
    <div role="alert" className="mx-auto max-w-column px-4 py-24">
      <EmptyState
        icon={CloudOff}
        title="This page could not be loaded"
        message="Check your connection and try again."
        action={<Button label="Retry" onClick={() => window.location.reload()} />}
      />
    </div>
  );
}
