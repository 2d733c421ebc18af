import { ChevronDown } from 'lucide-react';
import type { ComponentProps, ReactElement } from 'react';
import { twMerge } from 'tailwind-merge';
import { INPUT_CLASSES } from './Input';

export function Select({ className, ...selectProps }: ComponentProps<'select'>): ReactElement {
  return (
    <div className={twMerge('relative min-w-0', className)}>
      <select {...selectProps} className={twMerge(INPUT_CLASSES, 'appearance-none truncate pr-11')} />
      <ChevronDown size={18} className="pointer-events-none absolute inset-y-0 right-3 my-auto text-muted" />
    </div>
  );
}
