import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import type { ReactElement, ReactNode } from 'react';
import { RefreshControl, ScrollView, View } from 'react-native';

interface ScrollPageProps {
  onRefresh?: () => Promise<unknown>;
  /** Full-width content above the readable column. */
  header?: ReactNode;
  children: ReactNode;
}

export function ScrollPage({ onRefresh, header, children }: ScrollPageProps): ReactElement {
  const refreshProps = usePullToRefresh(onRefresh);
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
    >
      {header}
      <View className="w-full max-w-column gap-4 self-center p-4">{children}</View>
    </ScrollView>
  );
}
