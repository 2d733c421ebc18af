import { Screen } from '@/components/navigation/Screen';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { LIMITS } from '@berthbook/domain/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Article } from './Article';

export function LegalPage({ name }: { name: 'terms' | 'privacy' }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t(`legal.${name}.title`)}>
      <ScrollPage>
        <Article
          sections={t(`legal.${name}.sections`, { returnObjects: true, days: LIMITS.deletionGraceDays })}
        />
      </ScrollPage>
    </Screen>
  );
}
