import { MembershipRow } from '@/components/accounts/MembershipRow';
import { AreaScreen } from '@/components/navigation/AreaScreen';
import { QueryGate } from '@/components/ui/QueryGate';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { useMemberships } from '@/hooks/accounts/useMemberships';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export default function AccountsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useMemberships();
  return (
    <AreaScreen title={t('areas.accounts')}>
      <QueryGate query={query}>
        {(memberships) => (
          <ScrollPage onRefresh={query.refetch}>
            {memberships.map((membership) => (
              <MembershipRow key={membership.id} membership={membership} />
            ))}
          </ScrollPage>
        )}
      </QueryGate>
    </AreaScreen>
  );
}
