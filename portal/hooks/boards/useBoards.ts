import { usePagedList, type PagedList } from '@/hooks/usePagedList';
import { useSessionScope } from '@/lib/session-scope';
import type {
  CrewMember,
  DueOffQuery,
  ExpiringDocument,
  ExpiringQuery,
} from '@berthbook/domain/schemas/crew';

export function useExpiringDocuments(query: ExpiringQuery): PagedList<ExpiringDocument> {
  return usePagedList(useSessionScope().queries.listExpiringDocuments(query), { keepsPreviousItems: true });
}

export function useDueOffMembers(query: DueOffQuery): PagedList<CrewMember> {
  return usePagedList(useSessionScope().queries.listDueOff(query), { keepsPreviousItems: true });
}
