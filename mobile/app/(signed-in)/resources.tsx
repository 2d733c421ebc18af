import { AreaScreen } from '@/components/navigation/AreaScreen';
import { Article } from '@/components/reference/Article';
import { HelpLinksCard } from '@/components/reference/HelpLinksCard';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { Text } from '@/components/ui/Text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export default function ResourcesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <AreaScreen title={t('areas.resources')}>
      <ScrollPage>
        <HelpLinksCard />
        <Text variant="detail">{t('resources.introduction')}</Text>
        <Article sections={t('resources.rights', { returnObjects: true })} />
      </ScrollPage>
    </AreaScreen>
  );
}
