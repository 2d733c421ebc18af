import { useDeleteAction } from '@/hooks/form/useDeleteAction';
import { useRecordForm, type RecordForm } from '@/hooks/form/useRecordForm';
import type { Action } from '@/hooks/useAction';
import { useToday } from '@/hooks/useToday';
import { navigateBack } from '@/lib/navigation';
import { removeCachedItem, upsertCachedItem } from '@/lib/cache-updates';
import { useSessionScope } from '@/lib/session-context';
import { hasErrorCode } from '@berthbook/client/api-error';
import { isIsoDate } from '@berthbook/domain/dates/iso-date';
import { findOverlappingAssignments } from '@berthbook/domain/rules/service-spans';
import {
  assignmentFieldsSchema,
  type Assignment,
  type AssignmentFields,
  type AssignmentFormValues,
} from '@berthbook/domain/schemas/assignment';
import { useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAssignments } from './useAssignments';

interface AssignmentFormState extends RecordForm<AssignmentFormValues, AssignmentFields> {
  isOpenEnded: boolean;
  overlappingAssignments: Assignment[];
  deleteAction: Action;
}

function toFormValues(assignment: Partial<Assignment> = {}): AssignmentFormValues {
  return {
    vesselName: assignment.vesselName ?? '',
    imo: assignment.imo ?? '',
    vesselType: assignment.vesselType ?? '',
    rank: assignment.rank ?? '',
    company: assignment.company ?? '',
    signOn: assignment.signOn ?? '',
    signOff: assignment.signOff ?? '',
    plannedSignOff: assignment.plannedSignOff ?? '',
    description: assignment.description ?? '',
    flag: assignment.flag ?? '',
    grossTonnage: String(assignment.grossTonnage ?? ''),
    deadweight: String(assignment.deadweight ?? ''),
    engineType: assignment.engineType ?? '',
    enginePowerKw: String(assignment.enginePowerKw ?? ''),
  };
}

function returnToList(): void {
  navigateBack('/assignments');
}

export function useAssignmentForm(assignment: Assignment | undefined): AssignmentFormState {
  const { t } = useTranslation();
  const { api, device, queryClient, queries } = useSessionScope();
  const today = useToday();
  const assignments = useAssignments().data ?? [];
  const [id] = useState(() => assignment?.id ?? device.generateId());
  const hasAttemptedCreateRef = useRef(false);

  async function createAssignment(fields: AssignmentFields): Promise<Assignment> {
    const isRetry = hasAttemptedCreateRef.current;
    hasAttemptedCreateRef.current = true;
    if (!isRetry) return api.createAssignment({ ...fields, id });

    // An earlier attempt may have stored other fields and lost its response, so a retry ends with an update.
    await api.createAssignment({ ...fields, id }).catch((error: unknown) => {
      if (!hasErrorCode(error, 'id_conflict')) throw error;
    });
    return api.updateAssignment(id, fields);
  }

  const recordForm = useRecordForm({
    schema: assignmentFieldsSchema,
    record: assignment,
    toFormValues,
    saveRecord: async (fields, updatedAt) => {
      const savedAssignment = assignment
        ? await api.updateAssignment(id, { ...fields, updatedAt })
        : await createAssignment(fields);
      upsertCachedItem(queryClient, queries.assignments, savedAssignment);
      return savedAssignment;
    },
    reloadRecord: async () =>
      (await queryClient.fetchQuery({ ...queries.assignments, staleTime: 0 })).items.find(
        (item) => item.id === id,
      ),
    navigateAfterSave: returnToList,
  });

  const deleteAction = useDeleteAction({
    title: t('assignments.deleteTitle'),
    message: t('assignments.deleteMessage', { vesselName: assignment?.vesselName }),
    deleteRecord: async () => {
      await api.deleteAssignment(id);
      removeCachedItem(queryClient, queries.assignments, id);
      recordForm.leaveForm(returnToList);
    },
  });

  const [signOn, signOffText] = useWatch({ control: recordForm.form.control, name: ['signOn', 'signOff'] });
  const signOff = signOffText?.trim() || null;
  const hasValidDates = isIsoDate(signOn) && (signOff === null || (isIsoDate(signOff) && signOn <= signOff));
  const overlappingAssignments = hasValidDates
    ? findOverlappingAssignments({ id, signOn, signOff }, assignments, today)
    : [];
  return { ...recordForm, isOpenEnded: signOff === null, overlappingAssignments, deleteAction };
}
