import { SignedInRedirect } from '@/components/navigation/SignedInRedirect';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

export default function JoinLinkScreen(): ReactElement {
  const { code } = useLocalSearchParams<{ code: string }>();
  return <SignedInRedirect href={`/accounts/add?code=${encodeURIComponent(code)}`} />;
}
