import type { DocumentTypeName } from './document-types';
import { DECK_OFFICERS, DECK_RATINGS, ENGINE_RATINGS, ENGINEER_OFFICERS, type RankName } from './ranks';

export interface ServiceCondition {
  months: number;
  /** Any rank or vessel type counts when these are absent. */
  ranks?: RankName[];
  vesselTypes?: string[];
  /** Only service in this many months before today counts. */
  windowMonths?: number;
  /** Only service since this document was issued counts. */
  sinceTicket?: DocumentTypeName;
}

const REVALIDATION_WINDOW_MONTHS = 60;

function buildRevalidationRoutes(ranks: RankName[]): ServiceCondition[][] {
  return [
    [{ months: 12, ranks, windowMonths: REVALIDATION_WINDOW_MONTHS }],
    [{ months: 3, ranks, windowMonths: 6 }],
  ];
}

function buildTankerRoutes(...vesselTypes: string[]): ServiceCondition[][] {
  return [[{ months: 3, vesselTypes, windowMonths: REVALIDATION_WINDOW_MONTHS }]];
}

const DECK_TRAINEES: RankName[] = ['Deck Cadet', ...DECK_RATINGS];

/** Any one route suffices, and needs all of its conditions. */
export const SERVICE_ROUTES = {
  deckWatchOfficer: [[{ months: 12, ranks: ['Deck Cadet'] }], [{ months: 36, ranks: DECK_TRAINEES }]],
  chiefMate: [[{ months: 12, ranks: DECK_OFFICERS }]],
  master: [
    [{ months: 36, ranks: DECK_OFFICERS }],
    [
      { months: 24, ranks: DECK_OFFICERS },
      { months: 12, ranks: ['Chief Officer'] },
    ],
  ],
  engineWatchOfficer: [[{ months: 12, ranks: ['Engine Cadet', 'Junior Engineer'] }]],
  secondEngineer: [[{ months: 12, ranks: ENGINEER_OFFICERS }]],
  chiefEngineer: [
    [{ months: 36, ranks: ENGINEER_OFFICERS }],
    [
      { months: 24, ranks: ENGINEER_OFFICERS },
      { months: 12, ranks: ['Second Engineer'] },
    ],
  ],
  deckWatchRating: [[{ months: 6, ranks: DECK_TRAINEES }]],
  engineWatchRating: [[{ months: 6, ranks: ['Engine Cadet', ...ENGINE_RATINGS] }]],
  ableSeafarerDeck: [[{ months: 18, ranks: DECK_RATINGS, sinceTicket: 'Deck Watch Rating' }]],
  ableSeafarerEngine: [[{ months: 12, ranks: ENGINE_RATINGS, sinceTicket: 'Engine Watch Rating' }]],
} satisfies Record<string, ServiceCondition[][]>;
export type TicketRuleName = keyof typeof SERVICE_ROUTES;

interface CareerPath {
  ranks: RankName[];
  steps: { ticket: DocumentTypeName; rule: TicketRuleName }[];
}

const DECK_OFFICER_STEPS: CareerPath['steps'] = [
  { ticket: 'CoC Deck Watch Officer', rule: 'deckWatchOfficer' },
  { ticket: 'CoC Chief Mate', rule: 'chiefMate' },
  { ticket: 'CoC Master', rule: 'master' },
];

export const CAREER_PATHS: CareerPath[] = [
  { ranks: ['Deck Cadet', ...DECK_OFFICERS], steps: DECK_OFFICER_STEPS },
  {
    ranks: DECK_RATINGS,
    steps: [
      { ticket: 'Deck Watch Rating', rule: 'deckWatchRating' },
      { ticket: 'Able Seafarer Deck', rule: 'ableSeafarerDeck' },
      ...DECK_OFFICER_STEPS,
    ],
  },
  {
    ranks: ['Engine Cadet', 'Junior Engineer', ...ENGINEER_OFFICERS],
    steps: [
      { ticket: 'CoC Engine Watch Officer', rule: 'engineWatchOfficer' },
      { ticket: 'CoC Second Engineer', rule: 'secondEngineer' },
      { ticket: 'CoC Chief Engineer', rule: 'chiefEngineer' },
    ],
  },
  {
    ranks: ENGINE_RATINGS,
    steps: [
      { ticket: 'Engine Watch Rating', rule: 'engineWatchRating' },
      { ticket: 'Able Seafarer Engine', rule: 'ableSeafarerEngine' },
    ],
  },
];

export interface RevalidationRule {
  rule: 'competencyRevalidation' | 'tankerRevalidation';
  /** Highest first; only the highest that is held is revalidated. */
  tickets: DocumentTypeName[];
  routes: ServiceCondition[][];
}

export const REVALIDATION_RULES: RevalidationRule[] = [
  {
    rule: 'competencyRevalidation',
    tickets: ['CoC Master', 'CoC Chief Mate', 'CoC Deck Watch Officer'],
    routes: buildRevalidationRoutes(DECK_OFFICERS),
  },
  {
    rule: 'competencyRevalidation',
    tickets: ['CoC Chief Engineer', 'CoC Second Engineer', 'CoC Engine Watch Officer'],
    routes: buildRevalidationRoutes(ENGINEER_OFFICERS),
  },
  {
    rule: 'competencyRevalidation',
    tickets: ['CoC Electro-Technical Officer'],
    routes: buildRevalidationRoutes(['Electro-Technical Officer']),
  },
  {
    rule: 'tankerRevalidation',
    tickets: ['Basic Oil and Chemical Tanker'],
    routes: buildTankerRoutes('Oil Tanker', 'Chemical Tanker'),
  },
  { rule: 'tankerRevalidation', tickets: ['Advanced Oil Tanker'], routes: buildTankerRoutes('Oil Tanker') },
  {
    rule: 'tankerRevalidation',
    tickets: ['Advanced Chemical Tanker'],
    routes: buildTankerRoutes('Chemical Tanker'),
  },
  {
    rule: 'tankerRevalidation',
    tickets: ['Advanced Gas Tanker', 'Basic Gas Tanker'],
    routes: buildTankerRoutes('LNG Carrier', 'LPG Carrier'),
  },
];
