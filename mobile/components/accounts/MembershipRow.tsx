import { ActionButton } from '@/components/ui/ActionButton';
import { Badge, type BadgeStyle } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Fact } from '@/components/ui/Fact';
import { Text } from '@/components/ui/Text';
import { useLeaveAccount } from '@/hooks/accounts/useLeaveAccount';
import { useDateFormat } from '@/hooks/useDateFormat';
import type { MembershipStatus } from '@berthbook/domain/rules/membership-steps';
import type { Membership } from '@berthbook/domain/schemas/membership';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

const STATUS_STYLES: Record<MembershipStatus, BadgeStyle> = {
  active: { icon: Check, tone: 'success' },
  pending: { icon: Clock, tone: 'warning' },
  left: { icon: LogOut, tone: 'muted' },
};

export function MembershipRow({ membership }: { membership: Membership }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormat();
  const formatOpening = (instant: string | null): string =>
    instant ? formatDateTime(instant) : t('openings.never');
  const leaveAction = useLeaveAccount(membership);
  const { accountName, status, endedBy, isDefault } = membership;
  return (
    <Card title={accountName}>
      <Badge {...STATUS_STYLES[status]} label={t(`accounts.status.${status}`, status)} />
      <Text variant="detail">
        {isDefault ? t('accounts.defaultHint') : t(`accounts.explanations.${endedBy ?? status}`, '')}
      </Text>
      {!isDefault && (status === 'active' || membership.recordOpenedAt !== null) && (
        <View className="flex-row flex-wrap gap-4 bg-inset p-3">
          <Fact label={t('openings.record')} value={formatOpening(membership.recordOpenedAt)} />
          <Fact label={t('openings.scans')} value={formatOpening(membership.scansOpenedAt)} />
        </View>
      )}
      {!isDefault && status !== 'left' && (
        <ActionButton
          variant="secondary"
          label={t(status === 'pending' ? 'accounts.withdraw.action' : 'accounts.leave.action')}
          action={leaveAction}
        />
      )}
    </Card>
  );
}
