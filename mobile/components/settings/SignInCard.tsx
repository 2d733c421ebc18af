import { ActionButton } from '@/components/ui/ActionButton';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useSignOut } from '@/hooks/auth/useSignOut';
import { useSessionScope } from '@/lib/session-context';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export function SignInCard(): ReactElement {
  const { t } = useTranslation();
  const { session } = useSessionScope();
  return (
    <Card title={t('settings.signInSection')}>
      <Text>{session.user.email}</Text>
      <ActionButton variant="secondary" icon={LogOut} label={t('auth.signOut')} action={useSignOut()} />
    </Card>
  );
}
