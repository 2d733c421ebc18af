import type { PagedList } from '@/hooks/usePagedList';
import type { ReactElement } from 'react';
import { Button } from './Button';

interface NextPageButtonProps {
  list: PagedList<unknown>;
  label?: string;
}

export function NextPageButton({ list, label = 'Show more' }: NextPageButtonProps): ReactElement | null {
  if (!list.hasNextPage) return null;
  return (
    <Button
      variant="secondary"
      label={label}
      className="self-center"
      isBusy={list.isFetchingNextPage}
      onClick={() => list.fetchNextPage()}
    />
  );
}
