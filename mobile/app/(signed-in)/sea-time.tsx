import { Screen } from '@/components/navigation/Screen';
import { SeaTimeReport } from '@/components/sea-time/SeaTimeReport';
import { QueryGate } from '@/components/ui/QueryGate';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { useAssignments } from '@/hooks/assignments/useAssignments';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export default function SeaTimeScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useAssignments();
  return (
    <Screen title={t('seaTime.title')} parentHref="/assignments">
      <QueryGate query={query}>
        {(assignments) => (
          <ScrollPage onRefresh={query.refetch}>
            <SeaTimeReport assignments={assignments} />
          </ScrollPage>
        )}
      </QueryGate>
    </Screen>
  );
}
