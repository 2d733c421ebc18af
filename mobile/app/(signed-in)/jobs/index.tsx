import { AreaScreen } from '@/components/navigation/AreaScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollPage } from '@/components/ui/ScrollPage';
import Briefcase from 'lucide-react-native/icons/briefcase';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export default function JobsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <AreaScreen title={t('areas.jobs')}>
      <ScrollPage>
        <EmptyState icon={Briefcase} title={t('jobs.emptyTitle')} message={t('jobs.emptyMessage')} />
      </ScrollPage>
    </AreaScreen>
  );
}
