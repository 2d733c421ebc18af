import type { Language } from '@berthbook/domain/languages';
import { QueryObserver } from '@tanstack/react-query';
import { getCachedItems } from './queries';
import type { SessionCore } from './session-core';

const REGISTRATION_KEY = ['push-registration'];

export interface PushRegistration {
  /** Prompts only a user who has never answered. Never throws. */
  requestPushPermission: () => void;
}

/** Keeps this device's push token registered with the server until the session ends. */
export function startPushRegistration(core: SessionCore): PushRegistration {
  const { api, queries, queryClient, openScreen, signal } = core;
  const { push } = core.device;
  let hasRequestedPermission = false;

  function registerChannel(): Promise<void> {
    return push.registerChannel(core.i18n.t('messages.pushChannel'));
  }

  /** Returns the registration that the server has. */
  async function registerToken(): Promise<string | null> {
    await registerChannel();
    const device = await push.register();
    if (!device) return null;
    const registration = { ...device, language: core.i18n.language as Language };
    const registrationJson = JSON.stringify(registration);
    if (registrationJson !== queryClient.getQueryData(REGISTRATION_KEY))
      await api.registerDevice(registration);
    return registrationJson;
  }

  // As a query, the registration runs again on foreground, on reconnect and after a transient failure.
  const registration = new QueryObserver(queryClient, {
    queryKey: REGISTRATION_KEY,
    queryFn: registerToken,
    staleTime: 0,
    // Without data, `refetch` would join a running fetch, which may have read the previous permission.
    initialData: null,
  });

  async function promptAndRegister(): Promise<void> {
    await registerChannel();
    await push.requestPermission();
    if (!signal.aborted) await registration.refetch();
  }

  function requestPushPermission(): void {
    if (hasRequestedPermission) return;
    hasRequestedPermission = true;
    promptAndRegister().catch(console.warn);
  }

  /** Covers a user who joined a company on another device. */
  function requestPermissionIfMember(): void {
    const memberships = getCachedItems(queryClient, queries.memberships) ?? [];
    if (memberships.some(({ isDefault, status }) => !isDefault && status !== 'left')) requestPushPermission();
  }

  const unsubscribeRegistration = registration.subscribe(() => undefined);
  const unsubscribeMemberships = new QueryObserver(queryClient, queries.memberships).subscribe(
    requestPermissionIfMember,
  );
  push.onTokenChange(() => void registration.refetch(), signal);
  push.onReceive(() => void queryClient.invalidateQueries({ queryKey: queries.threads.queryKey }), signal);
  push.onOpen((threadId) => openScreen(`/messages/${encodeURIComponent(threadId)}`), signal);
  signal.addEventListener('abort', () => {
    unsubscribeRegistration();
    unsubscribeMemberships();
    // A sign-out that does not reach the server leaves the token registered there.
    push.unregister().catch(console.warn);
  });

  return { requestPushPermission };
}
