import { useAssignments } from '@/hooks/assignments/useAssignments';
import { useCurrentDocuments } from '@/hooks/documents/useCurrentDocuments';
import { useProfile } from '@/hooks/profile/useProfile';
import { combineQueryStates, type QueryState } from '@/hooks/query-state';
import type { DocumentView } from '@/sync/outbox/document-view';
import type { Assignment } from '@berthbook/domain/schemas/assignment';
import type { Profile } from '@berthbook/domain/schemas/profile';
import { useQueryClient } from '@tanstack/react-query';

export interface HomeOverview {
  profile: Profile;
  documents: DocumentView[];
  assignments: Assignment[];
}

export function useHomeOverview(): QueryState<HomeOverview> {
  const queryClient = useQueryClient();
  const queries = [useProfile(), useCurrentDocuments(), useAssignments()] as const;
  const [{ data: profile }, { data: documents }, { data: assignments }] = queries;
  const overview = profile && documents && assignments && { profile, documents, assignments };
  return {
    ...combineQueryStates([...queries], overview),
    refetch: () => queryClient.refetchQueries({ type: 'active' }),
  };
}
