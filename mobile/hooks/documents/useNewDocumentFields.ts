import { DOCUMENT_TYPES } from '@berthbook/domain/catalogues/document-types';
import type { DocumentFields } from '@berthbook/domain/schemas/document';
import { useLocalSearchParams } from 'expo-router';
import { useDocuments } from './useDocuments';

/** What a new document starts with: a type from the checklist, or the lasting fields of the one it renews. */
export function useNewDocumentFields(): Partial<DocumentFields> {
  const { type, renews } = useLocalSearchParams<{ type?: string; renews?: string }>();
  const renewedDocument = useDocuments().data?.find(({ id }) => id === renews);
  if (!renewedDocument)
    return { type, title: type, category: DOCUMENT_TYPES.findEntry(type ?? '')?.category };

  const { category, title, issuer, alertLeadDays } = renewedDocument;
  return {
    type: renewedDocument.type,
    category,
    title,
    issuer,
    alertLeadDays,
    replacesId: renewedDocument.id,
  };
}
