import { ActionButton } from '@/components/ui/ActionButton';
import { useAcceptOffer, useWithdrawApplication } from '@/hooks/jobs/useApplications';
import { useJoinShip } from '@/hooks/jobs/useJoinShip';
import type { Application } from '@berthbook/domain/schemas/application';
import Check from 'lucide-react-native/icons/check';
import Ship from 'lucide-react-native/icons/ship';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

/** Accept or decline an offer; after accepting, make the assignment. */
export function OfferActions({ application }: { application: Application }): ReactElement | null {
  const { t } = useTranslation();
  const acceptAction = useAcceptOffer(application);
  const declineAction = useWithdrawApplication(application);
  const joinAction = useJoinShip(application);

  if (application.status === 'offered') {
    return (
      <>
        <ActionButton icon={Check} label={t('offers.accept')} action={acceptAction} />
        <ActionButton variant="secondary" label={t('offers.decline')} action={declineAction} />
      </>
    );
  }
  if (application.status !== 'accepted' || !joinAction) return null;
  return <ActionButton icon={Ship} label={t('offers.addAssignment')} action={joinAction} />;
}
