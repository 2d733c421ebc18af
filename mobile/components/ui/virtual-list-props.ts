import type { ReactElement } from 'react';

export interface VirtualListProps<Item> {
  data: readonly Item[];
  keyExtractor: (item: Item) => string;
  renderItem: (info: { item: Item; index: number }) => ReactElement;
  keyboardShouldPersistTaps: 'handled';
  ListHeaderComponent: ReactElement;
  ListEmptyComponent: ReactElement;
  refreshing?: boolean;
  onRefresh?: () => void;
  onEndReached?: () => void;
}
