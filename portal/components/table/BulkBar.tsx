import { IconButton } from '@/components/ui/Button';
import { LIMITS } from '@berthbook/domain/limits';
import { X } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';

interface BulkBarProps {
  selectedCount: number;
  onClear: () => void;
  children: ReactNode;
}

export function BulkBar({ selectedCount, onClear, children }: BulkBarProps): ReactElement {
  return (
    <div
      role="group"
      aria-label="Selection"
      className="navy-block sticky bottom-0 z-20 flex flex-wrap items-center justify-end gap-2 py-2 pl-1 pr-4"
    >
      <IconButton icon={X} label="Clear selection" onClick={onClear} />
      <p role="status" className="mr-auto font-bold">
        {selectedCount} selected
      </p>
      {selectedCount > LIMITS.bulkItemCount ? `Select ${LIMITS.bulkItemCount} or fewer at a time.` : children}
    </div>
  );
}
