import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export function UnreadMessagesCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card title={t('home.unreadTitle')}>
      <Text variant="detail">{t('home.noUnread')}</Text>
    </Card>
  );
}
