import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useNewestJobs } from '@/hooks/jobs/useJobs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardRow } from '@/components/ui/CardRow';

const JOB_COUNT = 3;

export function NewestJobsCard(): ReactElement {
  const { t } = useTranslation();
  const jobs = useNewestJobs().data ?? [];
  return (
    <Card title={t('home.jobsTitle')}>
      {jobs.length === 0 && (
        <>
          <Text variant="detail">{t('jobs.emptyMessage')}</Text>
          <Button variant="secondary" label={t('accounts.enterCode')} href="/accounts/add" />
        </>
      )}
      {jobs.slice(0, JOB_COUNT).map((job) => (
        <CardRow key={job.id} href={`/jobs/${job.id}`}>
          <Text variant="strong">{job.title}</Text>
          <Text variant="detail">{`${job.accountName} · ${job.vesselType}`}</Text>
        </CardRow>
      ))}
    </Card>
  );
}
