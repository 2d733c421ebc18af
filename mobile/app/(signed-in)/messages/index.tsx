import { AreaScreen } from '@/components/navigation/AreaScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollPage } from '@/components/ui/ScrollPage';
import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export default function MessagesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <AreaScreen title={t('areas.messages')}>
      <ScrollPage>
        <EmptyState
          icon={MessageSquare}
          title={t('messages.emptyTitle')}
          message={t('messages.emptyMessage')}
        />
      </ScrollPage>
    </AreaScreen>
  );
}
