import { SignedInRedirect } from '@/components/navigation/SignedInRedirect';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

export default function InvitationLinkScreen(): ReactElement {
  const { token = '' } = useLocalSearchParams<{ token?: string }>();
  return <SignedInRedirect href={`/accounts/invitation?token=${encodeURIComponent(token)}`} />;
}
