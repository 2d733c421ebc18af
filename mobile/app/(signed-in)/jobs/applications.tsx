import { ApplicationList } from '@/components/jobs/ApplicationList';
import { Screen } from '@/components/navigation/Screen';
import { QueryGate } from '@/components/ui/QueryGate';
import { useApplications } from '@/hooks/jobs/useApplications';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export default function ApplicationsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useApplications();
  return (
    <Screen title={t('applications.title')} parentHref="/jobs">
      <QueryGate query={query}>
        {(applications) => <ApplicationList applications={applications} onRefresh={query.refetch} />}
      </QueryGate>
    </Screen>
  );
}
