import { QueryGate } from '@/components/ui/QueryGate';
import type { PagedList } from '@/hooks/usePagedList';
import type { ReactElement, ReactNode } from 'react';

const PREVIEW_ROW_COUNT = 3;

interface PreviewListProps<Item> {
  list: PagedList<Item>;
  emptyMessage: string;
  children: (item: Item) => ReactNode;
}

export function PreviewList<Item extends { id: string }>({
  list,
  emptyMessage,
  children,
}: PreviewListProps<Item>): ReactElement {
  return (
    <QueryGate query={list}>
      {(items) =>
        items.length === 0 ? (
          <p className="flex flex-1 items-center justify-center bg-inset px-6 py-10 text-center text-muted">
            {emptyMessage}
          </p>
        ) : (
          <ul className="-mx-5 -mb-5">
            {items.slice(0, PREVIEW_ROW_COUNT).map((item) => (
              <li
                key={item.id}
                className="relative flex min-h-16 items-center justify-between gap-4 border-t px-5 py-2 hover:bg-inset/60 max-sm:flex-wrap"
              >
                {children(item)}
              </li>
            ))}
          </ul>
        )
      }
    </QueryGate>
  );
}
