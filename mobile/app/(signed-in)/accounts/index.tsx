import { MembershipList } from '@/components/accounts/MembershipList';
import { AreaScreen } from '@/components/navigation/AreaScreen';
import { IconButton } from '@/components/ui/IconButton';
import { QueryGate } from '@/components/ui/QueryGate';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { useMemberships } from '@/hooks/accounts/useMemberships';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export default function AccountsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useMemberships();
  return (
    <AreaScreen
      title={t('areas.accounts')}
      action={<IconButton isPrimary icon={Plus} label={t('accounts.add')} href="/accounts/add" />}
    >
      <QueryGate query={query}>
        {(memberships) => (
          <ScrollPage onRefresh={query.refetch}>
            <MembershipList memberships={memberships} />
          </ScrollPage>
        )}
      </QueryGate>
    </AreaScreen>
  );
}
