import { MARK } from '@berthbook/theme/mark';
import type { ReactElement } from 'react';
import { twMerge } from 'tailwind-merge';

export function Mark({ className }: { className?: string }): ReactElement {
  return (
    <svg
      aria-hidden
      viewBox={`0 0 ${MARK.viewBoxSize} ${MARK.viewBoxSize}`}
      className={twMerge('size-10 shrink-0 stroke-gold', className)}
    >
      <path d={MARK.path} fill="none" strokeWidth={MARK.strokeWidth} />
    </svg>
  );
}
