import { ActionButton } from '@/components/ui/ActionButton';
import { useActivateRequests, useDeclineRequests } from '@/hooks/members/useJoinRequests';
import type { CompanyMembership } from '@berthbook/domain/schemas/membership';
import { Check } from 'lucide-react';
import type { ReactElement } from 'react';

interface JoinRequestActionsProps {
  requests: CompanyMembership[];
  isPrimary?: boolean;
}

export function JoinRequestActions({ requests, isPrimary }: JoinRequestActionsProps): ReactElement {
  const activateRequests = useActivateRequests();
  const declineRequests = useDeclineRequests();
  const ids = requests.map(({ id }) => id);
  return (
    <div className="flex justify-end gap-2">
      <ActionButton action={declineRequests} input={ids} variant="plain" label="Decline" />
      <ActionButton
        action={activateRequests}
        input={ids}
        variant={isPrimary ? 'primary' : 'secondary'}
        icon={Check}
        label={requests.every(({ origin }) => origin === 'application') ? 'Admit to review' : 'Activate'}
      />
    </div>
  );
}
