import { Card } from '@/components/ui/Card';
import { Disclosure } from '@/components/ui/Disclosure';
import { Text } from '@/components/ui/Text';
import { useJobFit } from '@/hooks/jobs/useJobFit';
import { listGaps } from '@berthbook/domain/rules/job-fit';
import type { Job } from '@berthbook/domain/schemas/job';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FitBadge } from './FitBadge';
import { FitList } from './FitList';

export function FitCard({ job }: { job: Job }): ReactElement | null {
  const { t } = useTranslation();
  const checks = useJobFit(job);
  if (!checks) return null;

  const gaps = listGaps(checks);
  const metChecks = checks.filter(({ isMet }) => isMet);
  return (
    <Card hasGoldEdge title={t('fit.title')}>
      <FitBadge checks={checks} />
      {gaps.length > 0 && (
        <>
          <Text variant="detail">{t('fit.explanation')}</Text>
          <FitList checks={gaps} />
        </>
      )}
      {metChecks.length > 0 && (
        <Disclosure label={t('fit.met', { total: metChecks.length })}>
          <FitList checks={metChecks} />
        </Disclosure>
      )}
    </Card>
  );
}
