import type { DocumentView } from '@/sync/outbox/document-view';
import type { DocumentEdit } from '@/sync/outbox/outbox-entry';
import { documentFieldsSchema } from '@berthbook/domain/schemas/document';

/** One user's documents by id, as if every change took effect at once. */
export type DocumentModel = Record<string, { title: string; pageIds: string[] }>;

/** What the user changes in the form. Indexes wrap around the page count. */
export interface FormChanges {
  changesTitle: boolean;
  addedPageCount: number;
  removedPageIndex: number | null;
  reversesPages: boolean;
}

export function toDocumentModel(
  documents: { id: string; title: string; pages: { id: string }[] }[],
): DocumentModel {
  return Object.fromEntries(
    documents.map(({ id, title, pages }) => [id, { title, pageIds: pages.map((page) => page.id) }]),
  );
}

/** Builds the edit that the form submits, and the document that the user then expects. */
export function buildEdit(
  document: DocumentView | undefined,
  { changesTitle, addedPageCount, removedPageIndex, reversesPages }: FormChanges,
  generateName: (prefix: string) => string,
): { edit: DocumentEdit; expectedDocument: DocumentModel[string] } {
  const title = document && !changesTitle ? document.title : generateName('title');
  const savedPageIds = document?.pages.map(({ id }) => id) ?? [];
  const removedPageIds = savedPageIds.filter(
    (_id, index) => removedPageIndex !== null && index === removedPageIndex % savedPageIds.length,
  );
  const addedPageIds = Array.from({ length: addedPageCount }, () => generateName('page'));
  const pageIds = [...savedPageIds.filter((id) => !removedPageIds.includes(id)), ...addedPageIds];
  if (reversesPages) pageIds.reverse();

  return {
    expectedDocument: { title, pageIds },
    edit: {
      documentId: document?.id ?? generateName('document'),
      isNew: !document,
      fields: documentFieldsSchema.parse({ category: 'travel', type: 'Passport', title }),
      hasFieldChanges: title !== document?.title,
      baseUpdatedAt: document?.updatedAt,
      addedPages: addedPageIds.map((id) => ({
        id,
        uri: `file:///cache/${id}`,
        contentType: 'image/jpeg',
        byteSize: id.length,
      })),
      removedPageIds,
      pageOrder: pageIds.length > 1 && (reversesPages || addedPageCount > 0) ? pageIds : null,
    },
  };
}
