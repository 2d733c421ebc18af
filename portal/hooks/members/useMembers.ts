import { useAction, type Action } from '@/hooks/useAction';
import { usePagedList, type PagedList } from '@/hooks/usePagedList';
import { saveFile } from '@/lib/save-file';
import { useSessionScope } from '@/lib/session-scope';
import { toIsoDate } from '@berthbook/domain/dates/iso-date';
import type { CrewMember, CrewQuery, SeafarerRecord } from '@berthbook/domain/schemas/crew';
import type { Profile } from '@berthbook/domain/schemas/profile';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

export function useMembers(query: CrewQuery): PagedList<CrewMember> {
  return usePagedList(useSessionScope().queries.listMembers(query), { keepsPreviousItems: true });
}

export function useVesselNames(): PagedList<string> {
  return usePagedList(useSessionScope().queries.vesselNames);
}

export function useExportMembers(): Action<CrewQuery> {
  const { api } = useSessionScope();
  return useAction({
    sendRequest: async (query) =>
      saveFile(await api.exportSeafarers(query), `Members ${toIsoDate(new Date())}.csv`),
  });
}

export function useSeafarerRecord(userId: string): UseQueryResult<SeafarerRecord | null> {
  return useQuery(useSessionScope().queries.getSeafarer(userId));
}

export function useDownloadCv(): Action<Profile> {
  const { api } = useSessionScope();
  return useAction({
    sendRequest: async ({ userId, fullName }) =>
      saveFile(await api.downloadSeafarerCv(userId), `CV - ${fullName}.pdf`),
  });
}

export function useRemoveMember(onRemoved: () => Promise<void>): Action<SeafarerRecord> {
  const { api } = useSessionScope();
  return useAction({
    getConfirmation: ({ profile }) => ({
      title: `Remove ${profile.fullName}?`,
      message:
        'You lose access to their profile, documents and sea service at once, and their open applications end.',
      confirmLabel: 'Remove member',
    }),
    sendRequest: async ({ membershipId }) => {
      await api.decideMembership(membershipId, 'remove');
      // Awaited, so that the refetch after the write does not request the removed record.
      await onRemoved();
    },
    successMessage: 'Member removed',
  });
}
