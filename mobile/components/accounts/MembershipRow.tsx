import { ActionButton } from '@/components/ui/ActionButton';
import { Badge, type BadgeStyle } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useLeaveAccount } from '@/hooks/accounts/useLeaveAccount';
import type { MembershipStatus } from '@berthbook/domain/rules/membership-steps';
import type { Membership } from '@berthbook/domain/schemas/membership';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

const STATUS_STYLES: Record<MembershipStatus, BadgeStyle> = {
  active: { icon: Check, tone: 'success' },
  pending: { icon: Clock, tone: 'warning' },
  left: { icon: LogOut, tone: 'muted' },
};

export function MembershipRow({ membership }: { membership: Membership }): ReactElement {
  const { t } = useTranslation();
  const leaveAction = useLeaveAccount(membership);
  const { accountName, status, endedBy, isDefault } = membership;
  return (
    <Card title={accountName}>
      <Badge {...STATUS_STYLES[status]} label={t(`accounts.status.${status}`, status)} />
      <Text variant="detail">
        {isDefault ? t('accounts.defaultHint') : t(`accounts.explanations.${endedBy ?? status}`, '')}
      </Text>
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
