import { LIMITS } from '@berthbook/domain/limits';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { FieldProps } from './FieldFrame';
import { TextField } from './TextField';

export function CodeField<Values extends FieldValues, Output>(
  fieldProps: Pick<FieldProps<Values, Output>, 'control' | 'name'>,
): ReactElement {
  return (
    <TextField
      {...fieldProps}
      label="Code"
      hint={`It works once, for ${LIMITS.codeMinutes} minutes.`}
      inputMode="numeric"
      autoComplete="one-time-code"
      autoFocus
    />
  );
}
