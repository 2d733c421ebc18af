import type { QueryState } from '@/hooks/query-state';
import { useSessionScope } from '@/lib/session-context';
import type { DocumentRecord } from '@berthbook/domain/schemas/document';
import { useQuery } from '@tanstack/react-query';

export function useDocuments(): QueryState<DocumentRecord[]> {
  return useQuery(useSessionScope().queries.documents);
}
