import { NoAssignments } from '@/components/assignments/NoAssignments';
import { Text } from '@/components/ui/Text';
import { useSeaTime } from '@/hooks/assignments/useSeaTime';
import { useTicketProgress } from '@/hooks/assignments/useTicketProgress';
import type { Assignment } from '@berthbook/domain/schemas/assignment';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DayTotalsCard } from './DayTotalsCard';
import { SeaDaysCard } from './SeaDaysCard';
import { ServedMonthsCard } from './ServedMonthsCard';
import { TicketProgressCard } from './TicketProgressCard';
import { YearChart } from './YearChart';

export function SeaTimeReport({ assignments }: { assignments: Assignment[] }): ReactElement {
  const { t } = useTranslation();
  const { totalDays, byYear, byRank, byVesselType } = useSeaTime(assignments);
  const goals = useTicketProgress(assignments);
  if (assignments.length === 0) return <NoAssignments />;
  return (
    <>
      <SeaDaysCard assignments={assignments} />
      {totalDays > 0 && (
        <>
          <ServedMonthsCard assignments={assignments} />
          {goals.map((progress) => (
            <TicketProgressCard key={progress.ticket} progress={progress} />
          ))}
          <YearChart totals={byYear} />
          <DayTotalsCard title={t('seaTime.byRank')} totals={byRank} totalDays={totalDays} />
          <DayTotalsCard title={t('seaTime.byVesselType')} totals={byVesselType} totalDays={totalDays} />
        </>
      )}
      <Text variant="detail">{t('seaTime.rules')}</Text>
    </>
  );
}
