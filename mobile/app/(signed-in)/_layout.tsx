import { SessionProvider } from '@/components/navigation/SessionProvider';
import { useRequestedNavigation } from '@/hooks/useRequestedNavigation';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

export default function SignedInLayout(): ReactElement {
  useRequestedNavigation();
  return (
    <SessionProvider>
      <Stack screenOptions={{ headerShown: false }} />
    </SessionProvider>
  );
}
