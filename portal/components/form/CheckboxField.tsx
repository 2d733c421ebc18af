import { Checkbox } from '@/components/ui/Checkbox';
import { useId, type ReactElement, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { FieldProps } from './FieldFrame';

export function CheckboxField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: Omit<FieldProps<Values, Output>, 'label'> & { label: ReactNode }): ReactElement {
  const {
    field: { value, ...field },
    fieldState: { error },
  } = useController({ control, name });
  const messageId = useId();
  return (
    <div>
      <label className="flex min-h-11 cursor-pointer items-center gap-3">
        <Checkbox {...field} checked={value} aria-invalid={Boolean(error)} aria-describedby={messageId} />
        {label}
      </label>
      <div id={messageId} className="pl-8">
        {hint && <p className="leading-6 text-muted">{hint}</p>}
        {error && (
          <p role="alert" className="text-danger">
            {error.message}
          </p>
        )}
      </div>
    </div>
  );
}
