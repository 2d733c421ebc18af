import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useReminderPermission } from '@/hooks/reminders/useReminderPermission';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export function RemindersOffBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { isDenied, openSettings } = useReminderPermission();
  if (!isDenied) return null;
  return (
    <Banner severity="info" message={t('reminders.off')}>
      {openSettings ? (
        <Button variant="link" label={t('reminders.openSettings')} onPress={() => void openSettings()} />
      ) : (
        <Text variant="detail">{t('reminders.browserSettingsHint')}</Text>
      )}
    </Banner>
  );
}
