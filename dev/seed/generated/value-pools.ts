import type { RankName } from '@berthbook/domain/catalogues/ranks';

export const ORIGINS = [
  {
    nationality: 'Philippines',
    givenNames: ['Arnel', 'Danilo', 'Jomar', 'Luzviminda', 'Reynaldo', 'Wilfredo'],
  },
  { nationality: 'India', givenNames: ['Anil', 'Deepak', 'Gurpreet', 'Kavya', 'Nikhil', 'Sanjay'] },
  { nationality: 'Indonesia', givenNames: ['Bambang', 'Eko', 'Hendra', 'Putri', 'Rizky', 'Yusuf'] },
  { nationality: 'Ukraine', givenNames: ['Bohdan', 'Ihor', 'Oksana', 'Serhii', 'Volodymyr', 'Yurii'] },
  { nationality: 'Poland', givenNames: ['Grzegorz', 'Jacek', 'Łukasz', 'Piotr', 'Tomasz', 'Zofia'] },
  { nationality: 'Croatia', givenNames: ['Ante', 'Duje', 'Frane', 'Ivana', 'Josip', 'Željko'] },
  { nationality: 'Romania', givenNames: ['Cătălin', 'Elena', 'Florin', 'Ionuț', 'Radu', 'Sorin'] },
  { nationality: 'Vietnam', givenNames: ['Đức', 'Hải', 'Khánh', 'Linh', 'Quang', 'Thắng'] },
] as const;

export const FAMILY_NAMES = [
  'Beispiel',
  'Contoh',
  'Demo',
  'Ejemplo',
  'Esempio',
  'Example',
  'Exemplu',
  'Fictional',
  'Halimbawa',
  'Imaginary',
  'Invented',
  'Muestra',
  'Namuna',
  'Primjer',
  'Pryklad',
  'Sample',
  'Specimen',
  'Uzorak',
  'Voorbeeld',
  'Zrazok',
];

/** A rank appears once for each berth on a typical ship. */
export const CREW_COMPLEMENT: RankName[] = [
  'Master',
  'Chief Officer',
  'Second Officer',
  'Third Officer',
  'Deck Cadet',
  'Bosun',
  'Able Seafarer',
  'Able Seafarer',
  'Able Seafarer',
  'Ordinary Seafarer',
  'Chief Engineer',
  'Second Engineer',
  'Third Engineer',
  'Fourth Engineer',
  'Electro-Technical Officer',
  'Fitter',
  'Motorman',
  'Motorman',
  'Chief Cook',
  'Messman',
];

export const PREVIOUS_RANKS: Record<string, RankName> = {
  Master: 'Chief Officer',
  'Chief Officer': 'Second Officer',
  'Second Officer': 'Third Officer',
  Bosun: 'Able Seafarer',
  'Able Seafarer': 'Ordinary Seafarer',
  'Chief Engineer': 'Second Engineer',
  'Second Engineer': 'Third Engineer',
  'Third Engineer': 'Fourth Engineer',
  Motorman: 'Wiper',
  'Chief Cook': 'Second Cook',
};

const VESSEL_NAMES_BY_TYPE = {
  'Bulk Carrier': ['Dawn', 'Horizon', 'Meridian', 'Harvest', 'Prairie', 'Summit'],
  'Container Ship': ['Trader', 'Express', 'Voyager', 'Courier'],
  'Oil Tanker': ['Grace', 'Spirit'],
  'Oil/Chemical Tanker': ['Amber'],
  'LNG Carrier': ['Frost'],
  'Ro-Ro': ['Star'],
  'General Cargo': ['Pioneer'],
};

const OWNERS_BY_PREFIX = {
  Example: 'Example Bulk Lines',
  Sample: 'Sample Shipping',
  Fictional: 'Fictional Marine',
};

export const VESSELS = Object.entries(VESSEL_NAMES_BY_TYPE).flatMap(([vesselType, names]) =>
  Object.entries(OWNERS_BY_PREFIX).flatMap(([prefix, company]) =>
    names.map((name) => ({ vesselName: `${prefix} ${name}`, vesselType, company })),
  ),
);
