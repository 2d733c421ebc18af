import { formatNumber } from '@berthbook/domain/english-format';
import type { ReactElement } from 'react';
import { twJoin } from 'tailwind-merge';

interface FilterButtonsProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function FilterButtons<Value>({
  label,
  options,
  value,
  onChange,
}: FilterButtonsProps<Value>): ReactElement {
  return (
    <div role="group" aria-label={label} className="flex flex-wrap self-start pl-px pt-px">
      {options.map((option) => (
        <button
          key={option.label}
          type="button"
          aria-pressed={option.value === value}
          onClick={() => onChange(option.value)}
          className={twJoin(
            '-ml-px -mt-px min-h-11 min-w-11 grow border px-3 focus-visible:z-10 group-data-[split=true]/page:text-xs',
            option.value === value ? 'navy-block' : 'bg-card hover:bg-inset',
          )}
        >
          {option.label}{' '}
          {option.count !== undefined && <b className="ml-0.5">{formatNumber(option.count)}</b>}
        </button>
      ))}
    </div>
  );
}
