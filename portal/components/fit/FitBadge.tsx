import { Badge } from '@/components/ui/Badge';
import { formatCount } from '@berthbook/domain/english-format';
import { listGaps } from '@berthbook/domain/rules/job-fit';
import type { FitCheck } from '@berthbook/domain/schemas/fit';
import { Check, TriangleAlert } from 'lucide-react';
import type { ReactElement } from 'react';

export function FitBadge({ checks }: { checks: FitCheck[] }): ReactElement {
  const gapCount = listGaps(checks).length;
  return gapCount === 0 ? (
    <Badge label="Ready" icon={Check} tone="success" />
  ) : (
    <Badge label={formatCount(gapCount, 'gap')} icon={TriangleAlert} tone="warning" />
  );
}
