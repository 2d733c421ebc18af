import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import type { VirtualListProps } from './virtual-list-props';

export function VirtualList<Item>(props: VirtualListProps<Item>): ReactElement {
  // Maintaining the position would scroll an item that was added at the top out of view.
  return <FlashList {...props} maintainVisibleContentPosition={{ disabled: true }} />;
}
