import type { ReactElement } from 'react';
import { View } from 'react-native';

/** Decorative: the figure that it shows is always in the text beside it. */
export function ProgressBar({ fraction }: { fraction: number }): ReactElement {
  return (
    <View aria-hidden className="h-2 bg-inset">
      <View className="h-2 bg-link" style={{ width: `${Math.min(1, fraction) * 100}%` }} />
    </View>
  );
}
