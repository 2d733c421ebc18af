import { Checkbox } from '@/components/ui/Checkbox';
import { Text } from '@/components/ui/Text';
import { ArrowDown, ArrowUp, ChevronsUpDown } from 'lucide-react';
import type { ComponentProps, ReactElement } from 'react';
import { twJoin } from 'tailwind-merge';
import type { TableColumn } from './table-model';

const SORT_STATES = {
  asc: { Icon: ArrowUp, ariaSort: 'ascending' },
  desc: { Icon: ArrowDown, ariaSort: 'descending' },
  none: { Icon: ChevronsUpDown, ariaSort: undefined },
} as const;

function getCellClasses<Item>({ isSecondary, isRightAligned }: TableColumn<Item>): string {
  return twJoin(
    'px-2 first:pl-4 last:pr-4 xl:px-4',
    isRightAligned ? 'text-right' : 'text-left',
    isSecondary && 'max-lg:hidden group-data-[split=true]/page:hidden',
  );
}

interface HeaderCellProps<Item> {
  column: TableColumn<Item>;
  sortState: keyof typeof SORT_STATES;
  onSort: () => void;
}

export function HeaderCell<Item>({ column, sortState, onSort }: HeaderCellProps<Item>): ReactElement {
  const { Icon, ariaSort } = SORT_STATES[sortState];
  const label = (
    <Text as="span" variant="label" className="whitespace-nowrap">
      {column.header}
    </Text>
  );
  return (
    <th scope="col" aria-sort={ariaSort} className={twJoin('h-11', getCellClasses(column))}>
      {column.getSortValue ? (
        <button
          type="button"
          onClick={onSort}
          className="inline-flex h-11 items-center gap-1 hover:underline"
        >
          {label}
          <Icon size={14} className={ariaSort ? 'text-link' : 'text-outline'} />
        </button>
      ) : (
        label
      )}
    </th>
  );
}

export function BodyCell<Item>({ column, item }: { column: TableColumn<Item>; item: Item }): ReactElement {
  return (
    <td className={twJoin('py-2', getCellClasses(column))}>
      {column.renderCell(item) ?? <span className="text-muted">–</span>}
    </td>
  );
}

export function SelectionCell(checkboxProps: ComponentProps<typeof Checkbox>): ReactElement {
  return (
    <td className="w-11 p-0 xl:w-9">
      <label className="relative z-10 -mr-2 flex size-11 cursor-pointer items-center pl-4">
        <Checkbox {...checkboxProps} />
      </label>
    </td>
  );
}
