import { ActionButton } from '@/components/ui/ActionButton';
import {
  isStepAvailable,
  useRejectApplications,
  useShortlistApplications,
} from '@/hooks/applications/useApplications';
import { useActivateRequests } from '@/hooks/members/useJoinRequests';
import type { CompanyApplication } from '@berthbook/domain/schemas/application';
import { Star, UserCheck, X } from 'lucide-react';
import type { ReactElement } from 'react';

/** Each button acts on the subset of `applications` that allows its step. */
export function ApplicationActions({ applications }: { applications: CompanyApplication[] }): ReactElement {
  const activateRequests = useActivateRequests();
  const shortlistApplications = useShortlistApplications();
  const rejectApplications = useRejectApplications();

  const listEligibleIds = (step: 'shortlist' | 'reject'): string[] =>
    applications.filter((application) => isStepAvailable(application, step)).map(({ id }) => id);
  const formatLabel = (label: string, ids: string[]): string =>
    ids.length === applications.length ? label : `${label} (${ids.length})`;

  const rejectIds = listEligibleIds('reject');
  const shortlistIds = listEligibleIds('shortlist');
  const requestIds = applications
    .filter(({ membership }) => membership.status === 'pending')
    .map(({ membership }) => membership.id);

  return (
    <>
      {rejectIds.length > 0 && (
        <ActionButton
          action={rejectApplications}
          input={rejectIds}
          variant="secondary"
          icon={X}
          label={formatLabel('Reject', rejectIds)}
        />
      )}
      {requestIds.length > 0 && (
        <ActionButton
          action={activateRequests}
          input={[...new Set(requestIds)]}
          variant={shortlistIds.length > 0 ? 'secondary' : 'primary'}
          icon={UserCheck}
          label={formatLabel('Admit to review', requestIds)}
        />
      )}
      {shortlistIds.length > 0 && (
        <ActionButton
          action={shortlistApplications}
          input={shortlistIds}
          icon={Star}
          label={formatLabel('Shortlist', shortlistIds)}
        />
      )}
    </>
  );
}
