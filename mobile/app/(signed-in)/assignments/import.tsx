import { ImportFlow } from '@/components/assignments/ImportFlow';
import { Screen } from '@/components/navigation/Screen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export default function ImportScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('spreadsheet.import')} parentHref="/assignments">
      <ImportFlow />
    </Screen>
  );
}
