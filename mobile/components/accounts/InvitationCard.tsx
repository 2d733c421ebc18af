import { ActionButton } from '@/components/ui/ActionButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryGate } from '@/components/ui/QueryGate';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { useInvitation } from '@/hooks/accounts/useInvitation';
import Building from 'lucide-react-native/icons/building';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export function InvitationCard({ token }: { token: string }): ReactElement {
  const { t } = useTranslation();
  const { query, acceptAction } = useInvitation(token);
  return (
    <QueryGate query={query}>
      {({ accountName, email }) => (
        <ScrollPage>
          <EmptyState icon={Building} title={accountName} message={t('invitation.explanation', { email })}>
            <ActionButton label={t('invitation.accept')} action={acceptAction} />
          </EmptyState>
        </ScrollPage>
      )}
    </QueryGate>
  );
}
