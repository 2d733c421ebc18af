import { ActionButton } from '@/components/ui/ActionButton';
import { Banner } from '@/components/ui/Banner';
import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconLine } from '@/components/ui/IconLine';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { useAssignmentImport } from '@/hooks/assignments/useAssignmentImport';
import type { Action } from '@/hooks/useAction';
import { useDateFormat } from '@/hooks/useDateFormat';
import { parseDateReadings } from '@berthbook/domain/dates/date-text';
import { DATE_ORDERS, type DateOrder } from '@berthbook/domain/schemas/assignment-import';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Copy from 'lucide-react-native/icons/copy';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ImportPreviewList } from './ImportPreviewList';

function DateOrderQuestion({
  dateText,
  action,
}: {
  dateText: string;
  action: Action<DateOrder>;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const readings = parseDateReadings(dateText);
  return (
    <Card hasGoldEdge title={t('spreadsheet.dateQuestion', { date: dateText })}>
      {action.errorMessage ? <Banner severity="error" message={action.errorMessage} /> : null}
      {DATE_ORDERS.map((order) => (
        <Button
          key={order}
          variant="secondary"
          disabled={action.isRunning}
          label={[t(`spreadsheet.${order}`), readings[order] && formatDate(readings[order])]
            .filter(Boolean)
            .join(': ')}
          onPress={() => action.runAction(order)}
        />
      ))}
    </Card>
  );
}

export function ImportFlow(): ReactElement {
  const { t } = useTranslation();
  const { preview, pickAction, dateOrderAction, saveAction } = useAssignmentImport();
  const pickButton = (
    <ActionButton
      variant={preview ? 'secondary' : 'primary'}
      icon={Paperclip}
      label={t('spreadsheet.chooseFile')}
      action={pickAction}
    />
  );

  if (!preview) {
    return (
      <ScrollPage>
        <EmptyState
          icon={FileSpreadsheet}
          title={t('spreadsheet.introductionTitle')}
          message={t('spreadsheet.introduction')}
        >
          {pickButton}
        </EmptyState>
      </ScrollPage>
    );
  }
  if (preview.ambiguousDate) {
    return (
      <ScrollPage>
        <DateOrderQuestion dateText={preview.ambiguousDate} action={dateOrderAction} />
        {pickButton}
      </ScrollPage>
    );
  }

  const newCount = preview.rows.length - preview.duplicateCount;
  const badRowCount = new Set(preview.problems.map(({ rowNumber }) => rowNumber)).size;
  const summary = (
    <Card hasGoldEdge title={t('spreadsheet.previewTitle')}>
      <IconLine icon={CircleCheck} color="success" text={t('spreadsheet.newRows', { total: newCount })} />
      {preview.duplicateCount > 0 && (
        <IconLine
          icon={Copy}
          color="muted"
          text={t('spreadsheet.duplicateRows', { total: preview.duplicateCount })}
        />
      )}
      {badRowCount > 0 && (
        <IconLine icon={CircleAlert} color="danger" text={t('spreadsheet.badRows', { total: badRowCount })} />
      )}
      {pickButton}
    </Card>
  );
  return (
    <>
      <ImportPreviewList preview={preview} header={summary} />
      <BottomBar>
        <ActionButton
          className="min-h-14"
          label={t('common.save')}
          disabled={newCount === 0}
          action={saveAction}
        />
      </BottomBar>
    </>
  );
}
