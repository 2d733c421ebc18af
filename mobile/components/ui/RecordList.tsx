import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { mergeClasses } from './merge-classes';
import { VirtualList } from './VirtualList';

const COLUMN_CLASSES = 'w-full max-w-column self-center px-4';

interface RecordListProps<Item> {
  items: readonly Item[];
  renderItem: (item: Item, index: number) => ReactNode;
  onRefresh?: () => Promise<unknown>;
  emptyState: ReactNode;
  header?: ReactNode;
  onEndReached?: () => void;
}

export function RecordList<Item extends { id: string }>({
  items,
  renderItem,
  onRefresh,
  emptyState,
  header,
  onEndReached,
}: RecordListProps<Item>): ReactElement {
  const refreshProps = usePullToRefresh(onRefresh);
  return (
    <VirtualList
      {...(onRefresh && refreshProps)}
      data={items}
      onEndReached={onEndReached}
      keyExtractor={({ id }) => id}
      keyboardShouldPersistTaps="handled"

      renderItem={({ item, index }) => (
        <View className={mergeClasses(COLUMN_CLASSES, 'pb-4')}>{renderItem(item, index)}</View>
      )}
      ListHeaderComponent={
        <View className={mergeClasses(COLUMN_CLASSES, 'gap-4 pt-4', header ? 'pb-4' : null)}>{header}</View>
      }
      ListEmptyComponent={<View className={COLUMN_CLASSES}>{emptyState}</View>}
    />
  );
}
