import type { QueryState } from '@/hooks/query-state';
import type { DocumentView } from '@/sync/outbox/document-view';
import { partitionByArchived } from '@berthbook/domain/rules/document-archive';
import { useMemo } from 'react';
import { useDocuments } from './useDocuments';

/** The documents that are not archived. */
export function useCurrentDocuments(): QueryState<DocumentView[]> {
  const query = useDocuments();
  return {
    ...query,
    data: useMemo(() => query.data && partitionByArchived(query.data).current, [query.data]),
  };
}
