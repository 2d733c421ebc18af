import { JobDetail } from '@/components/jobs/JobDetail';
import { NotFound } from '@/components/navigation/NotFound';
import { Screen } from '@/components/navigation/Screen';
import { QueryGate } from '@/components/ui/QueryGate';
import { useJob } from '@/hooks/jobs/useJob';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export default function JobScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useJob(useLocalSearchParams<{ id: string }>().id);
  return (
    <Screen title={t('jobs.detailTitle')} parentHref="/jobs">
      <QueryGate query={query}>
        {(job) => (job ? <JobDetail job={job} onRefresh={query.refetch} /> : <NotFound />)}
      </QueryGate>
    </Screen>
  );
}
