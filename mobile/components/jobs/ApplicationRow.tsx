import { ActionButton } from '@/components/ui/ActionButton';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useWithdrawApplication } from '@/hooks/jobs/useApplications';
import { useDateFormat } from '@/hooks/useDateFormat';
import { getNextApplicationStatus } from '@berthbook/domain/rules/application-steps';
import type { Application } from '@berthbook/domain/schemas/application';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ApplicationStatusBadge } from './ApplicationStatusBadge';
import { OfferActions } from './OfferActions';

export function ApplicationRow({ application }: { application: Application }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormat();
  const withdrawAction = useWithdrawApplication(application);
  return (
    <Card>
      <Touchable href={`/jobs/${application.jobId}`} className="gap-1">
        <Text variant="heading">{application.jobTitle}</Text>
        <Text variant="strong">{application.accountName}</Text>
        <Text variant="detail">
          {t('applications.sentAt', { time: formatDateTime(application.profileSnapshotAt) })}
        </Text>
        <View className="mt-1.5 flex-row flex-wrap gap-2">
          <ApplicationStatusBadge status={application.status} />
          {application.jobStatus === 'closed' && <Badge icon={Lock} tone="muted" label={t('jobs.closed')} />}
        </View>
      </Touchable>
      <OfferActions application={application} />
      {application.status !== 'offered' && getNextApplicationStatus(application.status, 'withdraw') && (
        <ActionButton variant="secondary" label={t('applications.withdraw')} action={withdrawAction} />
      )}
    </Card>
  );
}
