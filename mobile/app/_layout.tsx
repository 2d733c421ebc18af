import { AppShell } from '@/components/navigation/AppShell';
import { ScreenFailure } from '@/components/navigation/ScreenFailure';
import { useSessionState } from '@/hooks/auth/useSessionState';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

export { ScreenFailure as ErrorBoundary };

export default function RootLayout(): ReactElement {
  const { session } = useSessionState();
  return (
    <AppShell>
      <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
        <Stack.Protected guard={session !== null} redirectTo="(auth)/login">
          <Stack.Screen name="(signed-in)" />
        </Stack.Protected>
        <Stack.Protected guard={session === null} redirectTo="(signed-in)">
          <Stack.Screen name="(auth)/login" />
          <Stack.Screen name="(auth)/register" />
          <Stack.Screen name="(auth)/forgot-password" />
        </Stack.Protected>
      </Stack>
    </AppShell>
  );
}
