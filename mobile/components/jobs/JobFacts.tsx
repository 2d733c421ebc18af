import { Card } from '@/components/ui/Card';
import { Fact } from '@/components/ui/Fact';
import { useDateFormat } from '@/hooks/useDateFormat';
import type { Job } from '@berthbook/domain/schemas/job';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export function JobFacts({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  return (
    <Card className="flex-row flex-wrap gap-4">
      <Fact label={t('profile.rank')} value={job.rank} />
      <Fact label={t('assignments.vesselType')} value={job.vesselType} />
      <Fact
        label={t('jobs.joiningDate')}
        value={job.joiningDate ? formatDate(job.joiningDate) : t('jobs.toBeAgreed')}
      />
      <Fact
        label={t('jobs.duration')}
        value={job.durationMonths ? t('dates.months', { count: job.durationMonths }) : t('jobs.toBeAgreed')}
      />
      {job.vesselName ? <Fact label={t('assignments.vesselName')} value={job.vesselName} /> : null}
      {job.flag ? <Fact label={t('assignments.flag')} value={job.flag} /> : null}
      {job.joiningPort ? <Fact label={t('jobs.joiningPort')} value={job.joiningPort} /> : null}
      {job.monthlyPay ? (
        <Fact
          label={t('jobs.monthlyPay')}
          value={t('jobs.pay', { amount: job.monthlyPay, currency: job.payCurrency })}
        />
      ) : null}
    </Card>
  );
}
