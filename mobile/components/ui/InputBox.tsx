import { useState, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { mergeClasses } from './merge-classes';
import { usePalette } from './PaletteScope';

export type InputBoxProps = ComponentProps<typeof TextInput> & {
  label: string;
  isInvalid?: boolean;
  /** A control at the right edge of the box. */
  accessory?: ReactNode;
};

export function InputBox({
  label,
  isInvalid = false,
  accessory,
  className,
  onBlur,
  ...inputProps
}: InputBoxProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      className={mergeClasses(
        'flex-row items-center border border-outline bg-card',
        isInvalid && 'border-danger',
      )}
    >
      <TextInput
        aria-label={label}
        aria-invalid={isInvalid}
        placeholderTextColor={usePalette().muted}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        // No line height: on iOS it pushes single-line text off centre.
        className={mergeClasses(
          'min-h-12 min-w-0 flex-1 px-3 font-sans text-[16px] text-foreground web:outline-none',
          inputProps.multiline && 'min-h-28 py-3',
          className,
        )}
      />
      {accessory}
      {isFocused && <View className="pointer-events-none absolute inset-0 border-2 border-link" />}
    </View>
  );
}
