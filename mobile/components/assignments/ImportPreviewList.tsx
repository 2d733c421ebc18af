import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { RecordList } from '@/components/ui/RecordList';
import { Text } from '@/components/ui/Text';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import type { AssignmentFields } from '@berthbook/domain/schemas/assignment';
import type { ImportPreview, ImportProblem } from '@berthbook/domain/schemas/assignment-import';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

type PreviewItem = { id: string } & ({ problem: ImportProblem } | { row: AssignmentFields });

function ProblemBanner({ problem }: { problem: ImportProblem }): ReactElement {
  const { t } = useTranslation();
  const { translateMessage } = useErrorMessage();
  const { rowNumber, column, value, message } = problem;
  const location = [t('spreadsheet.row', { rowNumber }), column, value && `“${value}”`]
    .filter(Boolean)
    .join(' · ');
  return <Banner severity="error" message={`${location}\n${translateMessage(message)}`} />;
}

function PreviewRow({ row }: { row: AssignmentFields }): ReactElement {
  const { formatPeriod } = useDateFormat();
  return (
    <Card className="gap-0.5 p-3">
      <Text variant="strong">{row.vesselName}</Text>
      <Text variant="detail">{[row.rank, row.vesselType, row.company].join(' · ')}</Text>
      <Text variant="detail" className="text-foreground">
        {formatPeriod(row.signOn, row.signOff)}
      </Text>
    </Card>
  );
}

export function ImportPreviewList({
  preview,
  header,
}: {
  preview: ImportPreview;
  header: ReactNode;
}): ReactElement {
  const items: PreviewItem[] = [
    ...preview.problems.map((problem, index) => ({ id: `problem-${index}`, problem })),
    ...preview.rows.map((row, index) => ({ id: `row-${index}`, row })),
  ];
  return (
    <RecordList
      items={items}
      header={header}
      emptyState={null}
      renderItem={(item) =>
        'row' in item ? <PreviewRow row={item.row} /> : <ProblemBanner problem={item.problem} />
      }
    />
  );
}
