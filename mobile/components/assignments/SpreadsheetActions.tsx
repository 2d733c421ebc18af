import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useShareDownload } from '@/hooks/useShareDownload';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

export function SpreadsheetActions(): ReactElement {
  const { t } = useTranslation();
  const { runAction, isRunning, errorMessage } = useShareDownload('Sea service.csv', (api) =>
    api.exportAssignments(),
  );
  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="secondary"
          className="grow"
          icon={FileSpreadsheet}
          label={t('spreadsheet.import')}
          href="/assignments/import"
        />
        <Button
          variant="secondary"
          className="grow"
          icon={Share}
          label={t('spreadsheet.export')}
          isBusy={isRunning}
          onPress={() => runAction()}
        />
      </View>
      {errorMessage ? <Banner severity="error" message={errorMessage} /> : null}
    </>
  );
}
