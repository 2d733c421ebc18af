import { EmptyState } from '@/components/ui/EmptyState';
import { PanelSection } from '@/components/ui/PanelSection';
import { Text } from '@/components/ui/Text';
import { formatCount, formatNumber } from '@berthbook/domain/english-format';
import type { DayTotal } from '@berthbook/domain/rules/sea-time';
import type { SeafarerRecord } from '@berthbook/domain/schemas/crew';
import { ChartColumn } from 'lucide-react';
import type { ReactElement } from 'react';

function DayTotalBars({ title, totals }: { title: string; totals: DayTotal[] }): ReactElement {
  const maxDays = Math.max(...totals.map(({ days }) => days));
  return (
    <PanelSection title={title}>
      <ul className="space-y-2">
        {totals.map(({ label, days }) => (
          <li key={label} className="flex items-center gap-3">
            <span className="w-1/3">{label}</span>
            <span className="h-2 flex-1 bg-inset">
              <span className="block h-full bg-link" style={{ width: `${(100 * days) / maxDays}%` }} />
            </span>
            <span className="w-24 text-right font-medium">{formatCount(days, 'day')}</span>
          </li>
        ))}
      </ul>
    </PanelSection>
  );
}

export function SeaTimeSection({ record: { seaTime } }: { record: SeafarerRecord }): ReactElement {
  if (seaTime.totalDays === 0) {
    return (
      <EmptyState
        icon={ChartColumn}
        title="No sea time yet"
        message="It is counted from the seafarer’s assignments."
      />
    );
  }
  const plannedDays = seaTime.totalDays - seaTime.servedDays;
  return (
    <>
      <div>
        <Text variant="label">Total sea days</Text>
        <Text variant="figure">{formatNumber(seaTime.totalDays)}</Text>
        {plannedDays > 0 && (
          <Text variant="detail">Includes {formatCount(plannedDays, 'day')} not yet served.</Text>
        )}
      </div>
      <DayTotalBars title="By rank" totals={seaTime.byRank} />
      <DayTotalBars title="By vessel type" totals={seaTime.byVesselType} />
      <DayTotalBars title="By year" totals={seaTime.byYear} />
    </>
  );
}
