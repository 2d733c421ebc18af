import { shiftByMonths, type IsoDate } from '../dates/iso-date';
import { DOCUMENT_TYPES, type DocumentTypeName } from './document-types';

const CERTIFICATES_OF_COMPETENCY: DocumentTypeName[] = [
  'CoC Deck Watch Officer',
  'CoC Chief Mate',
  'CoC Master',
  'CoC Engine Watch Officer',
  'CoC Second Engineer',
  'CoC Chief Engineer',
  'CoC Electro-Technical Officer',
];

const TYPES_BY_VALIDITY: { years: number; types: DocumentTypeName[] }[] = [
  { years: 2, types: ['Medical Fitness Certificate'] },
  {
    years: 5,
    types: [
      ...CERTIFICATES_OF_COMPETENCY,
      'Passport',
      "Seaman's Book",
      "Seafarer's Identity Document",
      'Basic Training',
      'Personal Survival Techniques',
      'Fire Prevention and Fire Fighting',
      'Survival Craft and Rescue Boats',
      'Fast Rescue Boats',
      'Advanced Fire Fighting',
      'GMDSS Restricted Operator',
      'GMDSS General Operator',
      'Basic Oil and Chemical Tanker',
      'Advanced Oil Tanker',
      'Advanced Chemical Tanker',
      'Basic Gas Tanker',
      'Advanced Gas Tanker',
      'Crowd and Crisis Management',
      'IGF Code Training',
      'Polar Waters Training',
    ],
  },
  { years: 10, types: ['Passport', "Seaman's Book", "Seafarer's Identity Document"] },
];

/** Renewal can take three months, and employers want six more left on a passport. */
const PASSPORT_ALERT_LEAD_DAYS = 270;
const COMPETENCY_ALERT_LEAD_DAYS = 180;

/** Empty for a type that does not expire or has no usual validity. */
export function suggestExpiryDates(
  type: string,
  issueDate: IsoDate,
): { years: number; expiryDate: IsoDate }[] {
  const name = DOCUMENT_TYPES.findEntry(type)?.name;
  return TYPES_BY_VALIDITY.filter(({ types }) => name && types.includes(name)).map(({ years }) => ({
    years,
    expiryDate: shiftByMonths(issueDate, 12 * years),
  }));
}

/** Null unless the type is slow to renew. */
export function suggestAlertLeadDays(type: string): number | null {
  const name = DOCUMENT_TYPES.findEntry(type)?.name;
  if (name === 'Passport') return PASSPORT_ALERT_LEAD_DAYS;
  return name && CERTIFICATES_OF_COMPETENCY.includes(name) ? COMPETENCY_ALERT_LEAD_DAYS : null;
}
