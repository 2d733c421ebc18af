import { useUrlSorting } from '@/hooks/useUrlSorting';
import {
  createSortedRowModel,
  rowSelectionFeature,
  rowSortingFeature,
  tableFeatures,
  useTable,
  type ColumnDef,
  type ReactTable,
  type RowData,
} from '@tanstack/react-table';
import { useMemo, type ReactNode } from 'react';

const FEATURES = tableFeatures({
  rowSelectionFeature,
  rowSortingFeature,
  sortedRowModel: createSortedRowModel(),
});
const COLLATOR = new Intl.Collator('en', { numeric: true });

export interface TableColumn<Item> {
  id: string;
  header: string;
  renderCell: (item: Item) => ReactNode;
  /** Without it, the column is not sortable. Null sorts last. */
  getSortValue?: (item: Item) => string | number | null;
  /** Hidden on a narrow screen and while a side panel is open. */
  isSecondary?: boolean;
  isRightAligned?: boolean;
}

export interface TableOptions<Item> {
  items: Item[];
  columns: TableColumn<Item>[];
  getRowId: (item: Item) => string;
  isSortedByServer?: boolean;
}

export type TableModel<Item extends RowData> = ReactTable<typeof FEATURES, Item>;

function toColumnDefinition<Item extends RowData>({
  id,
  getSortValue,
}: TableColumn<Item>): ColumnDef<typeof FEATURES, Item> {
  return {
    id,
    accessorFn: (item) => getSortValue?.(item)?.toString(),
    enableSorting: getSortValue !== undefined,
    sortUndefined: 'last',
    sortFn: (first, second) => COLLATOR.compare(first.getValue(id), second.getValue(id)),
  };
}

export function useTableModel<Item extends RowData>({
  items,
  columns,
  getRowId,
  isSortedByServer,
}: TableOptions<Item>): TableModel<Item> {
  const [urlSorting, setSorting] = useUrlSorting();
  const sorting = useMemo(
    () => urlSorting.filter(({ id }) => columns.some((column) => column.id === id)),
    [urlSorting, columns],
  );
  return useTable({
    features: FEATURES,
    data: items,
    columns: useMemo(() => columns.map(toColumnDefinition), [columns]),
    getRowId,
    state: { sorting },
    onSortingChange: setSorting,
    manualSorting: isSortedByServer,
    enableMultiSort: false,
    sortDescFirst: false,
  });
}
