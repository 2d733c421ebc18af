import { DOCUMENT_TYPES } from '../catalogues/document-types';
import { isRankAmong, RANKS } from '../catalogues/ranks';
import { findRankTicket, listUsualDocuments, SENIOR_OFFICERS } from '../catalogues/usual-documents';
import { listCreditedVesselTypeKeys } from '../catalogues/vessel-types';
import { countDaysInclusive, shiftByMonths, type IsoDate } from '../dates/iso-date';
import type { FitCheck, Requirements } from '../schemas/fit';
import type { Job } from '../schemas/job';
import {
  getContractPeriod,
  listAvailabilityGaps,
  type AvailabilityFacts,
  type ContractTerms,
} from './availability';
import type { ShipAssignment } from './current-ship';
import { partitionByArchived, type ArchivableDocument } from './document-archive';
import {
  findCoveringDocument,
  indexDocumentsByType,
  listCoverageOptions,
  type HeldDocument,
} from './document-coverage';
import { toServiceDuration } from './sea-months';
import type { SeaService } from './sea-time';
import { computeServedSpans } from './service-spans';

const PASSPORT_MARGIN_MONTHS = 6;
const USUAL_MONTHS_IN_RANK = 12;
const USUAL_MONTHS_ON_VESSEL_TYPE = 6;

export type FitJob = ContractTerms & Pick<Job, 'rank' | 'vesselType' | 'requirements'>;

/** What the comparison needs of a seafarer. The app takes it from the record, and the server from SQL sums. */
export interface FitFacts extends AvailabilityFacts {
  /** Without archived documents. */
  currentDocuments: readonly (HeldDocument & { id: string })[];
  servedDaysInRank: number;
  servedDaysOnVesselType: number;
}

interface FitRecord extends AvailabilityFacts {
  documents: readonly (HeldDocument & ArchivableDocument)[];
  assignments: readonly (ShipAssignment & SeaService)[];
}

/** Ranks without a ticket are entry ranks, and ask for no experience. */
export function suggestRequirements(rank: string, vesselType: string): Requirements {
  return {
    documents: listUsualDocuments(rank, vesselType),
    monthsInRank: findRankTicket(rank) ? USUAL_MONTHS_IN_RANK : null,
    monthsOnVesselType: isRankAmong(rank, SENIOR_OFFICERS) ? USUAL_MONTHS_ON_VESSEL_TYPE : null,
  };
}

export function collectFitFacts({ documents, ...record }: FitRecord, job: FitJob, today: IsoDate): FitFacts {
  const spans = computeServedSpans(record.assignments, today);
  const vesselTypeKeys = listCreditedVesselTypeKeys(job.vesselType);

  function sumServedDays(isCounted: (assignment: SeaService) => boolean): number {
    return spans
      .filter(({ assignment }) => isCounted(assignment))
      .reduce((sum, { start, end }) => sum + countDaysInclusive(start, end), 0);
  }

  return {
    ...record,
    currentDocuments: partitionByArchived(documents).current,
    servedDaysInRank: sumServedDays(({ rank }) => RANKS.resolveKey(rank) === RANKS.resolveKey(job.rank)),
    servedDaysOnVesselType: sumServedDays(({ vesselType }) =>
      listCreditedVesselTypeKeys(vesselType).some((key) => vesselTypeKeys.includes(key)),
    ),
  };
}

function checkDocument(
  subject: string,
  document: FitFacts['currentDocuments'][number] | undefined,
  requiredUntil: IsoDate,
): FitCheck {
  if (!document) return { reason: 'documentMissing', isMet: false, subject };
  if (document.expiryDate === null || document.expiryDate >= requiredUntil)
    return { reason: 'documentHeld', isMet: true, subject };
  return {
    reason: 'documentLapses',
    isMet: false,
    subject,
    recordId: document.id,
    date: document.expiryDate,
  };
}

function checkService(
  reason: 'rankService' | 'vesselService',
  subject: string,
  servedDays: number,
  requiredMonths: number | null,
): FitCheck[] {
  const servedMonths = toServiceDuration(servedDays).months;
  return requiredMonths
    ? [{ reason, isMet: servedMonths >= requiredMonths, subject, servedMonths, requiredMonths }]
    : [];
}

/** Returns the function that compares one seafarer with `job`, so that a search prepares the job only once. */
export function createFitChecker(job: FitJob, today: IsoDate): (facts: FitFacts) => FitCheck[] {
  const { documents, monthsInRank, monthsOnVesselType } = job.requirements;
  const contract = getContractPeriod(job, today);
  const documentRequirements = documents.map((type) => ({
    type,
    options: listCoverageOptions(type),
    requiredUntil:
      DOCUMENT_TYPES.resolveName(type) === 'Passport'
        ? shiftByMonths(contract.end, PASSPORT_MARGIN_MONTHS)
        : contract.end,
  }));

  return (facts) => {
    const documentsByKey = indexDocumentsByType(facts.currentDocuments);
    const availabilityChecks = listAvailabilityGaps(facts, contract, today);
    if (availabilityChecks.length === 0) availabilityChecks.push({ reason: 'available', isMet: true });
    return [
      ...availabilityChecks,
      ...checkService('rankService', job.rank, facts.servedDaysInRank, monthsInRank),
      ...checkService('vesselService', job.vesselType, facts.servedDaysOnVesselType, monthsOnVesselType),
      ...documentRequirements.map(({ type, options, requiredUntil }) =>
        checkDocument(type, findCoveringDocument(options, documentsByKey), requiredUntil),
      ),
    ];
  };
}

export function listGaps(checks: readonly FitCheck[]): FitCheck[] {
  return checks.filter(({ isMet }) => !isMet);
}
