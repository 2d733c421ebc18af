import { JobList } from '@/components/jobs/JobList';
import { AreaScreen } from '@/components/navigation/AreaScreen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export default function JobsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <AreaScreen title={t('areas.jobs')}>
      <JobList />
    </AreaScreen>
  );
}
