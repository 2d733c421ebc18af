import { Banner } from '@/components/ui/Banner';
import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { useJobApplication } from '@/hooks/jobs/useApplications';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Job } from '@berthbook/domain/schemas/job';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ApplySheet } from './ApplySheet';

export function ApplyBar({ job }: { job: Job }): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const application = useJobApplication(job.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isClosed = job.status === 'closed';

  // `OfferActions` has the controls for these statuses.
  if (application?.status === 'offered' || application?.status === 'accepted') return null;
  if (application) {
    return (
      <BottomBar>
        <Button
          variant="secondary"
          className="min-h-14 opacity-100"
          icon={Check}
          label={t('jobs.applied')}
          disabled
        />
      </BottomBar>
    );
  }
  return (
    <BottomBar>
      {(isClosed || !isOnline) && (
        <Banner severity="warning" message={t(isClosed ? 'errors.job_closed' : 'errors.offline')} />
      )}
      <Button
        className="min-h-14"
        label={t('jobs.apply')}
        disabled={isClosed}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && !isClosed && <ApplySheet job={job} onClose={() => setIsSheetOpen(false)} />}
    </BottomBar>
  );
}
