import { Badge, type BadgeStyle } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { Membership } from '@berthbook/domain/schemas/membership';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

const STATUS_STYLES: Record<Membership['status'], BadgeStyle> = {
  active: { icon: Check, tone: 'success' },
  pending: { icon: Clock, tone: 'warning' },
  left: { icon: LogOut, tone: 'muted' },
};

export function MembershipRow({ membership }: { membership: Membership }): ReactElement {
  const { t } = useTranslation();
  const { accountName, status, isDefault } = membership;
  return (
    <Card title={accountName}>
      <Badge {...STATUS_STYLES[status]} label={t(`accounts.status.${status}`)} />
      {isDefault && <Text variant="detail">{t('accounts.defaultHint')}</Text>}
    </Card>
  );
}
