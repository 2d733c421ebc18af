import { AcceptInvitationForm } from '@/components/auth/AcceptInvitationForm';
import { AuthPage } from '@/components/auth/AuthPage';
import { ButtonLink } from '@/components/ui/Button';
import { QueryGate } from '@/components/ui/QueryGate';
import { useInvitationPreview } from '@/hooks/auth/useAuthForms';
import { useSearch } from '@tanstack/react-router';
import type { ReactElement } from 'react';

export default function AcceptInvitationRoute(): ReactElement {
  const { token = '' } = useSearch({ from: '/accept-invitation' });
  const query = useInvitationPreview(token);
  return (
    <AuthPage title="Join your colleagues">
      <QueryGate
        query={query}
        unavailableMessage="This invitation has expired, been used or been revoked. Ask your admin for a new one."
      >
        {(invitation) => <AcceptInvitationForm token={token} invitation={invitation} />}
      </QueryGate>
      <ButtonLink to="/login" variant="link" label="Go to sign-in" />
    </AuthPage>
  );
}
