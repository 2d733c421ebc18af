import { Badge } from '@/components/ui/Badge';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export function UnreadCount({ count }: { count: number | undefined }): ReactElement | null {
  const { t } = useTranslation();
  return count ? <Badge icon={Mail} tone="on-gold" label={t('messages.unread', { count })} /> : null;
}
