import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { Membership } from '@berthbook/domain/schemas/membership';
import Building from 'lucide-react-native/icons/building';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MembershipRow } from './MembershipRow';

export function MembershipList({ memberships }: { memberships: Membership[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {memberships.map((membership) => (
        <MembershipRow key={membership.id} membership={membership} />
      ))}
      {memberships.every(({ isDefault }) => isDefault) && (
        <EmptyState icon={Building} title={t('accounts.emptyTitle')} message={t('accounts.emptyMessage')}>
          <Button label={t('accounts.enterCode')} href="/accounts/add" />
        </EmptyState>
      )}
    </>
  );
}
