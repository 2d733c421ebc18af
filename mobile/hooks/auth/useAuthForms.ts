import { useSchemaForm, type SchemaForm } from '@/hooks/form/useSchemaForm';
import { useAppRuntime } from '@/lib/app-runtime';
import { createOfflineError } from '@berthbook/client/api-error';
import { useEffect } from 'react';
import type * as AuthFormSchemas from './auth-form-schemas';

/** Zod is a sixth of the login screen's bytes, so it downloads while the user types. */
function useSchemaLoader(): () => Promise<typeof AuthFormSchemas> {
  useEffect(() => void import('./auth-form-schemas').catch(() => undefined), []);
  return () => import('./auth-form-schemas').catch(() => Promise.reject(createOfflineError()));
}

export function useIsSharedDevicePossible(): boolean {
  return useAppRuntime().services.sessionStorage.supportsTabSessions;
}

export function useLoginForm(): SchemaForm<AuthFormSchemas.LoginValues, AuthFormSchemas.LoginValues> {
  const { services, sessionManager } = useAppRuntime();
  const loadSchemas = useSchemaLoader();
  return useSchemaForm({
    schema: async () => (await loadSchemas()).loginFormSchema,
    initialValues: { email: '', password: '', isPersistent: !useIsSharedDevicePossible() },
    onSubmit: async ({ isPersistent, ...request }) => {
      const session = await services.backend.createApi({}).logIn(request);
      await sessionManager.startSession({ ...session, isPersistent });
    },
  });
}

export function useRegistrationForm(): SchemaForm<
  AuthFormSchemas.RegistrationValues,
  AuthFormSchemas.RegistrationValues
> {
  const { services, sessionManager, sessionStore } = useAppRuntime();
  const loadSchemas = useSchemaLoader();
  return useSchemaForm({
    schema: async () => (await loadSchemas()).registrationFormSchema,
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
