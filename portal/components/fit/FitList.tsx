import { formatFitCheck } from '@berthbook/domain/fit-texts';
import { listGaps } from '@berthbook/domain/rules/job-fit';
import type { FitCheck } from '@berthbook/domain/schemas/fit';
import { Check, TriangleAlert } from 'lucide-react';
import type { ReactElement } from 'react';

/** Lists the gaps first. */
export function FitList({ checks }: { checks: FitCheck[] }): ReactElement {
  const sortedChecks = [...listGaps(checks), ...checks.filter(({ isMet }) => isMet)];
  return (
    <ul className="space-y-1.5">
      {sortedChecks.map((check, index) => (
        <li key={index} className="flex gap-2">
          {check.isMet ? (
            <Check role="img" aria-label="Met" size={16} className="mt-0.5 text-success" />
          ) : (
            <TriangleAlert role="img" aria-label="Not met" size={16} className="mt-0.5 text-warning" />
          )}
          <span className="min-w-0">{formatFitCheck(check)}</span>
        </li>
      ))}
    </ul>
  );
}
