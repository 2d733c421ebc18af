import type { DocumentTypeName } from './document-types';
import { DECK_OFFICERS, ENGINEER_OFFICERS, isRankAmong, RANKS, type RankName } from './ranks';
import { listCreditedVesselTypeKeys, VESSEL_TYPES } from './vessel-types';

const TICKETS_BY_RANK: Partial<Record<RankName, DocumentTypeName>> = {
  Master: 'CoC Master',
  'Chief Officer': 'CoC Chief Mate',
  'Second Officer': 'CoC Deck Watch Officer',
  'Third Officer': 'CoC Deck Watch Officer',
  'Junior Officer': 'CoC Deck Watch Officer',
  'Chief Engineer': 'CoC Chief Engineer',
  'Second Engineer': 'CoC Second Engineer',
  'Third Engineer': 'CoC Engine Watch Officer',
  'Fourth Engineer': 'CoC Engine Watch Officer',
  'Electro-Technical Officer': 'CoC Electro-Technical Officer',
  'Electro-Technical Rating': 'Electro-Technical Rating',
  Bosun: 'Able Seafarer Deck',
  'Able Seafarer': 'Able Seafarer Deck',
  'Ordinary Seafarer': 'Deck Watch Rating',
  Motorman: 'Engine Watch Rating',
  'Chief Cook': "Ship's Cook Certificate",
  'Second Cook': "Ship's Cook Certificate",
};

const DOCUMENTS_FOR_ALL: DocumentTypeName[] = [
  'Passport',
  "Seaman's Book",
  'Medical Fitness Certificate',
  'Basic Training',
  'Security Awareness',
];

const DOCUMENTS_BY_RANK: { ranks: RankName[]; types: DocumentTypeName[] }[] = [
  {
    ranks: [...DECK_OFFICERS, ...ENGINEER_OFFICERS, 'Electro-Technical Officer'],
    types: ['Survival Craft and Rescue Boats', 'Advanced Fire Fighting', 'Medical First Aid'],
  },
  { ranks: DECK_OFFICERS, types: ['GMDSS General Operator', 'ECDIS'] },
  { ranks: ['Master', 'Chief Officer'], types: ['Medical Care'] },
  { ranks: ['Bosun', 'Able Seafarer'], types: ['Survival Craft and Rescue Boats'] },
];

export const SENIOR_OFFICERS: RankName[] = ['Master', 'Chief Officer', 'Chief Engineer', 'Second Engineer'];
const GAS_TRAINING = { basic: 'Basic Gas Tanker', senior: 'Advanced Gas Tanker' } as const;

const TRAINING_BY_VESSEL_TYPE: { vesselType: string; basic: DocumentTypeName; senior: DocumentTypeName }[] = [
  { vesselType: 'Oil Tanker', basic: 'Basic Oil and Chemical Tanker', senior: 'Advanced Oil Tanker' },
  {
    vesselType: 'Chemical Tanker',
    basic: 'Basic Oil and Chemical Tanker',
    senior: 'Advanced Chemical Tanker',
  },
  { vesselType: 'LNG Carrier', ...GAS_TRAINING },
  { vesselType: 'LPG Carrier', ...GAS_TRAINING },
  {
    vesselType: 'Passenger Ship',
    basic: 'Crowd and Crisis Management',
    senior: 'Crowd and Crisis Management',
  },
];

export function findRankTicket(rank: string): DocumentTypeName | undefined {
  const entry = RANKS.findEntry(rank);
  return entry && TICKETS_BY_RANK[entry.name];
}

export function listUsualDocuments(rank: string, vesselType = ''): DocumentTypeName[] {
  const vesselTypeKeys = listCreditedVesselTypeKeys(vesselType);
  const rankDocuments = DOCUMENTS_BY_RANK.filter(({ ranks }) => isRankAmong(rank, ranks)).flatMap(
    ({ types }) => types,
  );
  const vesselDocuments = TRAINING_BY_VESSEL_TYPE.filter((training) =>
    vesselTypeKeys.includes(VESSEL_TYPES.resolveKey(training.vesselType)),
  ).map(({ basic, senior }) => (isRankAmong(rank, SENIOR_OFFICERS) ? senior : basic));
  return [...new Set([DOCUMENTS_FOR_ALL, findRankTicket(rank) ?? [], rankDocuments, vesselDocuments].flat())];
}
