import { useSchemaForm, type SchemaForm } from '@/hooks/form/useSchemaForm';
import { useAppRuntime } from '@/lib/app-runtime';
import { loginSchema, registrationSchema } from '@berthbook/domain/schemas/auth';
import { z } from 'zod';

const loginFormSchema = loginSchema.extend({ isPersistent: z.boolean() });
const registrationFormSchema = registrationSchema.extend({ isPersistent: z.boolean() });

type LoginValues = z.output<typeof loginFormSchema>;
type RegistrationValues = z.output<typeof registrationFormSchema>;

export function useIsSharedDevicePossible(): boolean {
  return useAppRuntime().services.sessionStorage.supportsTabSessions;
}

export function useLoginForm(): SchemaForm<LoginValues, LoginValues> {
  const { services, sessionManager } = useAppRuntime();
  return useSchemaForm({
    schema: loginFormSchema,
    initialValues: { email: '', password: '', isPersistent: !useIsSharedDevicePossible() },
    onSubmit: async ({ isPersistent, ...request }) => {
      const session = await services.backend.createApi({}).logIn(request);
      await sessionManager.startSession({ ...session, isPersistent });
    },
  });
}

export function useRegistrationForm(): SchemaForm<RegistrationValues, RegistrationValues> {
  const { services, sessionManager, sessionStore } = useAppRuntime();
  return useSchemaForm({
    schema: registrationFormSchema,
    initialValues: {
      fullName: '',
      email: '',
      password: '',
      termsAccepted: false,
      isPersistent: !useIsSharedDevicePossible(),
    },
    onSubmit: async ({ isPersistent, ...request }) => {
      const session = await services.backend.createApi({}).registerUser(request);
      sessionStore.setState(({ pendingHrefs }) => ({ pendingHrefs: ['/profile/setup', ...pendingHrefs] }));
      await sessionManager.startSession({ ...session, isPersistent });
    },
  });
}
