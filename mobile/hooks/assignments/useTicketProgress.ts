import { useCurrentDocuments } from '@/hooks/documents/useCurrentDocuments';
import { useProfile } from '@/hooks/profile/useProfile';
import { useSetting } from '@/hooks/useSetting';
import { useToday } from '@/hooks/useToday';
import { sortNewestFirst } from '@berthbook/domain/rules/service-spans';
import { computeTicketProgress, type TicketProgress } from '@berthbook/domain/rules/ticket-progress';
import type { Assignment } from '@berthbook/domain/schemas/assignment';
import { useMemo } from 'react';

export function useTicketProgress(assignments: Assignment[]): TicketProgress<Assignment>[] {
  const today = useToday();
  const [method] = useSetting('monthMethod');
  const currentDocuments = useCurrentDocuments().data;
  const profileRank = useProfile().data?.rank;
  return useMemo(() => {
    const rank = profileRank ?? sortNewestFirst(assignments)[0]?.rank ?? '';
    return computeTicketProgress(
      { rank, currentDocuments: currentDocuments ?? [], assignments },
      method,
      today,
    );
  }, [profileRank, currentDocuments, assignments, method, today]);
}
