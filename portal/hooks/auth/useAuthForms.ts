import { useSchemaForm, type SchemaForm } from '@/hooks/form/useSchemaForm';
import { useSessionScope } from '@/lib/session-scope';
import { hasErrorCode } from '@berthbook/client/api-error';
import { loginSchema, type LoginRequest } from '@berthbook/domain/schemas/auth';
import {
  companyRegistrationSchema,
  staffRegistrationSchema,
  type CompanyRegistration,
  type InvitationPreview,
  type StaffRegistration,
  type StaffSession,
} from '@berthbook/domain/schemas/company';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useNavigate, useSearch } from '@tanstack/react-router';

const EMPTY_REGISTRATION = { fullName: '', email: '', password: '', termsAccepted: false };

function useStartSession(): (session: StaffSession, href?: string) => Promise<void> {
  const { queries, queryClient } = useSessionScope();
  const navigate = useNavigate();
  return (session, href = '/') => {
    queryClient.removeQueries({ type: 'inactive' });
    queryClient.setQueryData(queries.session.queryKey, session);
    return navigate({ href, replace: true });
  };
}

export function useLoginForm(): SchemaForm<LoginRequest> {
  const { api } = useSessionScope();
  const { redirect } = useSearch({ from: '/login' });
  const startSession = useStartSession();
  return useSchemaForm(loginSchema, { email: '', password: '' }, async (request) =>
    startSession(await api.logIn(request), redirect),
  );
}

export function useRegistrationForm(): SchemaForm<CompanyRegistration> {
  const { api } = useSessionScope();
  const startSession = useStartSession();
  return useSchemaForm(
    companyRegistrationSchema,
    { companyName: '', ...EMPTY_REGISTRATION },
    async (request) => startSession(await api.registerCompany(request)),
  );
}

/** The data is null when `token` is unknown, expired or used. */
export function useInvitationPreview(token: string): UseQueryResult<InvitationPreview | null> {
  const { api } = useSessionScope();
  return useQuery({
    queryKey: ['invitationPreview', token],
    queryFn: () =>
      api.previewStaffInvitation(token).catch((error: unknown) => {
        if (hasErrorCode(error, 'invitation_invalid', 'validation_failed')) return null;
        throw error;
      }),
    staleTime: Infinity,
    refetchInterval: false,
  });
}

export function useAcceptInvitationForm(token: string, email: string): SchemaForm<StaffRegistration> {
  const { api } = useSessionScope();
  const startSession = useStartSession();
  return useSchemaForm(staffRegistrationSchema, { ...EMPTY_REGISTRATION, token, email }, async (request) =>
    startSession(await api.acceptStaffInvitation(request)),
  );
}
