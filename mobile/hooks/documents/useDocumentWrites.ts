import { removeCachedItem, upsertCachedItem } from '@/lib/cache-updates';
import { useSessionScope } from '@/lib/session-context';
import type { DocumentView } from '@/sync/outbox/document-view';
import type { DocumentEdit } from '@/sync/outbox/outbox-entry';

interface DocumentWrites {
  findDocument: (id: string) => DocumentView | undefined;
  saveDocument: (edit: DocumentEdit) => Promise<void>;
  deleteDocument: (id: string) => Promise<void>;
}

/** New documents and pages go through the outbox. A synced document is otherwise read-only while offline. */
export function useDocumentWrites(): DocumentWrites {
  const { api, outbox, reminders, documentStore, queryClient, queries } = useSessionScope();

  function findDocument(id: string): DocumentView | undefined {
    return documentStore.getState().documents?.find((document) => document.id === id);
  }

  async function saveDocument(edit: DocumentEdit): Promise<void> {
    const document = findDocument(edit.documentId);
    if (edit.hasFieldChanges && edit.addedPages.length === 0 && document?.syncState === 'synced') {
      const savedDocument = await api.updateDocument(document.id, {
        ...edit.fields,
        updatedAt: edit.baseUpdatedAt,
      });
      upsertCachedItem(queryClient, queries.documents, savedDocument);
      await outbox.saveEdit({ ...edit, isNew: false, hasFieldChanges: false });
    } else {
      await outbox.saveEdit({ ...edit, isNew: edit.isNew && !document });
    }
    reminders.requestPermission();
  }

  async function deleteDocument(id: string): Promise<void> {
    if (findDocument(id)?.syncState !== 'synced') await outbox.deleteDocument(id);
    // Checked again, because the document may have finished syncing just before the outbox call.
    if (!findDocument(id)) return;
    await api.deleteDocument(id);
    removeCachedItem(queryClient, queries.documents, id);
  }

  return { findDocument, saveDocument, deleteDocument };
}
