import { RemindersOffBanner } from '@/components/documents/RemindersOffBanner';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Checkbox } from '@/components/ui/Checkbox';
import { useSetNotifications } from '@/hooks/account/useAccountActions';
import { useUser } from '@/hooks/account/useUser';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export function NotificationsCard(): ReactElement {
  const { t } = useTranslation();
  const { notificationsEnabled } = useUser();
  const { runAction, isRunning, errorMessage } = useSetNotifications();
  return (
    <Card title={t('settings.notifications')} className="gap-1">
      <Checkbox
        label={t('settings.notificationsSwitch')}
        hint={t('settings.notificationsHint')}
        isChecked={notificationsEnabled}
        disabled={isRunning}
        onChange={runAction}
      />
      {errorMessage ? <Banner severity="error" message={errorMessage} /> : null}
      {notificationsEnabled && <RemindersOffBanner />}
    </Card>
  );
}
