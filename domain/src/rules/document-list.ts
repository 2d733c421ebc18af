import { DOCUMENT_CATEGORIES, DOCUMENT_TYPES, type DocumentCategory } from '../catalogues/document-types';
import type { DocumentFields } from '../schemas/document';
import { compareStrings, matchesSearchQuery } from '../text';
import { partitionByArchived, type ArchivableDocument } from './document-archive';
import { compareByExpiry, type Expiry } from './document-status';

type ListedDocument = Pick<DocumentFields, 'category' | 'type' | 'title' | 'number' | 'issuer'> & Expiry;

/** Also matches a type's aliases, so that `CDC` finds a seaman's book. */
export function searchDocuments<Item extends ListedDocument>(
  documents: readonly Item[],
  query: string,
): Item[] {
  if (query.trim() === '') return [...documents];
  return documents.filter(({ type, title, number, issuer }) =>
    matchesSearchQuery(query, [
      title,
      type,
      number,
      issuer,
      ...(DOCUMENT_TYPES.findEntry(type)?.aliases ?? []),
    ]),
  );
}

/** Certificates, travel documents, then others; within each, the earliest expiry first. */
export function sortByCategory<Item extends ListedDocument>(documents: readonly Item[]): Item[] {
  return [...documents].sort(
    (first, second) =>
      DOCUMENT_CATEGORIES.indexOf(first.category) - DOCUMENT_CATEGORIES.indexOf(second.category) ||
      compareByExpiry(first, second) ||
      compareStrings(first.title, second.title),
  );
}

/** The documents that match `query` by category, followed by the archived ones. */
export function groupDocuments<Item extends ListedDocument & ArchivableDocument>(
  documents: readonly Item[],
  query: string,
): (Item & { group: DocumentCategory | 'archived' })[] {
  const { current, archived } = partitionByArchived(sortByCategory(documents));
  return searchDocuments(
    [
      ...current.map((document) => ({ ...document, group: document.category })),
      ...archived.map((document) => ({ ...document, group: 'archived' as const })),
    ],
    query,
  );
}

/** The order that crewing offices read in: passport and certificate of competency first, unknown types last. */
export function sortByCatalogueOrder<Item extends { type: string }>(documents: readonly Item[]): Item[] {
  const { entries, findEntry } = DOCUMENT_TYPES;
  function getSortIndex({ type }: Item): number {
    const entry = findEntry(type);
    return entry ? entries.indexOf(entry) : entries.length;
  }
  return [...documents].sort((first, second) => getSortIndex(first) - getSortIndex(second));
}
