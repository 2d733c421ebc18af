import { Check, Minus } from 'lucide-react';
import type { ComponentProps, ReactElement } from 'react';

/** A native input, because a table's range selection reads the Shift key from its change event. */
export function Checkbox(inputProps: ComponentProps<'input'>): ReactElement {
  return (
    <span className="relative flex size-5 shrink-0 items-center justify-center text-on-gold">
      <input
        {...inputProps}
        type="checkbox"
        className="peer size-5 cursor-pointer appearance-none border border-outline bg-card checked:border-on-gold checked:bg-gold indeterminate:border-on-gold indeterminate:bg-gold"
      />
      <Check size={14} strokeWidth={3} className="pointer-events-none absolute hidden peer-checked:block" />
      <Minus
        size={14}
        strokeWidth={3}
        className="pointer-events-none absolute hidden peer-indeterminate:block"
      />
    </span>
  );
}
