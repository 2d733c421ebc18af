import { Checkbox } from '@/components/ui/Checkbox';
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { FieldFrame, type FieldProps } from './FieldFrame';

export function CheckboxField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <FieldFrame error={fieldState.error}>
      <Checkbox ref={ref} label={label} hint={hint} isChecked={Boolean(value)} onChange={onChange} />
    </FieldFrame>
  );
}
