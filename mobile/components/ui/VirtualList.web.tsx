import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import type { VirtualListProps } from './virtual-list-props';

/** On a covered web screen every row measures 0 px, so FlashList would render the whole list. */
export function VirtualList<Item>(props: VirtualListProps<Item>): ReactElement {
  return <FlatList {...props} initialNumToRender={6} maxToRenderPerBatch={6} windowSize={5} />;
}
