import { Input, INPUT_CLASSES, type InputProps } from '@/components/ui/Input';
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { twJoin } from 'tailwind-merge';
import { FieldFrame, type FieldProps } from './FieldFrame';

export type TextFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output> &
  Omit<InputProps, 'name'>;

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error}>
      {(attributes) => <Input {...inputProps} {...attributes} {...field} value={field.value ?? ''} />}
    </FieldFrame>
  );
}

export function TextAreaField<Values extends FieldValues, Output>({
  control,
  name,
  ...frameProps
}: FieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame {...frameProps} error={fieldState.error}>
      {(attributes) => (
        <textarea {...attributes} {...field} rows={9} className={twJoin(INPUT_CLASSES, 'py-2')} />
      )}
    </FieldFrame>
  );
}
