import { ActionButton } from '@/components/ui/ActionButton';
import { Button } from '@/components/ui/Button';
import { IconLine } from '@/components/ui/IconLine';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useMemberships } from '@/hooks/accounts/useMemberships';
import { useAssignments } from '@/hooks/assignments/useAssignments';
import { useDocuments } from '@/hooks/documents/useDocuments';
import { useApplyToJob } from '@/hooks/jobs/useApplications';
import { useJobFit } from '@/hooks/jobs/useJobFit';
import { listGaps } from '@berthbook/domain/rules/job-fit';
import type { Job } from '@berthbook/domain/schemas/job';
import FileBadge from 'lucide-react-native/icons/file-badge';
import Ship from 'lucide-react-native/icons/ship';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FitBadge } from './FitBadge';
import { FitList } from './FitList';

export function ApplySheet({ job, onClose }: { job: Job; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { accountId, accountName } = job;
  const isMember = useMemberships().data?.some(
    (membership) => membership.accountId === accountId && membership.status === 'active',
  );
  const checks = useJobFit(job);
  const documentCount = useDocuments().data?.length ?? 0;
  const assignmentCount = useAssignments().data?.length ?? 0;

  return (
    <Sheet title={t('applications.confirmTitle', { jobTitle: job.title })} onClose={onClose}>
      {checks && <FitBadge checks={checks} />}
      <Text variant="detail">
        {t(isMember ? 'applications.sharedWithMember' : 'applications.sharedOnAdmission', { accountName })}
      </Text>
      <View className="gap-2 bg-inset p-3">
        <IconLine icon={UserRound} text={t('applications.sharedProfile')} />
        <IconLine icon={FileBadge} text={t('applications.sharedDocuments', { count: documentCount })} />
        <IconLine icon={Ship} text={t('applications.sharedAssignments', { count: assignmentCount })} />
      </View>

      <ActionButton className="min-h-14" label={t('applications.send')} action={useApplyToJob(job.id)} />
      {/* After the button, so that a long list cannot push it off a small screen. */}
      {checks && <FitList checks={listGaps(checks)} onNavigate={onClose} />}
      <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}
