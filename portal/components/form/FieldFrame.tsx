import { TEXT_VARIANTS } from '@berthbook/theme/typography';
import { useId, type ReactElement, type ReactNode } from 'react';
import type { Control, FieldError, FieldPath, FieldValues } from 'react-hook-form';

export interface FieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

export interface ControlAttributes {
  id: string;
  'aria-labelledby': string;
  'aria-describedby': string | undefined;
  'aria-invalid': boolean;
}

interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: FieldError;
  children: (attributes: ControlAttributes) => ReactNode;
}

export function FieldFrame({ label, hint, error, children }: FieldFrameProps): ReactElement {
  const id = useId();
  const labelId = useId();
  const messageId = useId();
  return (
    <div className="flex min-w-0 flex-col gap-1.5">
      <label id={labelId} htmlFor={id} className={TEXT_VARIANTS.label}>
        {label}
      </label>
      {children({
        id,
        'aria-labelledby': labelId,
        'aria-describedby': error || hint ? messageId : undefined,
        'aria-invalid': Boolean(error),
      })}
      {error && (
        <p id={messageId} role="alert" className="text-danger">
          {error.message}
        </p>
      )}
      {hint && !error && (
        <p id={messageId} className="text-xs text-muted">
          {hint}
        </p>
      )}
    </div>
  );
}
