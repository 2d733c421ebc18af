import { useAssignments } from '@/hooks/assignments/useAssignments';
import { useAction, type Action } from '@/hooks/useAction';
import { useFeedback } from '@/hooks/useFeedback';
import { useToday } from '@/hooks/useToday';
import { upsertCachedItem } from '@/lib/cache-updates';
import { useSessionScope } from '@/lib/session-context';
import { hasErrorCode } from '@berthbook/client/api-error';
import { buildAssignmentFields, isBerthRecorded } from '@berthbook/domain/rules/accepted-berth';
import type { Application } from '@berthbook/domain/schemas/application';
import { useTranslation } from 'react-i18next';

/** Null once the assignment exists. It takes the application's id, so that a second tap makes no second one. */
export function useJoinShip(application: Application): Action | null {
  const { t } = useTranslation();
  const { api, device, queryClient, queries } = useSessionScope();
  const { showToast } = useFeedback();
  const today = useToday();
  const assignments = useAssignments().data ?? [];

  const action = useAction(async () => {
    const fields = buildAssignmentFields(application, today);
    const assignment = await api
      .createAssignment({ ...fields, id: application.id })
      .catch((error: unknown) => {
        if (!hasErrorCode(error, 'record_deleted')) throw error;
        return api.createAssignment({ ...fields, id: device.generateId() });
      });
    upsertCachedItem(queryClient, queries.assignments, assignment);
    showToast(t('offers.assignmentAdded'));
  });
  return isBerthRecorded(application, assignments, today) ? null : action;
}
