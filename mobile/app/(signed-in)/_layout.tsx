import { SessionProvider } from '@/components/navigation/SessionProvider';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

export default function SignedInLayout(): ReactElement {
  return (
    <SessionProvider>
      <Stack screenOptions={{ headerShown: false }} />
    </SessionProvider>
  );
}
