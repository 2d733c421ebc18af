import { getErrorMessage } from '@/lib/error-message';
import { CloudOff, Lock } from 'lucide-react';
import type { ReactNode } from 'react';
import { Banner } from './Banner';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

interface QueryGateProps<Data> {
  /** Null `data` is a record that does not exist or is no longer accessible. */
  query: { data: Data | null | undefined; error: Error | null; refetch: () => unknown };
  unavailableMessage?: string;
  children: (data: Data) => ReactNode;
}

export function QueryGate<Data>({
  query: { data, error, refetch },
  unavailableMessage = 'It does not exist, or your company no longer has access to it.',
  children,
}: QueryGateProps<Data>): ReactNode {
  if (data === null)
    return <EmptyState icon={Lock} title="No longer available" message={unavailableMessage} />;
  if (data === undefined) {
    if (!error) return <Skeleton />;
    return (
      <EmptyState
        icon={CloudOff}
        title="This could not be loaded"
        message={getErrorMessage(error)}
        action={<Button label="Retry" onClick={() => refetch()} />}
      />
    );
  }
  return (
    <>
      {error && <Banner severity="warning">This may be out of date. {getErrorMessage(error)}</Banner>}
      {children(data)}
    </>
  );
}
