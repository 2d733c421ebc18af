import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { navigateToArea } from '@/lib/navigation';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export function NotFound(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollPage>
      <EmptyState icon={Compass} title={t('notFound.title')} message={t('notFound.message')}>
        <Button label={t('notFound.action')} onPress={() => navigateToArea('/')} />
      </EmptyState>
    </ScrollPage>
  );
}
