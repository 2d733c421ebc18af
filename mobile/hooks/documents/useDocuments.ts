import type { QueryState } from '@/hooks/query-state';
import { useListQuery } from '@/hooks/useListQuery';
import { useSessionScope } from '@/lib/session-context';
import type { DocumentView } from '@/sync/outbox/document-view';
import { useStore } from 'zustand';

export function useDocuments(): QueryState<DocumentView[]> {
  const { queries, documentStore, outbox } = useSessionScope();
  const query = useListQuery(queries.documents);
  const { documents } = useStore(documentStore);

  function syncAndRefetch(): Promise<unknown> {
    outbox.requestSync();
    return query.refetch();
  }

  return { ...query, data: documents, refetch: syncAndRefetch };
}
