import { useNavigate, useSearch } from '@tanstack/react-router';
import { functionalUpdate, type SortingState, type Updater } from '@tanstack/react-table';
import { useMemo } from 'react';

/** A table's sorting state, stored in the `sort` and `order` search parameters. */
export function useUrlSorting(): [SortingState, (updater: Updater<SortingState>) => void] {
  const { sort, order } = useSearch({ strict: false });
  const navigate = useNavigate();
  const sorting = useMemo(() => (sort ? [{ id: sort, desc: order === 'desc' }] : []), [sort, order]);

  function setSorting(updater: Updater<SortingState>): void {
    const [column] = functionalUpdate(updater, sorting);
    void navigate({
      to: '.',
      search: (search) => ({ ...search, sort: column?.id, order: column && (column.desc ? 'desc' : 'asc') }),
      replace: true,
    });
  }

  return [sorting, setSorting];
}
