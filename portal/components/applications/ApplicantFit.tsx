import { FitBadge } from '@/components/fit/FitBadge';
import { FitList } from '@/components/fit/FitList';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@berthbook/domain/english-format';
import { listGaps } from '@berthbook/domain/rules/job-fit';
import type { FitCheck } from '@berthbook/domain/schemas/fit';
import { ChevronDown } from 'lucide-react';
import type { ReactElement } from 'react';

/** Gaps are always visible. Met requirements are collapsed, which keeps the record in view. */
export function ApplicantFit({ checks }: { checks: FitCheck[] }): ReactElement {
  const gaps = listGaps(checks);
  const metChecks = checks.filter(({ isMet }) => isMet);
  return (
    <section aria-label="Fit for this berth">
      <div className="space-y-3">
        <div className="flex items-center justify-between gap-4">
          <Text as="h3" variant="strong" className="font-bold">
            Fit for this berth
          </Text>
          <FitBadge checks={checks} />
        </div>
        {gaps.length > 0 && <FitList checks={gaps} />}
      </div>
      {metChecks.length > 0 && (
        <details className="group -mb-3">
          <summary className="flex min-h-11 cursor-pointer items-center gap-1 font-medium text-link hover:underline [&::-webkit-details-marker]:hidden">
            {formatCount(metChecks.length, 'requirement')} met
            <ChevronDown size={18} className="group-open:rotate-180" />
          </summary>
          <div className="pb-3">
            <FitList checks={metChecks} />
          </div>
        </details>
      )}
    </section>
  );
}
