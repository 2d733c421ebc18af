import type { RowData } from '@tanstack/react-table';
import type { ReactElement, ReactNode } from 'react';
import { twJoin } from 'tailwind-merge';
import { BulkBar } from './BulkBar';
import { useTableModel, type TableOptions } from './table-model';
import { BodyCell, HeaderCell, SelectionCell } from './TableCells';

export interface DataTableProps<Item> extends TableOptions<Item> {
  label: string;
  openRowId?: string;
  selection?: {
    getRowLabel: (item: Item) => string;
    renderActions: (items: Item[], clearSelection: () => void) => ReactNode;
  };
  footer?: ReactNode;
}

export function DataTable<Item extends RowData>({
  label,
  openRowId,
  selection,
  footer,
  ...options
}: DataTableProps<Item>): ReactElement {
  const table = useTableModel(options);
  const selectedItems = table.getSelectedRowModel().rows.map((row) => row.original);
  const isAllSelected = table.getIsAllRowsSelected();

  function clearSelection(): void {
    table.resetRowSelection(true);
  }

  function setIndeterminate(input: HTMLInputElement | null): void {
    if (input) input.indeterminate = selectedItems.length > 0 && !isAllSelected;
  }

  return (
    <>
      <div className="overflow-x-auto border bg-card">
        <table aria-label={label} className="w-full">
          <thead className="bg-inset">
            <tr>
              {selection && (
                <SelectionCell
                  ref={setIndeterminate}
                  aria-label="Select all"
                  checked={isAllSelected}
                  onChange={table.getToggleAllRowsSelectedHandler()}
                />
              )}
              {options.columns.map((column) => (
                <HeaderCell
                  key={column.id}
                  column={column}
                  sortState={table.getColumn(column.id)?.getIsSorted() || 'none'}
                  onSort={() => table.getColumn(column.id)?.toggleSorting()}
                />
              ))}
            </tr>
          </thead>
          <tbody>
            {table.getRowModel().rows.map((row) => (
              <tr
                key={row.id}
                // The transform makes the row the containing block of its RowLink; Safari ignores `relative` on a row.
                className={twJoin(
                  'h-14 transform border-t hover:bg-inset/60',
                  row.getIsSelected() && 'bg-gold/10',
                  row.id === openRowId && 'bg-inset shadow-[inset_4px_0] shadow-gold',
                )}
              >
                {selection && (
                  <SelectionCell
                    aria-label={`Select ${selection.getRowLabel(row.original)}`}
                    checked={row.getIsSelected()}
                    onChange={row.getToggleSelectedHandler()}
                  />
                )}
                {options.columns.map((column) => (
                  <BodyCell key={column.id} column={column} item={row.original} />
                ))}
              </tr>
            ))}
          </tbody>
        </table>
      </div>
      {footer}
      {selection && selectedItems.length > 0 && (
        <BulkBar selectedCount={selectedItems.length} onClear={clearSelection}>
          {selection.renderActions(selectedItems, clearSelection)}
        </BulkBar>
      )}
    </>
  );
}
