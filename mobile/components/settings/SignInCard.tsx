import { ActionButton } from '@/components/ui/ActionButton';
import { Card } from '@/components/ui/Card';
import { LinkRow } from '@/components/ui/LinkRow';
import { Text } from '@/components/ui/Text';
import { useUser } from '@/hooks/account/useUser';
import { useSignOut } from '@/hooks/auth/useSignOut';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmailConfirmationBanner } from './EmailConfirmationBanner';

export function SignInCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card title={t('settings.signInSection')}>
      <Text>{useUser().email}</Text>
      <EmailConfirmationBanner />
      <LinkRow label={t('account.changeEmail')} href="/settings/email" />
      <LinkRow label={t('account.changePassword')} href="/settings/password" />
      <ActionButton variant="secondary" icon={LogOut} label={t('auth.signOut')} action={useSignOut()} />
    </Card>
  );
}
