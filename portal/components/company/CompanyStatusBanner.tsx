import { Banner } from '@/components/ui/Banner';
import { useSession } from '@/hooks/auth/useSession';
import type { ReactElement } from 'react';

export function CompanyStatusBanner(): ReactElement | null {
  const { status } = useSession().account;
  if (status === 'approved') return null;
  return status === 'pending' ? (
    <Banner severity="info">
      <b>Waiting for approval.</b> You can prepare jobs now. Seafarers see them once your company has been
      checked.
    </Banner>
  ) : (
    <Banner severity="error">
      <b>Your company is suspended.</b> Its jobs are hidden, its join code does not work and crew records are
      closed. Contact the operator of this service.
    </Banner>
  );
}
