import { useAction, type Action } from '@/hooks/useAction';
import { useSessionScope } from '@/lib/session-scope';
import type { DocumentRecord } from '@berthbook/domain/schemas/document';

/** The action's input is the new checked state. The server refuses to mark an outdated version of the document. */
export function useSetDocumentChecked({ id, updatedAt, pages }: DocumentRecord): Action<boolean> {
  const { api } = useSessionScope();
  return useAction({
    sendRequest: (isChecked) =>
      isChecked
        ? api.checkDocument(id, { updatedAt, pageIds: pages.map((page) => page.id) })
        : api.uncheckDocument(id),
  });
}
