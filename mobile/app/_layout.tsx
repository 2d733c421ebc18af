import { AppShell } from '@/components/navigation/AppShell';
import { useSessionState } from '@/hooks/auth/useSessionState';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

export default function RootLayout(): ReactElement {
  const { session, isNewUser } = useSessionState();
  return (
    <AppShell>
      <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
        <Stack.Protected guard={session !== null} redirectTo="/login">
          <Stack.Screen name="(signed-in)" />
        </Stack.Protected>
        <Stack.Protected guard={session === null} redirectTo={isNewUser ? '/profile/setup' : '/'}>
          <Stack.Screen name="(auth)" />
        </Stack.Protected>
      </Stack>
    </AppShell>
  );
}
