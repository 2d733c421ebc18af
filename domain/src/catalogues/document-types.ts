import { createCatalogue, type Catalogue } from './catalogue';

export const DOCUMENT_CATEGORIES = ['certificate', 'travel', 'other'] as const;
export type DocumentCategory = (typeof DOCUMENT_CATEGORIES)[number];

const DOCUMENT_TYPE_ENTRIES = [
  { name: 'Passport', category: 'travel', aliases: [] },
  { name: "Seaman's Book", category: 'travel', aliases: ['CDC', 'SIRB', 'Discharge Book', 'Seaman Book'] },
  { name: "Seafarer's Identity Document", category: 'travel', aliases: ['SID', "Seafarer's ID"] },
  { name: 'US C1/D Visa', category: 'travel', aliases: ['C1/D', 'US Visa'] },
  { name: 'Schengen Visa', category: 'travel', aliases: ['Schengen'] },
  { name: 'Visa', category: 'travel', aliases: [] },
  { name: 'Yellow Fever Vaccination', category: 'travel', aliases: ['Yellow Fever'] },
  {
    name: 'CoC Deck Watch Officer',
    category: 'certificate',
    aliases: ['OOW', 'Officer of the Watch', 'Certificate of Competency Deck Watch Officer', 'II/1'],
  },
  {
    name: 'CoC Chief Mate',
    category: 'certificate',
    aliases: ['Chief Mate CoC', 'Certificate of Competency Chief Mate'],
  },
  {
    name: 'CoC Master',
    category: 'certificate',
    aliases: ['Master CoC', 'Master Mariner', 'Certificate of Competency Master'],
  },
  {
    name: 'CoC Engine Watch Officer',
    category: 'certificate',
    aliases: ['EOOW', 'Certificate of Competency Engine Watch Officer', 'III/1'],
  },
  {
    name: 'CoC Second Engineer',
    category: 'certificate',
    aliases: ['Second Engineer CoC', 'Certificate of Competency Second Engineer'],
  },
  {
    name: 'CoC Chief Engineer',
    category: 'certificate',
    aliases: ['Chief Engineer CoC', 'Certificate of Competency Chief Engineer'],
  },
  {
    name: 'CoC Electro-Technical Officer',
    category: 'certificate',
    aliases: ['ETO CoC', 'Certificate of Competency ETO', 'III/6'],
  },
  {
    name: 'Medical Fitness Certificate',
    category: 'certificate',
    aliases: ['Medical', 'Medical Certificate', 'Medical Fitness', 'ENG1', 'I/9'],
  },
  { name: 'Pre-Employment Medical', category: 'other', aliases: ['PEME'] },
  {
    name: 'Basic Training',
    category: 'certificate',
    aliases: [
      'BT',
      'BST',
      'Basic Safety Training',
      'STCW Basic Training',
      'STCW Basic Safety Training',
      'VI/1',
    ],
  },
  { name: 'Personal Survival Techniques', category: 'certificate', aliases: ['PST'] },
  { name: 'Fire Prevention and Fire Fighting', category: 'certificate', aliases: ['FPFF'] },
  { name: 'Elementary First Aid', category: 'certificate', aliases: ['EFA'] },
  { name: 'Personal Safety and Social Responsibilities', category: 'certificate', aliases: ['PSSR'] },
  { name: 'Security Awareness', category: 'certificate', aliases: [] },
  { name: 'Designated Security Duties', category: 'certificate', aliases: ['SDSD'] },
  { name: 'Ship Security Officer', category: 'certificate', aliases: ['SSO', 'VI/5'] },
  {
    name: 'Survival Craft and Rescue Boats',
    category: 'certificate',
    aliases: ['PSCRB', 'SCRB', 'Survival Craft'],
  },
  { name: 'Fast Rescue Boats', category: 'certificate', aliases: ['FRB', 'Fast Rescue Boat'] },
  { name: 'Advanced Fire Fighting', category: 'certificate', aliases: ['AFF', 'VI/3'] },
  { name: 'Medical First Aid', category: 'certificate', aliases: ['MEFA'] },
  { name: 'Medical Care', category: 'certificate', aliases: ['MECA'] },
  { name: 'GMDSS Restricted Operator', category: 'certificate', aliases: ['ROC', 'GMDSS ROC'] },
  { name: 'GMDSS General Operator', category: 'certificate', aliases: ['GOC', 'GMDSS GOC'] },
  { name: 'ECDIS', category: 'certificate', aliases: [] },
  { name: 'Radar and ARPA', category: 'certificate', aliases: ['Radar', 'ARPA'] },
  { name: 'Bridge Resource Management', category: 'certificate', aliases: ['BRM'] },
  { name: 'Engine Resource Management', category: 'certificate', aliases: ['ERM'] },
  { name: 'High Voltage', category: 'certificate', aliases: [] },
  { name: 'Deck Watch Rating', category: 'certificate', aliases: ['II/4'] },
  { name: 'Able Seafarer Deck', category: 'certificate', aliases: ['II/5'] },
  { name: 'Engine Watch Rating', category: 'certificate', aliases: ['III/4'] },
  { name: 'Able Seafarer Engine', category: 'certificate', aliases: ['III/5'] },
  { name: 'Electro-Technical Rating', category: 'certificate', aliases: ['ETR', 'III/7'] },
  { name: 'Basic Oil and Chemical Tanker', category: 'certificate', aliases: [] },
  { name: 'Advanced Oil Tanker', category: 'certificate', aliases: [] },
  { name: 'Advanced Chemical Tanker', category: 'certificate', aliases: [] },
  { name: 'Basic Gas Tanker', category: 'certificate', aliases: [] },
  { name: 'Advanced Gas Tanker', category: 'certificate', aliases: [] },
  { name: 'Crowd and Crisis Management', category: 'certificate', aliases: ['V/2'] },
  { name: 'IGF Code Training', category: 'certificate', aliases: ['IGF', 'V/3'] },
  { name: 'Polar Waters Training', category: 'certificate', aliases: ['Polar Code', 'V/4'] },
  { name: "Ship's Cook Certificate", category: 'certificate', aliases: ["Ship's Cook"] },
  { name: 'Flag Endorsement', category: 'certificate', aliases: ['I/10'] },
  { name: 'Employment Agreement', category: 'other', aliases: ['SEA', 'Contract'] },
  { name: 'Sea Service Testimonial', category: 'other', aliases: ['Testimonial', 'Reference Letter'] },
] as const;

export type DocumentTypeName = (typeof DOCUMENT_TYPE_ENTRIES)[number]['name'];

export const DOCUMENT_TYPES: Catalogue<(typeof DOCUMENT_TYPE_ENTRIES)[number]> =
  createCatalogue(DOCUMENT_TYPE_ENTRIES);
