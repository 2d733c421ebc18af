import { createCatalogue, type Catalogue } from './catalogue';

// `M/M` is absent on purpose: it means motorman on some ships and messman on others.
const RANK_ENTRIES = [
  { name: 'Master', aliases: ['Captain', 'Capt', 'MSTR'] },
  { name: 'Chief Officer', aliases: ['C/O', 'Chief Mate', 'C/M', 'Ch. Off', 'Ch. Officer', 'C/Off'] },
  {
    name: 'Second Officer',
    aliases: ['2/O', '2/M', '2nd Officer', '2nd Mate', 'Second Mate', '2/Off', '2nd Off'],
  },
  {
    name: 'Third Officer',
    aliases: ['3/O', '3/M', '3rd Officer', '3rd Mate', 'Third Mate', '3/Off', '3rd Off'],
  },
  { name: 'Junior Officer', aliases: ['J/O', 'Jr. Officer'] },
  { name: 'Deck Cadet', aliases: ['D/C', 'D/CDT'] },
  { name: 'Bosun', aliases: ['Boatswain', 'BSN'] },
  { name: 'Pumpman', aliases: [] },
  { name: 'Able Seafarer', aliases: ['AB', 'Able Seaman', 'Able Bodied Seaman'] },
  { name: 'Ordinary Seafarer', aliases: ['OS', 'Ordinary Seaman'] },
  { name: 'Chief Engineer', aliases: ['C/E', 'Ch. Eng', 'Ch. Engineer', 'C/Eng'] },
  {
    name: 'Second Engineer',
    aliases: ['2/E', '2nd Engineer', '2nd Eng', 'First Assistant Engineer', '1st Assistant Engineer'],
  },
  { name: 'Third Engineer', aliases: ['3/E', '3rd Engineer', '3rd Eng'] },
  { name: 'Fourth Engineer', aliases: ['4/E', '4th Engineer', '4th Eng'] },
  { name: 'Junior Engineer', aliases: ['5/E', '5th Engineer', 'Jr. Engineer'] },
  { name: 'Engine Cadet', aliases: ['E/C', 'E/CDT'] },
  { name: 'Gas Engineer', aliases: [] },
  { name: 'Reefer Engineer', aliases: [] },
  { name: 'Fitter', aliases: ['FTR'] },
  { name: 'Motorman', aliases: ['Oiler', 'OLR'] },
  { name: 'Wiper', aliases: ['WPR'] },
  { name: 'Electro-Technical Officer', aliases: ['ETO', 'Electrical Engineer', 'E/O'] },
  { name: 'Electro-Technical Rating', aliases: ['ETR', 'Electrician'] },
  { name: 'Electrical Cadet', aliases: [] },
  { name: 'Chief Cook', aliases: ['C/CK', 'Ch. Cook'] },
  { name: 'Second Cook', aliases: ['2nd Cook', '2/CK'] },
  { name: 'Messman', aliases: ['Steward', 'MSM'] },
] as const;

export type RankName = (typeof RANK_ENTRIES)[number]['name'];

export const RANKS: Catalogue<(typeof RANK_ENTRIES)[number]> = createCatalogue(RANK_ENTRIES);

export const DECK_OFFICERS: RankName[] = [
  'Master',
  'Chief Officer',
  'Second Officer',
  'Third Officer',
  'Junior Officer',
];
export const ENGINEER_OFFICERS: RankName[] = [
  'Chief Engineer',
  'Second Engineer',
  'Third Engineer',
  'Fourth Engineer',
];
export const DECK_RATINGS: RankName[] = ['Bosun', 'Pumpman', 'Able Seafarer', 'Ordinary Seafarer'];
export const ENGINE_RATINGS: RankName[] = ['Fitter', 'Motorman', 'Wiper'];

/** `rank` is text as typed, such as `C/O`. */
export function isRankAmong(rank: string, rankNames: readonly RankName[]): boolean {
  const entry = RANKS.findEntry(rank);
  return entry !== undefined && rankNames.includes(entry.name);
}
