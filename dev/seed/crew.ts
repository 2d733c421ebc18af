import { listUsualDocuments } from '@berthbook/domain/catalogues/usual-documents';
import { shiftByDays, type IsoDate } from '@berthbook/domain/dates/iso-date';
import type { ApplicationStep } from '@berthbook/domain/rules/application-steps';
import type { AssignmentFields } from '@berthbook/domain/schemas/assignment';
import { documentFieldsSchema, type DocumentFields } from '@berthbook/domain/schemas/document';
import type { ProfileUpdate } from '@berthbook/domain/schemas/profile';
import { buildAssignments, buildDocuments } from './seafarer-career';

export const HOME_PORTS = {
  Philippines: 'Manila',
  India: 'Kochi',
  Indonesia: 'Surabaya',
  Ukraine: 'Odesa',
  Poland: 'Gdynia',
  Croatia: 'Split',
  Romania: 'Constanța',
  Vietnam: 'Haiphong',
};

/** An `applicant` applies for a community job without being a member. A step applies for the job of that rank. */
export type CrewRow = [
  fullName: string,
  rank: string,
  nationality: keyof typeof HOME_PORTS,
  relation: 'member' | 'requester' | 'applicant',
  applicationStep?: 'submit' | ApplicationStep,
];

export const CREW_ROWS: CrewRow[] = [
  ['Andrzej Wzór', 'Master', 'Poland', 'member'],
  ['Vikram Sample', 'Master', 'India', 'member'],
  ['Olena Zrazok', 'Chief Officer', 'Ukraine', 'member', 'shortlist'],
  ['Šime Primjer', 'Chief Officer', 'Croatia', 'member', 'submit'],
  ['José Ejemplo', 'Second Officer', 'Philippines', 'member', 'submit'],
  ['Ananya Example', 'Second Officer', 'India', 'member', 'shortlist'],
  ['Ștefan Exemplu', 'Second Officer', 'Romania', 'member', 'view'],
  ['Dewi Contoh', 'Second Officer', 'Indonesia', 'member', 'reject'],
  ['Taras Pryklad', 'Second Officer', 'Ukraine', 'member', 'withdraw'],
  ['Minh Ví Dụ', 'Third Officer', 'Vietnam', 'member'],
  ['Liwayway Halimbawa', 'Deck Cadet', 'Philippines', 'member'],
  ['Dmytro Specimen', 'Chief Engineer', 'Ukraine', 'member', 'view'],
  ['Rajesh Fictional', 'Chief Engineer', 'India', 'member', 'submit'],
  ['Luka Uzorak', 'Second Engineer', 'Croatia', 'member'],
  ['Budi Sampel', 'Third Engineer', 'Indonesia', 'member'],
  ['Ioana Mostră', 'Fourth Engineer', 'Romania', 'member'],
  ['Kasia Próbka', 'Electro-Technical Officer', 'Poland', 'member'],
  ['Rogelio Muestra', 'Bosun', 'Philippines', 'member'],
  ['Niño Sample', 'Able Seafarer', 'Philippines', 'member', 'offer'],
  ['Agus Example', 'Able Seafarer', 'Indonesia', 'member', 'submit'],
  ['Tuấn Specimen', 'Ordinary Seafarer', 'Vietnam', 'member'],
  ['Suresh Namuna', 'Fitter', 'India', 'member'],
  ['Efren Fictional', 'Motorman', 'Philippines', 'member'],
  ['Wayan Specimen', 'Chief Cook', 'Indonesia', 'member', 'accept'],
  ['Paolo Example', 'Messman', 'Philippines', 'requester'],
  ['Iryna Sample', 'Third Officer', 'Ukraine', 'requester'],
  ['Arjun Specimen', 'Engine Cadet', 'India', 'requester'],
  ['Mihai Fictional', 'Chief Engineer', 'Romania', 'applicant', 'submit'],
];

const COMMON_DOCUMENT_TYPES = ['Passport', "Seaman's Book", 'Medical Fitness Certificate', 'Basic Training'];

interface CrewRecord {
  profile: ProfileUpdate;
  documents: DocumentFields[];
  assignments: AssignmentFields[];
}

/** The usual certificates of `rank`. Every third `index` lacks the last one, so that some applicants have a gap. */
function buildRankCertificates(rank: string, index: number, today: IsoDate): DocumentFields[] {
  return listUsualDocuments(rank)
    .filter((type) => !COMMON_DOCUMENT_TYPES.includes(type))
    .slice(0, index % 3 === 0 ? -1 : undefined)
    .map((type, typeIndex) =>
      documentFieldsSchema.parse({
        category: 'certificate',
        type,
        title: type,
        number: `SPEC-${3001 + typeIndex}`,
        issuer: 'Example Maritime Authority',
        issueDate: shiftByDays(today, typeIndex * 40 - 900),
        expiryDate: shiftByDays(today, typeIndex * 40 + 925),
      }),
    );
}

/** `index` varies the dates, so that documents expire at different times and sea time differs. */
export function buildCrewRecord([, rank, nationality]: CrewRow, index: number, today: IsoDate): CrewRecord {
  return {
    profile: {
      rank,
      nationality,
      homePort: HOME_PORTS[nationality],
      dob: shiftByDays(today, -(/Master|Chief/.test(rank) ? 15_000 : 9000) - index * 130),
      phone: `+12025550${110 + index}`,
      languages: ['English'],
    },
    documents: buildDocuments(shiftByDays(today, index * 23 - 60))
      .filter(({ type }) => COMMON_DOCUMENT_TYPES.includes(type))
      .concat(buildRankCertificates(rank, index, today))
      .map((fields) => ({ ...fields, number: `${fields.number}-${index + 1}` })),
    assignments: buildAssignments(shiftByDays(today, 100 - index * 6))
      .slice(-3 - (index % 3), index % 2 === 0 ? undefined : -1)
      .map((fields) => ({ ...fields, rank, description: '' })),
  };
}
