import { useDeleteAction } from '@/hooks/form/useDeleteAction';
import { useRecordForm, type RecordForm } from '@/hooks/form/useRecordForm';
import type { Action } from '@/hooks/useAction';
import { useFeedback } from '@/hooks/useFeedback';
import { navigateBack } from '@/lib/navigation';
import { useSessionScope } from '@/lib/session-context';
import type { DocumentView } from '@/sync/outbox/document-view';
import { DOCUMENT_TYPES } from '@berthbook/domain/catalogues/document-types';
import {
  DEFAULT_ALERT_LEAD_DAYS,
  documentFieldsSchema,
  type DocumentFields,
  type DocumentFormValues,
} from '@berthbook/domain/schemas/document';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDocumentWrites } from './useDocumentWrites';
import { usePagesDraft, type PagesDraft } from './usePagesDraft';

interface DocumentFormState extends RecordForm<DocumentFormValues, DocumentFields> {
  pagesDraft: PagesDraft;
  deleteAction: Action;
  selectType: (type: string) => void;
}

function toFormValues(document: Partial<DocumentFields> = {}): DocumentFormValues {
  return {
    category: document.category ?? 'certificate',
    type: document.type ?? '',
    title: document.title ?? '',
    number: document.number ?? '',
    issuer: document.issuer ?? '',
    issueDate: document.issueDate ?? '',
    expiryDate: document.expiryDate ?? '',
    alertLeadDays: String(document.alertLeadDays ?? DEFAULT_ALERT_LEAD_DAYS),
    replacesId: document.replacesId ?? null,
    isArchived: document.isArchived ?? false,
  };
}

function returnToList(): void {
  navigateBack('/documents');
}

export function useDocumentForm(
  document: DocumentView | undefined,
  initialFields?: Partial<DocumentFields>,
): DocumentFormState {
  const { t } = useTranslation();
  const { device, queryClient, queries } = useSessionScope();
  const { findDocument, saveDocument, deleteDocument } = useDocumentWrites();
  const { showDialog } = useFeedback();
  const [id] = useState(() => document?.id ?? device.generateId());
  const pagesDraft = usePagesDraft(document?.pages ?? []);

  const recordForm = useRecordForm({
    schema: documentFieldsSchema,
    record: document,
    toFormValues: (record) => toFormValues(record ?? initialFields),
    saveRecord: async (fields, baseUpdatedAt, hasFieldChanges) => {
      const { changes } = pagesDraft;
      await saveDocument({
        documentId: id,
        isNew: !document,
        fields,
        hasFieldChanges,
        baseUpdatedAt,
        ...changes,
      });
      pagesDraft.markSaved(changes);
      return findDocument(id);
    },
    reloadRecord: async () => {
      await queryClient.fetchQuery({ ...queries.documents, staleTime: 0 });
      return findDocument(id);
    },
    hasOtherChanges: pagesDraft.hasChanges,
    navigateAfterSave: returnToList,
  });

  const deleteAction = useDeleteAction({
    title: t('documents.deleteTitle'),
    message: t('documents.deleteMessage', { title: document?.title }),
    deleteRecord: async () => {
      await deleteDocument(id);
      recordForm.leaveForm(returnToList);
    },
  });

  /** Fills in the category, and the title unless the user wrote their own. */
  function selectType(type: string): void {
    const { getValues, setValue, formState } = recordForm.form;
    const options = { shouldDirty: true, shouldValidate: formState.isSubmitted };
    const previous = getValues();
    const category = DOCUMENT_TYPES.findEntry(type)?.category;
    setValue('type', type, options);
    if (category) setValue('category', category, options);
    if (previous.title === '' || previous.title === previous.type) setValue('title', type, options);
  }

  /** A renewal silences the old document's reminders, so a forgotten expiry date would leave none at all. */
  async function confirmExpiryAndSubmit(): Promise<void> {
    const { replacesId, expiryDate } = recordForm.form.getValues();
    const dropsExpiry = !document && !expiryDate && replacesId && findDocument(replacesId)?.expiryDate;
    if (dropsExpiry) {
      const result = await showDialog({
        title: t('documents.expiryDate'),
        message: t('renewal.noExpiryWarning'),
        confirmLabel: t('documents.noExpiry'),
        cancelLabel: t('form.keepEditing'),
        isDestructive: true,
      });
      if (result !== 'confirm') return;
    }
    recordForm.submission.submitForm();
  }

  const submission = { ...recordForm.submission, submitForm: () => void confirmExpiryAndSubmit() };
  return { ...recordForm, submission, pagesDraft, deleteAction, selectType };
}
