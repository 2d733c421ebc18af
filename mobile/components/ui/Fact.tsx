import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

export function Fact({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View className="min-w-[40%] flex-1 gap-0.5">
      <Text variant="label">{label}</Text>
      <Text variant="strong">{value}</Text>
    </View>
  );
}
