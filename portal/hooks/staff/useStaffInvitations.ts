import { useSchemaForm, type SchemaForm } from '@/hooks/form/useSchemaForm';
import { useAction, type Action } from '@/hooks/useAction';
import { useFeedback } from '@/hooks/useFeedback';
import { usePagedList, type PagedList } from '@/hooks/usePagedList';
import { useSessionScope } from '@/lib/session-scope';
import {
  staffInvitationCreateSchema,
  type StaffInvitation,
  type StaffInvitationCreate,
} from '@berthbook/domain/schemas/company';

export function useStaffInvitations(): PagedList<StaffInvitation> {
  return usePagedList(useSessionScope().queries.staffInvitations);
}

export function useInviteStaffForm(onSent: () => void): SchemaForm<StaffInvitationCreate> {
  const { api, queries, queryClient } = useSessionScope();
  const { showToast } = useFeedback();
  return useSchemaForm(staffInvitationCreateSchema, { email: '', role: 'recruiter' }, async (request) => {
    await api.inviteStaff(request);
    await queryClient.invalidateQueries({ queryKey: queries.staffInvitations.queryKey });
    showToast(`Invitation sent to ${request.email}`);
    onSent();
  });
}

export function useRevokeInvitation(): Action<StaffInvitation> {
  const { api } = useSessionScope();
  return useAction({
    getConfirmation: ({ email }) => ({
      title: 'Revoke this invitation?',
      message: `The link sent to ${email} stops working.`,
      confirmLabel: 'Revoke',
    }),
    sendRequest: ({ id }) => api.revokeStaffInvitation(id),
    successMessage: 'Invitation revoked',
  });
}
