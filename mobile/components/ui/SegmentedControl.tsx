import type { ReactElement } from 'react';
import { View } from 'react-native';
import { mergeClasses } from './merge-classes';
import { createSpaceKeyProps } from './space-key';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MAX_OPTIONS_PER_ROW = 3;

interface SegmentedControlProps<Value> {
  label: string;
  /** Keeps `label` as the accessible name only. */
  isLabelHidden?: boolean;
  options: readonly Value[];
  getOptionLabel: (option: Value) => string;
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  isLabelHidden = false,
  options,
  getOptionLabel,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View className="gap-1.5">
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      <View
        role="radiogroup"
        aria-label={label}
        className="flex-row flex-wrap border border-outline bg-card p-0.5"
      >
        {options.map((option) => (
          <Touchable
            key={option}
            {...createSpaceKeyProps(() => onChange(option))}
            role="radio"
            aria-checked={option === value}
            onPress={() => onChange(option)}
            className={mergeClasses(
              'grow items-center justify-center border-b-2 border-card bg-card px-2',
              options.length > MAX_OPTIONS_PER_ROW && 'w-1/2',
              option === value && 'border-gold bg-navy',
            )}
          >
            <Text
              variant="detail"
              className={mergeClasses('font-medium', option === value && 'text-on-navy')}
            >
              {getOptionLabel(option)}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}
