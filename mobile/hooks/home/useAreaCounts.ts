import { useAssignments } from '@/hooks/assignments/useAssignments';
import { useCurrentDocuments } from '@/hooks/documents/useCurrentDocuments';
import { useUnreadCount } from '@/hooks/messages/useThreads';
import { useListQuery } from '@/hooks/useListQuery';
import { useSessionScope } from '@/lib/session-context';
import { useQuery } from '@tanstack/react-query';

/** The figure on each of Home's tiles, by area name; undefined while it is unknown. */
export function useAreaCounts(): Record<string, number | string | undefined> {
  const { queries } = useSessionScope();
  const jobList = useQuery(queries.jobs).data;
  return {
    accounts: useListQuery(queries.memberships).data?.filter(({ status }) => status !== 'left').length,
    documents: useCurrentDocuments().data?.length,
    assignments: useAssignments().data?.length,
    jobs: jobList?.nextCursor ? `${jobList.items.length}+` : jobList?.items.length,
    messages: useUnreadCount(),
  };
}
