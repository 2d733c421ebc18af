import { randomUUID } from 'node:crypto';
import { DOCUMENT_TYPES } from '@berthbook/domain/catalogues/document-types';
import { listUsualDocuments } from '@berthbook/domain/catalogues/usual-documents';
import { shiftByDays, type IsoDate } from '@berthbook/domain/dates/iso-date';
import type { Assignment } from '@berthbook/domain/schemas/assignment';
import { DEFAULT_ALERT_LEAD_DAYS, type DocumentFields } from '@berthbook/domain/schemas/document';
import type { Profile } from '@berthbook/domain/schemas/profile';
import { toSearchKey } from '@berthbook/domain/text';
import { HOME_PORTS } from '../crew';
import type { Random } from './random';
import { CREW_COMPLEMENT, FAMILY_NAMES, ORIGINS, PREVIOUS_RANKS, VESSELS } from './value-pools';

const VALIDITY_DAYS = 5 * 365;

const RANK_SPECIFIC_TYPE_PATTERN =
  /^(CoC|GMDSS|ECDIS|Radar|Medical Care|Advanced .* Tanker)|Officer|Resource Management|Rating|Able Seafarer|Cook/;
/** The document types that a seafarer of any rank may hold. */
const GENERAL_TYPES = DOCUMENT_TYPES.entries
  .map(({ name }) => name)
  .filter((name) => !RANK_SPECIFIC_TYPE_PATTERN.test(name));

export interface GeneratedMember {
  email: string;
  profile: Pick<Profile, 'fullName' | 'rank' | 'nationality' | 'homePort' | 'dob' | 'availableFrom'>;
  documents: (DocumentFields & { id: string })[];
  assignments: Pick<
    Assignment,
    'id' | 'vesselName' | 'vesselType' | 'company' | 'rank' | 'signOn' | 'signOff' | 'plannedSignOff'
  >[];
}

interface CrewSize {
  memberCount: number;
  documentsPerMember: number;
  assignmentsPerMember: number;
}

export function buildDocument(
  type: string,
  expiryDate: IsoDate,
  serialNumber: number,
): GeneratedMember['documents'][number] {
  return {
    id: randomUUID(),
    category: DOCUMENT_TYPES.findEntry(type)?.category ?? 'other',
    type,
    title: type,
    number: `SPEC-${serialNumber}`,
    issuer: 'Example Maritime Authority',
    issueDate: shiftByDays(expiryDate, -VALIDITY_DAYS),
    expiryDate,
    alertLeadDays: DEFAULT_ALERT_LEAD_DAYS,
    replacesId: null,
    isArchived: false,
  };
}

/** A few of `usualTypes` are missing or about to expire. One document is the renewed predecessor of another. */
function generateDocuments(
  { drawInteger, drawBoolean, drawItem }: Random,
  usualTypes: string[],
  documentCount: number,
  today: IsoDate,
): GeneratedMember['documents'] {
  const currentCount = documentCount - 1;
  const types = new Set(usualTypes.filter(() => drawBoolean(98)).slice(0, currentCount));
  while (types.size < Math.min(currentCount, GENERAL_TYPES.length)) types.add(drawItem(GENERAL_TYPES));

  const documents = [...types].map((type) => {
    const daysToExpiry = drawBoolean(3) ? drawInteger(-5, 240) : drawInteger(240, VALIDITY_DAYS);
    return buildDocument(type, shiftByDays(today, daysToExpiry), drawInteger(100_000, 999_999));
  });
  const renewal = drawItem(documents);
  const predecessor = buildDocument(renewal.type, renewal.issueDate ?? today, drawInteger(10_000, 99_999));
  renewal.replacesId = predecessor.id;
  return [...documents, predecessor];
}

/** Newest first. About half of all members are on board today. */
function generateAssignments(
  { drawInteger, drawItem }: Random,
  currentRank: string,
  assignmentCount: number,
  today: IsoDate,
): GeneratedMember['assignments'] {
  const contractsInRank = drawInteger(1, assignmentCount);
  const assignments: GeneratedMember['assignments'] = [];
  let contractEnd = shiftByDays(today, drawInteger(-120, 120));

  for (let index = 0; index < assignmentCount; index++) {
    const signOn = shiftByDays(contractEnd, -drawInteger(120, 320));
    const hasEnded = contractEnd < today;
    assignments.push({
      id: randomUUID(),
      ...drawItem(VESSELS),
      rank: index < contractsInRank ? currentRank : (PREVIOUS_RANKS[currentRank] ?? currentRank),
      signOn,
      signOff: hasEnded ? contractEnd : null,
      plannedSignOff: hasEnded ? null : contractEnd,
    });
    contractEnd = shiftByDays(signOn, -drawInteger(30, 120));
  }
  return assignments;
}

/** Everything but the record ids is determined by `random`. */
export function* generateMembers(random: Random, size: CrewSize, today: IsoDate): Generator<GeneratedMember> {
  const { drawInteger, drawBoolean, drawItem } = random;
  for (let index = 0; index < size.memberCount; index++) {
    const { nationality, givenNames } = drawItem(ORIGINS);
    const names = [drawItem<string>(givenNames), drawItem(FAMILY_NAMES), drawItem(FAMILY_NAMES)];
    const rank = drawItem(CREW_COMPLEMENT);
    const assignments = generateAssignments(random, rank, size.assignmentsPerMember, today);
    const usualTypes = new Set(
      assignments.slice(0, 3).flatMap(({ vesselType }) => listUsualDocuments(rank, vesselType)),
    );
    const leaveStart = assignments[0]?.plannedSignOff ?? today;

    yield {
      email: `${names.slice(0, 2).map(toSearchKey).join('.')}.${index + 1}@example.com`,
      profile: {
        fullName: [...new Set(names)].join(' '),
        rank,
        nationality,
        homePort: HOME_PORTS[nationality],
        dob: shiftByDays(assignments.at(-1)?.signOn ?? today, -drawInteger(19 * 365, 40 * 365)),
        availableFrom: drawBoolean(30) ? shiftByDays(leaveStart, drawInteger(1, 75)) : null,
      },
      documents: generateDocuments(random, [...usualTypes], size.documentsPerMember, today),
      assignments,
    };
  }
}
