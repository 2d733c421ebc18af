import { useAppRuntime } from '@/lib/app-runtime';
import { useRouter, type Href } from 'expo-router';
import { useEffect } from 'react';

/** Opens `href` at once for a signed-in user, and otherwise after they sign in or register. */
export function SignedInRedirect({ href }: { href: Href }): null {
  const router = useRouter();
  const { sessionStore } = useAppRuntime();
  useEffect(() => {
    sessionStore.setState({ pendingHrefs: [href] });
    router.dismissTo(sessionStore.getState().session ? '/' : '/login');
  }, [href, router, sessionStore]);
  return null;
}
