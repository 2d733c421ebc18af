import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { mergeClasses } from './merge-classes';
import { createSpaceKeyProps } from './space-key';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface CheckboxProps extends Pick<TouchableProps, 'ref' | 'disabled'> {
  label: string;
  hint?: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function Checkbox({
  label,
  hint,
  isChecked,
  onChange,
  ...touchableProps
}: CheckboxProps): ReactElement {
  const toggleValue = (): void => onChange(!isChecked);
  return (
    <Touchable
      {...touchableProps}
      {...createSpaceKeyProps(toggleValue)}
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      accessibilityHint={hint}
      onPress={toggleValue}
      className="flex-row gap-3 py-2.5"
    >
      <View
        className={mergeClasses(
          'h-6 w-6 items-center justify-center border border-outline bg-card',
          isChecked && 'bg-gold',
        )}
      >
        {isChecked && <Icon icon={Check} color="on-gold" size={18} />}
      </View>
      <View className="flex-1">
        <Text>{label}</Text>
        {hint ? <Text variant="detail">{hint}</Text> : null}
      </View>
    </Touchable>
  );
}
