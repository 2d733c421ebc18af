import { ButtonLink } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useSession } from '@/hooks/auth/useSession';
import { Hourglass, Lock } from 'lucide-react';
import type { ReactNode } from 'react';

export function ApprovalGate({ children }: { children: ReactNode }): ReactNode {
  const { status } = useSession().account;
  if (status === 'approved') return children;
  return status === 'pending' ? (
    <EmptyState
      icon={Hourglass}
      title="Opens after approval"
      message="Seafarers trust companies here with their passports, so each one is checked first. This page opens by itself when that is done."
      action={<ButtonLink to="/jobs/new" label="Prepare a job" />}
    />
  ) : (
    <EmptyState
      icon={Lock}
      title="Closed during the suspension"
      message="This page opens again when your company is reinstated."
    />
  );
}
