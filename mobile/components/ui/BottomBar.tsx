import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

/** Pinned under the page's content, and above the keyboard when that is open. */
export function BottomBar({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="border-t border-hairline bg-page">
      <View className="w-full max-w-column gap-2 self-center px-4 py-3">{children}</View>
    </View>
  );
}
