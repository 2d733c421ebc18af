import { useFeedback } from '@/hooks/useFeedback';
import { useSessionScope } from '@/lib/session-context';
import { hasErrorCode } from '@berthbook/client/api-error';
import { hashKey } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ZodType } from 'zod';
import { useSchemaForm, type SchemaForm } from './useSchemaForm';
import { useUnsavedChangesGuard } from './useUnsavedChangesGuard';

interface RecordFormOptions<StoredRecord, Values, Output> {
  schema: ZodType<Output, Values>;
  /** The latest known version; undefined for a new record. */
  record: StoredRecord;
  toFormValues: (record: StoredRecord) => Values;
  /** `baseUpdatedAt` is the version that was edited, or undefined to overwrite any version. */
  saveRecord: (
    output: Output,
    baseUpdatedAt: string | undefined,
    hasFieldChanges: boolean,
  ) => Promise<StoredRecord>;
  /** Fetches the server's version after a conflict. */
  reloadRecord: () => Promise<StoredRecord>;
  /** Unsaved state outside the fields, such as a picked photo. */
  hasOtherChanges?: boolean;
  /** Without it, the form stays open after saving. */
  navigateAfterSave?: () => void;
}

export interface RecordForm<Values extends FieldValues, Output> extends SchemaForm<Values, Output> {
  leaveForm: (navigate: () => void) => void;
}

/** A form over a stored record: explicit save, the unsaved-changes prompt, and the choice after a conflict. */
export function useRecordForm<
  StoredRecord extends { updatedAt: string | undefined } | undefined,
  Values extends FieldValues,
  Output,
>(options: RecordFormOptions<StoredRecord, Values, Output>): RecordForm<Values, Output> {
  const {
    schema,
    record,
    toFormValues,
    saveRecord,
    reloadRecord,
    hasOtherChanges = false,
    navigateAfterSave,
  } = options;
  const { t } = useTranslation();
  const { showDialog, showToast } = useFeedback();
  const { device } = useSessionScope();

  const baseUpdatedAtRef = useRef(record?.updatedAt);
  const { form, submission } = useSchemaForm({
    schema,
    initialValues: toFormValues(record),
    onSubmit: submitRecord,
  });
  const hasChanges = form.formState.isDirty || hasOtherChanges;
  const leaveForm = useUnsavedChangesGuard(hasChanges);

  function loadRecord(version: StoredRecord, { keepsEdits = false } = {}): void {
    baseUpdatedAtRef.current = version?.updatedAt;
    form.reset(toFormValues(version), { keepValues: keepsEdits, keepDirty: keepsEdits });
  }

  function matchesLoadedValues(values: Values): boolean {
    return hashKey([values]) === hashKey([form.formState.defaultValues]);
  }

  // A background refresh may update an untouched form, but never one that is being edited.
  const handleRecordChange = useEffectEvent(() => {
    if (matchesLoadedValues(toFormValues(record))) baseUpdatedAtRef.current = record?.updatedAt;
    else if (!hasChanges) loadRecord(record);
  });
  useEffect(() => handleRecordChange(), [record?.updatedAt]);

  async function saveAndFinish(output: Output, baseUpdatedAt: string | undefined): Promise<void> {
    const submittedJson = JSON.stringify(form.getValues());
    const savedRecord = await saveRecord(output, baseUpdatedAt, !matchesLoadedValues(form.getValues()));
    // On a slow link the user may have typed on while the request was in flight.
    const wasEditedMeanwhile = JSON.stringify(form.getValues()) !== submittedJson;
    loadRecord(savedRecord, { keepsEdits: wasEditedMeanwhile });
    device.haptics.playLightImpact();
    showToast(t('common.saved'));
    if (navigateAfterSave && !wasEditedMeanwhile) leaveForm(navigateAfterSave);
  }

  async function resolveConflict(output: Output): Promise<void> {
    const result = await showDialog({
      title: t('form.conflictTitle'),
      message: t('form.conflictMessage'),
      confirmLabel: t('form.keepMine'),
      alternativeLabel: t('form.loadTheirs'),
      cancelLabel: t('form.keepEditing'),
    });
    if (result === 'confirm') await saveAndFinish(output, undefined);
    if (result === 'alternative') loadRecord(await reloadRecord());
  }

  async function submitRecord(output: Output): Promise<void> {
    try {
      await saveAndFinish(output, baseUpdatedAtRef.current);
    } catch (error) {
      if (!hasErrorCode(error, 'stale_update')) throw error;
      await resolveConflict(output);
    }
  }

  return { form, submission, leaveForm };
}
