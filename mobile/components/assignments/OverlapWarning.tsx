import { Banner } from '@/components/ui/Banner';
import type { Assignment } from '@berthbook/domain/schemas/assignment';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

const MAX_NAMED_VESSELS = 3;

export function OverlapWarning({ assignments }: { assignments: Assignment[] }): ReactElement | null {
  const { t } = useTranslation();
  if (assignments.length === 0) return null;
  const vesselNames = [...new Set(assignments.map(({ vesselName }) => vesselName))];
  const suffix = vesselNames.length > MAX_NAMED_VESSELS ? '…' : '';
  return (
    <Banner
      severity="warning"
      message={t('assignments.overlap', {
        vesselNames: vesselNames.slice(0, MAX_NAMED_VESSELS).join(', ') + suffix,
      })}
    />
  );
}
