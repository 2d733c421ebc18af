import { AssignmentTimeline } from '@/components/assignments/AssignmentTimeline';
import { AreaScreen } from '@/components/navigation/AreaScreen';
import { IconButton } from '@/components/ui/IconButton';
import { QueryGate } from '@/components/ui/QueryGate';
import { useAssignments } from '@/hooks/assignments/useAssignments';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export default function AssignmentsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useAssignments();
  return (
    <AreaScreen
      title={t('areas.assignments')}
      action={<IconButton isPrimary icon={Plus} label={t('assignments.add')} href="/assignments/new" />}
    >
      <QueryGate query={query}>
        {(assignments) => <AssignmentTimeline assignments={assignments} onRefresh={query.refetch} />}
      </QueryGate>
    </AreaScreen>
  );
}
