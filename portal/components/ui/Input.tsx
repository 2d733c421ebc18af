import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { twMerge } from 'tailwind-merge';

export const INPUT_CLASSES =
  'min-h-11 w-full border border-outline bg-card px-3 text-base placeholder:text-muted/80 focus-visible:-outline-offset-1 aria-[invalid=true]:border-danger';

export type InputProps = ComponentProps<'input'> & { accessory?: ReactNode };

export function Input({ accessory, className, ...inputProps }: InputProps): ReactElement {
  return (
    <div className="relative">
      <input
        {...inputProps}
        className={twMerge(INPUT_CLASSES, 'read-only:bg-inset', Boolean(accessory) && 'pr-11', className)}
      />
      {accessory && (
        <div className="absolute inset-y-0 right-0 flex w-11 items-center justify-center text-muted">
          {accessory}
        </div>
      )}
    </div>
  );
}
