import { ActionButton } from '@/components/ui/ActionButton';
import { useSetDocumentChecked } from '@/hooks/record/useDocumentCheck';
import { formatTimestamp } from '@/lib/format';
import type { SeafarerRecord } from '@berthbook/domain/schemas/crew';
import type { DocumentRecord } from '@berthbook/domain/schemas/document';
import { ShieldCheck } from 'lucide-react';
import type { ReactElement } from 'react';

export interface DocumentCheckProps {
  document: DocumentRecord;
  check: SeafarerRecord['documentChecks'][number] | undefined;
}

export function DocumentCheckControl({ document, check }: DocumentCheckProps): ReactElement {
  const setChecked = useSetDocumentChecked(document);
  const label = check ? 'Clear mark' : 'Mark as checked';
  return (
    <div className="flex items-center justify-between gap-3 text-xs">
      {check && (
        <p className="flex min-w-0 items-center gap-1.5 font-medium text-success">
          <ShieldCheck size={16} />
          Checked by {check.checkerName}, {formatTimestamp(check.checkedAt)}
        </p>
      )}
      <ActionButton
        action={setChecked}
        input={!check}
        variant="link"
        label={label}
        aria-label={`${label}: ${document.title}`}
        // `relative` stacks the button above the row's click target, which opens the scan.
        className="relative"
      />
    </div>
  );
}
