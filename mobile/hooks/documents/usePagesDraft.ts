import { useAction, type Action } from '@/hooks/useAction';
import { useSessionScope } from '@/lib/session-context';
import { DeviceError } from '@/services/device-error';
import type { LocalFile, MediaSource } from '@/services/media/media-service';
import type { DocumentEdit } from '@/sync/outbox/outbox-entry';
import type { ViewableFile } from '@/sync/viewable-file';
import { IMAGE_ENCODING, LIMITS } from '@berthbook/domain/limits';
import { applyPageOrder } from '@berthbook/domain/rules/page-order';
import { useState } from 'react';

type PageChanges = Pick<DocumentEdit, 'addedPages' | 'removedPageIds' | 'pageOrder'>;

export interface PagesDraft {
  pages: ViewableFile[];
  changes: PageChanges;
  hasChanges: boolean;
  remainingPageCount: number;
  pickAction: Action<MediaSource>;
  addPage: (file: LocalFile) => void;
  removePage: (pageId: string) => void;
  movePage: (pageId: string, offset: -1 | 1) => void;
  /** Drops the changes that were saved, and keeps any that were made since. */
  markSaved: (savedChanges: PageChanges) => void;
}

/** Holds changes instead of a copy of the pages, because `savedPages` keep syncing while the form is open. */
export function usePagesDraft(savedPages: ViewableFile[]): PagesDraft {
  const { device } = useSessionScope();
  const [addedPages, setAddedPages] = useState<PageChanges['addedPages']>([]);
  const [removedPageIds, setRemovedPageIds] = useState<string[]>([]);
  const [manualOrder, setManualOrder] = useState<string[] | null>(null);

  const hiddenIds = [...removedPageIds, ...addedPages.map(({ id }) => id)];
  const draftPages = addedPages.map((page) => ({ ...page, location: 'draft' as const }));
  const pages = applyPageOrder(
    [...savedPages.filter(({ id }) => !hiddenIds.includes(id)), ...draftPages],
    manualOrder ?? [],
  );
  const pageIds = pages.map(({ id }) => id);
  const remainingPageCount = LIMITS.pagesPerDocument - pages.length;
  // Added pages can arrive out of order, so they need an explicit order too.
  const needsOrder = pages.length > 1 && (manualOrder !== null || addedPages.length > 0);

  function addPage(file: LocalFile): void {
    const page = { ...file, id: device.generateId() };
    setAddedPages((previousPages) => [...previousPages, page]);
  }

  const pickAction = useAction(async (source: MediaSource) => {
    const uris = await device.media.pickFiles(source, { allowsMultiple: true });
    if (uris.length > remainingPageCount) throw new DeviceError('page_limit');
    const errors: unknown[] = [];
    for (const uri of uris) {
      await device.media
        .prepareFile(uri, IMAGE_ENCODING)
        .then(addPage, (error: unknown) => errors.push(error));
    }
    if (errors.length > 0) throw errors[0];
  });

  return {
    pages,
    changes: { addedPages, removedPageIds, pageOrder: needsOrder ? pageIds : null },
    hasChanges: addedPages.length > 0 || removedPageIds.length > 0 || manualOrder !== null,
    remainingPageCount,
    pickAction,
    addPage,
    removePage: (pageId) => {
      if (addedPages.some(({ id }) => id === pageId))
        setAddedPages(addedPages.filter(({ id }) => id !== pageId));
      else setRemovedPageIds([...removedPageIds, pageId]);
    },
    movePage: (pageId, offset) => {
      const order = pageIds.filter((id) => id !== pageId);
      order.splice(pageIds.indexOf(pageId) + offset, 0, pageId);
      setManualOrder(order);
    },
    markSaved: (savedChanges) => {
      for (const { uri } of savedChanges.addedPages)
        device.media.deleteTemporaryFile(uri).catch(console.warn);
      setAddedPages((latestPages) => latestPages.filter((page) => !savedChanges.addedPages.includes(page)));
      setRemovedPageIds((latestIds) => latestIds.filter((id) => !savedChanges.removedPageIds.includes(id)));
      setManualOrder((latestOrder) => (latestOrder === manualOrder ? null : latestOrder));
    },
  };
}
