import { IconButton } from '@/components/ui/Button';
import { LIMITS } from '@berthbook/domain/limits';
import { Eye, EyeOff } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { FieldProps } from './FieldFrame';
import { TextField } from './TextField';

export function PasswordField<Values extends FieldValues, Output>({
  isNew = false,
  ...fieldProps
}: FieldProps<Values, Output> & { isNew?: boolean }): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      {...fieldProps}
      type={isVisible ? 'text' : 'password'}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      spellCheck={false}
      hint={isNew ? `At least ${LIMITS.passwordMinLength} characters.` : undefined}
      accessory={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          label={isVisible ? 'Hide password' : 'Show password'}
          onClick={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
