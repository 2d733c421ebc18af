import { AssignmentForm } from '@/components/assignments/AssignmentForm';
import { Screen } from '@/components/navigation/Screen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export default function NewAssignmentScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('assignments.newTitle')} parentHref="/assignments">
      <AssignmentForm />
    </Screen>
  );
}
