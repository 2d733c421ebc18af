import type { DocumentCategory } from '@berthbook/domain/catalogues/document-types';
import { shiftByDays, type IsoDate } from '@berthbook/domain/dates/iso-date';
import { assignmentFieldsSchema, type AssignmentFields } from '@berthbook/domain/schemas/assignment';
import { documentFieldsSchema, type DocumentFields } from '@berthbook/domain/schemas/document';
import type { ProfileUpdate } from '@berthbook/domain/schemas/profile';

export const SEAFARER_NAME = 'Marina Specimen';

const DAYS_PER_YEAR = 365.25;
const AUTHORITY = 'Example Maritime Authority';
const ACADEMY = 'Example Maritime Academy';
const CLINIC = 'Example Port Clinic';

type DocumentRow = [
  category: DocumentCategory,
  type: string,
  issuer: string,
  validYears: number,
  daysToExpiry: number | null,
];

const DOCUMENT_ROWS: DocumentRow[] = [
  ['travel', 'Passport', 'Example Passport Office', 10, 2140],
  ['travel', "Seaman's Book", AUTHORITY, 10, 1610],
  ['travel', 'US C1/D Visa', 'Example Consulate', 5, 52],
  ['travel', 'Schengen Visa', 'Example Consulate', 2, -19],
  ['travel', 'Yellow Fever Vaccination', CLINIC, 9, null],
  ['certificate', 'CoC Deck Watch Officer', AUTHORITY, 5, 1180],
  ['certificate', 'GMDSS General Operator', AUTHORITY, 5, 1150],
  ['certificate', 'Medical Fitness Certificate', CLINIC, 2, 27],
  ['certificate', 'Basic Training', ACADEMY, 5, 430],
  ['certificate', 'Advanced Fire Fighting', ACADEMY, 5, 860],
  ['certificate', 'Survival Craft and Rescue Boats', ACADEMY, 5, 875],
  ['certificate', 'ECDIS', ACADEMY, 6, null],
  ['certificate', 'Designated Security Duties', ACADEMY, 7, null],
  ['other', 'Sea Service Testimonial', 'Example Bulk Lines', 2, null],
];

const BULK_CARRIER = {
  vesselType: 'Bulk Carrier',
  company: 'Example Bulk Lines',
  flag: 'Panama',
  grossTonnage: 43_000,
  deadweight: 81_600,
};
const CONTAINER_SHIP = {
  vesselType: 'Container Ship',
  company: 'Sample Container Line',
  flag: 'Singapore',
  grossTonnage: 94_700,
  deadweight: 110_400,
};
const CAR_CARRIER = {
  vesselType: 'Ro-Ro',
  company: 'Fictional Car Carriers',
  flag: 'Liberia',
  grossTonnage: 59_500,
  deadweight: 18_900,
};

const DUTIES_BY_RANK = {
  'Deck Cadet': 'Bridge watches under supervision, mooring and deck maintenance.',
  'Third Officer': 'Kept the 8 to 12 watch. Maintained life-saving and fire-fighting equipment.',
  'Second Officer': 'Kept the 12 to 4 watch. Planned passages and kept charts up to date.',
};

type AssignmentRow = [
  vesselName: string,
  particulars: typeof BULK_CARRIER,
  rank: keyof typeof DUTIES_BY_RANK,
  daysSinceSignOn: number,
  contractDays: number,
];

const ASSIGNMENT_ROWS: AssignmentRow[] = [
  ['Example Dawn', BULK_CARRIER, 'Deck Cadet', 3050, 198],
  ['Example Horizon', BULK_CARRIER, 'Deck Cadet', 2780, 184],
  ['Fictional Star', CAR_CARRIER, 'Third Officer', 2260, 243],
  ['Example Meridian', BULK_CARRIER, 'Third Officer', 1890, 268],
  ['Sample Trader', CONTAINER_SHIP, 'Third Officer', 1470, 211],
  ['Example Horizon', BULK_CARRIER, 'Second Officer', 1010, 236],
  ['Sample Express', CONTAINER_SHIP, 'Second Officer', 520, 224],
  ['Sample Voyager', CONTAINER_SHIP, 'Second Officer', 112, 183],
];

function subtractYears(date: IsoDate, yearCount: number): IsoDate {
  return shiftByDays(date, -Math.floor(yearCount * DAYS_PER_YEAR));
}

export function buildProfile(today: IsoDate): ProfileUpdate {
  return {
    dob: subtractYears(today, 30.4),
    nationality: 'Philippines',
    rank: 'Second Officer',
    phone: '+12025550142',
    homePort: 'Iloilo',
    languages: ['English', 'Filipino', 'Hiligaynon'],
    summary:
      'Navigating officer on container ships and bulk carriers, trading worldwide. Responsible for passage planning, ECDIS and GMDSS. Working towards a Chief Mate ticket.',
    nextOfKin: { name: 'Ramon Specimen', phone: '+12025550143' },
  };
}

/** A document that does not expire was issued `validYears` before `today`. */
export function buildDocuments(today: IsoDate): DocumentFields[] {
  return DOCUMENT_ROWS.map(([category, type, issuer, validYears, daysToExpiry], index) => {
    const expiryDate = daysToExpiry === null ? null : shiftByDays(today, daysToExpiry);
    const issueDate = subtractYears(expiryDate ?? today, validYears);
    const number = `SPEC-${1001 + index}`;
    return documentFieldsSchema.parse({ category, type, title: type, number, issuer, issueDate, expiryDate });
  });
}

export function buildAssignments(today: IsoDate): AssignmentFields[] {
  return ASSIGNMENT_ROWS.map(([vesselName, particulars, rank, daysSinceSignOn, contractDays]) => {
    const signOn = shiftByDays(today, -daysSinceSignOn);
    const contractEnd = shiftByDays(signOn, contractDays - 1);
    const endDate = contractEnd > today ? { plannedSignOff: contractEnd } : { signOff: contractEnd };
    return assignmentFieldsSchema.parse({
      vesselName,
      ...particulars,
      rank,
      description: DUTIES_BY_RANK[rank],
      signOn,
      ...endDate,
    });
  });
}
