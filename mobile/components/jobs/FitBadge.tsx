import { Badge } from '@/components/ui/Badge';
import { listGaps } from '@berthbook/domain/rules/job-fit';
import type { FitCheck } from '@berthbook/domain/schemas/fit';
import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export function FitBadge({ checks }: { checks: FitCheck[] }): ReactElement {
  const { t } = useTranslation();
  const gapCount = listGaps(checks).length;
  if (gapCount === 0) return <Badge icon={Check} tone="success" label={t('fit.ready')} />;
  return <Badge icon={TriangleAlert} tone="warning" label={t('fit.gaps', { total: gapCount })} />;
}
