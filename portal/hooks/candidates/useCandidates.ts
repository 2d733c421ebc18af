import { usePagedList, type PagedList } from '@/hooks/usePagedList';
import { useSessionScope } from '@/lib/session-scope';
import type { Candidate } from '@berthbook/domain/schemas/crew';

export function useCandidates(jobId: string): PagedList<Candidate> {
  return usePagedList(useSessionScope().queries.listCandidates(jobId));
}
