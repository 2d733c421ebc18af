import { DOCUMENT_TYPES, type DocumentTypeName } from '../catalogues/document-types';
import { listUsualDocuments } from '../catalogues/usual-documents';
import type { DocumentRecord } from '../schemas/document';
import { compareByExpiry } from './document-status';

export type HeldDocument = Pick<DocumentRecord, 'type' | 'expiryDate'>;

const BASIC_TRAINING_PARTS: DocumentTypeName[] = [
  'Personal Survival Techniques',
  'Fire Prevention and Fire Fighting',
  'Elementary First Aid',
  'Personal Safety and Social Responsibilities',
];

/** Lowest first. A ticket satisfies every one before it. */
const TICKET_HIERARCHIES: DocumentTypeName[][] = [
  ['Security Awareness', 'Designated Security Duties', 'Ship Security Officer'],
  ['CoC Deck Watch Officer', 'CoC Chief Mate', 'CoC Master'],
  ['CoC Engine Watch Officer', 'CoC Second Engineer', 'CoC Chief Engineer'],
  ['GMDSS Restricted Operator', 'GMDSS General Operator'],
  ['Deck Watch Rating', 'Able Seafarer Deck'],
  ['Engine Watch Rating', 'Able Seafarer Engine'],
  ['Basic Oil and Chemical Tanker', 'Advanced Oil Tanker'],
  ['Basic Oil and Chemical Tanker', 'Advanced Chemical Tanker'],
  ['Basic Gas Tanker', 'Advanced Gas Tanker'],
  ...BASIC_TRAINING_PARTS.map((part): DocumentTypeName[] => [part, 'Basic Training']),
];

/** The ways to satisfy `requiredType`. Each is a list of type keys that must all be held. */
export function listCoverageOptions(requiredType: string): string[][] {
  const name = DOCUMENT_TYPES.findEntry(requiredType)?.name;
  const higherTickets = TICKET_HIERARCHIES.flatMap((tickets) =>
    name && tickets.includes(name) ? tickets.slice(tickets.indexOf(name) + 1) : [],
  );
  const options = [requiredType, ...higherTickets].map((type) => [type]);
  if (name === 'Basic Training') options.push(BASIC_TRAINING_PARTS);
  return options.map((types) => types.map(DOCUMENT_TYPES.resolveKey));
}

/** The longest-valid document of each type, by type key. */
export function indexDocumentsByType<Item extends HeldDocument>(
  currentDocuments: readonly Item[],
): Map<string, Item> {
  const documentsByKey = new Map<string, Item>();
  for (const document of currentDocuments) {
    const key = DOCUMENT_TYPES.resolveKey(document.type);
    const otherDocument = documentsByKey.get(key);
    if (!otherDocument || compareByExpiry(document, otherDocument) > 0) documentsByKey.set(key, document);
  }
  return documentsByKey;
}

/** The document whose expiry ends the longest coverage. It may have expired already. */
export function findCoveringDocument<Item extends HeldDocument>(
  options: string[][],
  documentsByKey: Map<string, Item>,
): Item | undefined {
  let coveringDocument: Item | undefined;
  for (const keys of options) {
    const documents = keys.map((key) => documentsByKey.get(key));
    if (!documents.every((document) => document !== undefined)) continue;
    const [firstToExpire] = documents.sort(compareByExpiry);
    if (firstToExpire && (!coveringDocument || compareByExpiry(firstToExpire, coveringDocument) > 0))
      coveringDocument = firstToExpire;
  }
  return coveringDocument;
}

export interface ChecklistItem<Item> {
  type: DocumentTypeName;
  document: Item | undefined;
}

export function buildChecklist<Item extends HeldDocument>(
  rank: string,
  currentDocuments: readonly Item[],
): ChecklistItem<Item>[] {
  const documentsByKey = indexDocumentsByType(currentDocuments);
  return listUsualDocuments(rank).map((type) => ({
    type,
    document: findCoveringDocument(listCoverageOptions(type), documentsByKey),
  }));
}
