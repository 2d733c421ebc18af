import { getLaterDate, shiftByMonths, type IsoDate } from '../dates/iso-date';
import type { FitCheck } from '../schemas/fit';
import type { Job } from '../schemas/job';
import { MAX_MONTHS_ON_BOARD, type ShipAssignment } from './current-ship';
import { UNBOUNDED_END_DATE } from './service-spans';

export type ContractTerms = Pick<Job, 'joiningDate' | 'durationMonths'>;

export interface ContractPeriod {
  start: IsoDate;
  end: IsoDate;
}

export interface AcceptedBerth extends ContractTerms {
  title: string;
  appliedOn: IsoDate;
  /** Whether the seafarer has created the assignment from this berth. */
  hasAssignment: boolean;
}

export interface AvailabilityFacts {
  availableFrom: IsoDate | null;
  /** Those that ended before today may be left out. */
  assignments: readonly ShipAssignment[];
  /** This company's other jobs whose offer the seafarer accepted. */
  acceptedBerths: readonly AcceptedBerth[];
}

/** A job without a joining date starts today, and one without a duration ends when it starts. */
export function getContractPeriod(
  { joiningDate, durationMonths }: ContractTerms,
  today: IsoDate,
): ContractPeriod {
  const start = joiningDate ?? today;
  return {
    start: getLaterDate(start, today),
    end: getLaterDate(shiftByMonths(start, durationMonths ?? 0), today),
  };
}

/** Signing off one ship and joining the next on the same day is no conflict. */
function overlapsContract(start: IsoDate, end: IsoDate, contract: ContractPeriod): boolean {
  return end > contract.start && (start < contract.end || start <= contract.start);
}

function checkAssignment(assignment: ShipAssignment, contract: ContractPeriod, today: IsoDate): FitCheck[] {
  const { id: recordId, vesselName: subject, signOn, signOff, plannedSignOff } = assignment;
  // A planned sign-off that has passed says nothing about when the seafarer will be relieved.
  const date = signOff ?? (plannedSignOff !== null && plannedSignOff >= today ? plannedSignOff : null);
  if (!overlapsContract(signOn, date ?? UNBOUNDED_END_DATE, contract)) return [];
  return [
    date
      ? { reason: 'onBoard', isMet: false, subject, recordId, date }
      : { reason: 'onBoardOpenEnded', isMet: false, subject, recordId },
  ];
}

function checkAcceptedBerth(
  { title, joiningDate, durationMonths, appliedOn, hasAssignment }: AcceptedBerth,
  contract: ContractPeriod,
): FitCheck[] {
  // The assignment's dates supersede the job's, so an early sign-off makes the seafarer available.
  if (hasAssignment) return [];
  const start = joiningDate ?? appliedOn;
  const end = shiftByMonths(start, durationMonths ?? MAX_MONTHS_ON_BOARD);
  return overlapsContract(start, end, contract) ? [{ reason: 'accepted', isMet: false, subject: title }] : [];
}

export function listAvailabilityGaps(
  { availableFrom, assignments, acceptedBerths }: AvailabilityFacts,
  contract: ContractPeriod,
  today: IsoDate,
): FitCheck[] {
  const gaps = [
    ...assignments.flatMap((assignment) => checkAssignment(assignment, contract, today)),
    ...acceptedBerths.flatMap((berth) => checkAcceptedBerth(berth, contract)),
  ];
  if (availableFrom !== null && availableFrom > contract.start)
    gaps.push({ reason: 'availableLater', isMet: false, date: availableFrom });
  return gaps;
}
