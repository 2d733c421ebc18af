import { Badge } from '@/components/ui/Badge';
import { CARD_CLASSES } from '@/components/ui/Card';
import { mergeClasses } from '@/components/ui/merge-classes';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useJobApplication } from '@/hooks/jobs/useApplications';
import { useJobFit } from '@/hooks/jobs/useJobFit';
import { useDateFormat } from '@/hooks/useDateFormat';
import type { Job } from '@berthbook/domain/schemas/job';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ApplicationStatusBadge } from './ApplicationStatusBadge';
import { FitBadge } from './FitBadge';

export function JobRow({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const application = useJobApplication(job.id);
  const checks = useJobFit(job);
  const terms = [
    job.joiningDate && t('jobs.joinsOn', { date: formatDate(job.joiningDate) }),
    job.durationMonths && t('dates.months', { count: job.durationMonths }),
    job.monthlyPay && t('jobs.pay', { amount: job.monthlyPay, currency: job.payCurrency }),
  ].filter(Boolean);

  return (
    <Touchable href={`/jobs/${job.id}`} className={mergeClasses(CARD_CLASSES, 'gap-1')}>
      <Text variant="heading">{job.title}</Text>
      <Text variant="strong">{`${job.rank} · ${job.vesselType}`}</Text>
      <Text variant="detail">{job.accountName}</Text>
      {terms.length > 0 && (
        <Text variant="detail" className="text-foreground">
          {terms.join(' · ')}
        </Text>
      )}
      <View className="mt-1.5 flex-row flex-wrap gap-2">
        {application && <ApplicationStatusBadge status={application.status} />}
        {checks && application?.status !== 'accepted' && <FitBadge checks={checks} />}
        {job.isCommunity && <Badge icon={Globe} tone="muted" label={t('jobs.community')} />}
      </View>
    </Touchable>
  );
}
