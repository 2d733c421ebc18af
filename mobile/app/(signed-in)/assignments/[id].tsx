import { AssignmentForm } from '@/components/assignments/AssignmentForm';
import { RecordGate } from '@/components/navigation/RecordGate';
import { Screen } from '@/components/navigation/Screen';
import { useAssignments } from '@/hooks/assignments/useAssignments';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export default function EditAssignmentScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('assignments.editTitle')} parentHref="/assignments">
      <RecordGate query={useAssignments()}>
        {(assignment) => <AssignmentForm assignment={assignment} />}
      </RecordGate>
    </Screen>
  );
}
