import { InputBox, type InputBoxProps } from '@/components/ui/InputBox';
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { FieldFrame, type FieldProps } from './FieldFrame';

export type TextFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output> & InputBoxProps;

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error}>
      <InputBox
        ref={ref}
        label={label}
        accessibilityHint={hint}
        isInvalid={fieldState.invalid}
        value={String(value ?? '')}
        onChangeText={onChange}
        onBlur={onBlur}
        autoCorrect={Boolean(inputProps.multiline)}
        {...inputProps}
      />
    </FieldFrame>
  );
}
