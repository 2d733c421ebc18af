import { useMemberships } from '@/hooks/accounts/useMemberships';
import { useAssignments } from '@/hooks/assignments/useAssignments';
import { useDocuments } from '@/hooks/documents/useDocuments';

/** The figure on each of Home's tiles, by area name; undefined while it is unknown. */
export function useAreaCounts(): Record<string, number | undefined> {
  return {
    accounts: useMemberships().data?.filter(({ status }) => status !== 'left').length,
    documents: useDocuments().data?.length,
    assignments: useAssignments().data?.length,
  };
}
