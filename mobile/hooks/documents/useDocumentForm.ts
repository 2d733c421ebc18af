import { useDeleteAction } from '@/hooks/form/useDeleteAction';
import { useRecordForm, type RecordForm } from '@/hooks/form/useRecordForm';
import { useAction, type Action } from '@/hooks/useAction';
import { navigateBack } from '@/lib/navigation';
import { removeCachedItem, upsertCachedItem } from '@/lib/queries';
import { useSessionScope } from '@/lib/session-context';
import type { LocalFile, MediaSource } from '@/services/media/media-service';
import { hasErrorCode } from '@berthbook/client/api-error';
import { DOCUMENT_TYPES } from '@berthbook/domain/catalogues/document-types';
import { IMAGE_ENCODING } from '@berthbook/domain/limits';
import {
  DEFAULT_ALERT_LEAD_DAYS,
  documentFieldsSchema,
  type DocumentFields,
  type DocumentFormValues,
  type DocumentRecord,
} from '@berthbook/domain/schemas/document';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

interface DocumentFormState extends RecordForm<DocumentFormValues, DocumentFields> {
  pickedFile: LocalFile | null;
  pickAction: Action<MediaSource>;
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
  };
}

function returnToList(): void {
  navigateBack('/documents');
}

export function useDocumentForm(document: DocumentRecord | undefined): DocumentFormState {
  const { t } = useTranslation();
  const { api, device, queryClient, queries } = useSessionScope();
  const [id] = useState(() => document?.id ?? device.generateId());
  const [pickedFile, setPickedFile] = useState<LocalFile | null>(null);

  const pickAction = useAction(async (source: MediaSource) => {
    const [uri] = await device.media.pickFiles(source, { allowsMultiple: false });
    if (uri) setPickedFile(await device.media.prepareFile(uri, IMAGE_ENCODING));
  });

  async function createDocument(fields: DocumentFields): Promise<DocumentRecord> {
    try {
      return await api.createDocument({ ...fields, id });
    } catch (error) {
      if (hasErrorCode(error, 'id_conflict')) return api.updateDocument(id, fields);
      throw error;
    }
  }

  const recordForm = useRecordForm({
    schema: documentFieldsSchema,
    record: document,
    toFormValues,
    saveRecord: async (fields, updatedAt) => {
      const savedDocument = document
        ? await api.updateDocument(id, { ...fields, updatedAt })
        : await createDocument(fields);
      upsertCachedItem(queryClient, queries.documents, savedDocument);
      if (pickedFile) {
        const file = await device.media.openUploadSource(pickedFile);
        upsertCachedItem(queryClient, queries.documents, await api.uploadPage({ documentId: id, file }));
      }
      return savedDocument;
    },
    reloadRecord: async () =>
      (await queryClient.fetchQuery({ ...queries.documents, staleTime: 0 })).find((item) => item.id === id),
    hasOtherChanges: pickedFile !== null,
    navigateAfterSave: returnToList,
  });

  const deleteAction = useDeleteAction({
    title: t('documents.deleteTitle'),
    message: t('documents.deleteMessage', { title: document?.title }),
    deleteRecord: async () => {
      await api.deleteDocument(id);
      removeCachedItem(queryClient, queries.documents, id);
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

  return { ...recordForm, pickedFile, pickAction, deleteAction, selectType };
}
