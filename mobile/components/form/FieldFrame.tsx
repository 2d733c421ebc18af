import { Text } from '@/components/ui/Text';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import type { ReactElement, ReactNode } from 'react';
import type { Control, FieldError, FieldPath, FieldValues } from 'react-hook-form';
import { View } from 'react-native';

export interface FieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

interface FieldFrameProps {
  label?: string;
  hint?: string;
  /** A list for a field whose text is parsed into several items. */
  error: FieldError | FieldError[] | undefined;
  children: ReactNode;
}

export function FieldFrame({ label, hint, error, children }: FieldFrameProps): ReactElement {
  const { translateMessage } = useErrorMessage();
  const message = [error].flat().find(Boolean)?.message;
  return (
    <View className="gap-1.5">
      {label ? (
        <Text aria-hidden variant="label">
          {label}
        </Text>
      ) : null}
      {children}
      {message ? (
        <Text role="alert" aria-live="polite" variant="detail" className="text-danger">
          {translateMessage(message)}
        </Text>
      ) : null}
      {hint && !message ? (
        <Text variant="detail" className="text-xs">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
