import { ActionButton } from '@/components/ui/ActionButton';
import type { ButtonProps } from '@/components/ui/Button';
import {
  isStepAvailable,
  useApplicationDecision,
  type DecisionStep,
} from '@/hooks/applications/useApplications';
import { useActivateRequests } from '@/hooks/members/useJoinRequests';
import type { CompanyApplication } from '@berthbook/domain/schemas/application';
import { Send, Star, Undo2, UserCheck, X } from 'lucide-react';
import type { ReactElement } from 'react';
import { DECISION_TEXTS } from './decision-texts';

interface DecisionButtonProps extends Pick<ButtonProps, 'icon' | 'variant'> {
  step: DecisionStep;
  applications: CompanyApplication[];
}

function formatLabel(label: string, eligibleCount: number, totalCount: number): string {
  return eligibleCount === totalCount ? label : `${label} (${eligibleCount})`;
}

function DecisionButton({ step, applications, ...buttonProps }: DecisionButtonProps): ReactElement | null {
  const decideApplications = useApplicationDecision(step, DECISION_TEXTS[step]);
  const eligibleApplications = applications.filter((application) => isStepAvailable(application, step));
  if (eligibleApplications.length === 0) return null;
  return (
    <ActionButton
      {...buttonProps}
      action={decideApplications}
      input={eligibleApplications}
      label={formatLabel(DECISION_TEXTS[step].label, eligibleApplications.length, applications.length)}
    />
  );
}

/** Each button acts on the subset of `applications` that allows its step. */
export function ApplicationActions({ applications }: { applications: CompanyApplication[] }): ReactElement {
  const activateRequests = useActivateRequests();
  const canOffer = applications.some((application) => isStepAvailable(application, 'offer'));
  const requestIds = applications
    .filter(({ membership }) => membership.status === 'pending')
    .map(({ membership }) => membership.id);

  return (
    <>
      <DecisionButton step="reject" applications={applications} variant="secondary" icon={X} />
      {requestIds.length > 0 && (
        <ActionButton
          action={activateRequests}
          input={[...new Set(requestIds)]}
          variant={canOffer ? 'secondary' : 'primary'}
          icon={UserCheck}
          label={formatLabel('Admit to review', requestIds.length, applications.length)}
        />
      )}
      <DecisionButton step="shortlist" applications={applications} variant="secondary" icon={Star} />
      <DecisionButton step="retract" applications={applications} variant="secondary" icon={Undo2} />
      <DecisionButton step="offer" applications={applications} icon={Send} />
    </>
  );
}
