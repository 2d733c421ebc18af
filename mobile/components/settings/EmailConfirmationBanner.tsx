import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useUser } from '@/hooks/account/useUser';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export function EmailConfirmationBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { email, emailConfirmedAt } = useUser();
  if (emailConfirmedAt) return null;
  return (
    <Banner severity="info" message={t('account.confirmPrompt', { email })}>
      <Button variant="link" label={t('account.confirmEmail')} href="/settings/confirm-email" />
    </Banner>
  );
}
