import { NextPageButton } from '@/components/ui/NextPageButton';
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
  const footer = <NextPageButton list={list} />;
  return (
    <QueryGate query={list}>
      {(items) =>
        items.length === 0 ? emptyState : <DataTable {...tableProps} items={items} footer={footer} />
      }
    </QueryGate>
  );
}
