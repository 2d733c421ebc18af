import type { DocumentRecord } from '../schemas/document';

export type ArchivableDocument = Pick<DocumentRecord, 'id' | 'replacesId' | 'isArchived'>;

/** A document is archived by hand, or for as long as another names it in `replacesId`. */
export function partitionByArchived<Item extends ArchivableDocument>(
  documents: readonly Item[],
): { current: Item[]; archived: Item[] } {
  const replacedIds = new Set(
    documents.filter(({ id, replacesId }) => replacesId !== id).map(({ replacesId }) => replacesId),
  );
  const isInArchive = ({ id, isArchived }: Item): boolean => isArchived || replacedIds.has(id);
  return {
    current: documents.filter((document) => !isInArchive(document)),
    archived: documents.filter(isInArchive),
  };
}
