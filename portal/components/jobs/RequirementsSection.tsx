import { FactList } from '@/components/ui/FactList';
import { PanelSection } from '@/components/ui/PanelSection';
import { formatCount } from '@berthbook/domain/english-format';
import type { Requirements } from '@berthbook/domain/schemas/fit';
import type { ReactElement } from 'react';

function formatMinimum(monthCount: number | null): string {
  return monthCount ? formatCount(monthCount, 'month') : 'No minimum';
}

export function RequirementsSection({ requirements }: { requirements: Requirements }): ReactElement {
  return (
    <PanelSection title="Requirements">
      <FactList
        valuesByLabel={{
          'Time in rank': formatMinimum(requirements.monthsInRank),
          'Time on vessel type': formatMinimum(requirements.monthsOnVesselType),
        }}
      />
      <ul aria-label="Required documents" className="flex flex-wrap gap-1">
        {requirements.documents.map((type) => (
          <li key={type} className="min-w-0 bg-inset px-2 py-1 text-xs font-medium">
            {type}
          </li>
        ))}
      </ul>
    </PanelSection>
  );
}
