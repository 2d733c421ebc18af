import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { RecordList } from '@/components/ui/RecordList';
import { navigateBack } from '@/lib/navigation';
import type { Application } from '@berthbook/domain/schemas/application';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ApplicationRow } from './ApplicationRow';

export function ApplicationList({
  applications,
  onRefresh,
}: {
  applications: Application[];
  onRefresh: () => Promise<unknown>;
}): ReactElement {
  const { t } = useTranslation();
  const emptyState = (
    <EmptyState icon={Send} title={t('applications.emptyTitle')} message={t('applications.emptyMessage')}>
      <Button label={t('applications.browseJobs')} onPress={() => navigateBack('/jobs')} />
    </EmptyState>
  );
  // The key resets a recycled row's action state.
  return (
    <RecordList
      items={applications}
      emptyState={emptyState}
      onRefresh={onRefresh}
      renderItem={(application) => <ApplicationRow key={application.id} application={application} />}
    />
  );
}
