import { Button } from '@/components/ui/Button';
import { QueryGate } from '@/components/ui/QueryGate';
import type { PagedList } from '@/hooks/usePagedList';
import type { RowData } from '@tanstack/react-table';
import type { ReactElement, ReactNode } from 'react';
import { DataTable, type DataTableProps } from './DataTable';

interface PagedTableProps<Item> extends Omit<DataTableProps<Item>, 'items' | 'footer'> {
  list: PagedList<Item>;
  emptyState?: ReactNode;
}

export function PagedTable<Item extends RowData>({
  list,
  emptyState,
  ...tableProps
}: PagedTableProps<Item>): ReactElement {
  const footer = list.hasNextPage && (
    <Button
      variant="secondary"
      label="Show more"
      className="self-center"
      isBusy={list.isFetchingNextPage}
      onClick={() => list.fetchNextPage()}
    />
  );
  return (
    <QueryGate query={list}>
      {(items) =>
        items.length === 0 ? emptyState : <DataTable {...tableProps} items={items} footer={footer} />
      }
    </QueryGate>
  );
}
