import { useAction, type Action } from '@/hooks/useAction';
import { useFeedback } from '@/hooks/useFeedback';
import { usePagedList, type PagedList } from '@/hooks/usePagedList';
import { useSessionScope } from '@/lib/session-scope';
import { formatCount } from '@berthbook/domain/english-format';
import type { CrewInvitation, CrewInvitationPreview } from '@berthbook/domain/schemas/crew-invitation';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';

const PREVIEW_DEBOUNCE_MS = 400;

interface InvitationPreviewState {
  query: UseQueryResult<CrewInvitationPreview>;
  /** True while `query` holds the preview of an earlier text. */
  isOutdated: boolean;
}

export function useCrewInvitations(): PagedList<CrewInvitation> {
  const { api } = useSessionScope();
  return usePagedList({ queryKey: ['crewInvitations'], fetchPage: api.listCrewInvitations });
}

export function useInvitationPreview(text: string): InvitationPreviewState {
  const { api } = useSessionScope();
  const [debouncedText] = useDebounce(text, PREVIEW_DEBOUNCE_MS);
  const query = useQuery({
    queryKey: ['crewInvitationPreview', debouncedText],
    queryFn: () => api.previewCrewInvitations(debouncedText),
    placeholderData: keepPreviousData,
    refetchInterval: false,
    gcTime: 0,
  });
  return { query, isOutdated: text !== debouncedText || query.isPlaceholderData };
}

export function useInviteCrew(onSent: () => void): Action<string[]> {
  const { api } = useSessionScope();
  const { showToast } = useFeedback();
  return useAction({
    sendRequest: async (emails) => {
      const { items } = await api.inviteCrew(emails);
      showToast(`${formatCount(items.length, 'invitation')} sent`);
      onSent();
    },
  });
}

export function useRevokeCrewInvitation(): Action<CrewInvitation> {
  const { api } = useSessionScope();
  return useAction({
    getConfirmation: ({ email }) => ({
      title: 'Revoke this invitation?',
      message: `${email} can no longer join with the link that was sent. You can invite them again.`,
      confirmLabel: 'Revoke',
    }),
    sendRequest: ({ id }) => api.revokeCrewInvitation(id),
    successMessage: 'Invitation revoked',
  });
}
