import { useSession } from '@/hooks/auth/useSession';
import { useAction, type Action } from '@/hooks/useAction';
import { usePagedList, type PagedList } from '@/hooks/usePagedList';
import { useSessionScope } from '@/lib/session-scope';
import type { StaffMember, StaffRole } from '@berthbook/domain/schemas/company';

const SELF_DEMOTION_DIALOG = {
  title: 'Give up your admin role?',
  message: 'You can no longer manage staff, and only another admin can give the role back.',
  confirmLabel: 'Become a recruiter',
};

export function useStaff(): PagedList<StaffMember> {
  return usePagedList(useSessionScope().queries.staff);
}

export function useUpdateStaffRole({ id, fullName }: StaffMember): Action<StaffRole> {
  const { api } = useSessionScope();
  const { user } = useSession();
  return useAction({
    getConfirmation: (role) => {
      if (role !== 'admin') return id === user.id ? SELF_DEMOTION_DIALOG : null;
      return {
        title: `Make ${fullName} an admin?`,
        message: 'An admin can invite and remove staff, including you.',
        confirmLabel: 'Make admin',
        isDestructive: false,
      };
    },
    sendRequest: (role) => api.updateStaffRole(id, role),
    successMessage: 'Role changed',
  });
}

export function useRemoveStaff({ id, fullName }: StaffMember): Action {
  const { api, endSession } = useSessionScope();
  const { user, account } = useSession();
  const isSelf = id === user.id;
  return useAction({
    getConfirmation: () => ({
      title: isSelf ? `Leave ${account.name}?` : `Remove ${fullName}?`,
      message: 'Access to the portal ends at once. Coming back takes a new invitation.',
      confirmLabel: isSelf ? 'Leave' : 'Remove',
    }),
    sendRequest: async () => {
      await api.removeStaff(id);
      if (isSelf) endSession('signedOut');
    },
    successMessage: `${fullName} removed`,
  });
}
