import { getEarlierDate, getLaterDate, shiftByDays, type IsoDate } from '../dates/iso-date';
import { compareStrings, toSearchKey } from '../text';

export interface ServicePeriod {
  id: string;
  signOn: IsoDate;
  signOff: IsoDate | null;
}

/** Consecutive days, both ends included, that are credited to one assignment. */
export interface ServiceSpan<Period> {
  assignment: Period;
  start: IsoDate;
  end: IsoDate;
}

/** Sorts after every date that a schema accepts. */
export const UNBOUNDED_END_DATE: IsoDate = '2999-12-31';

/** Ascending precedence: the later sign-on, then the shorter assignment, so that both keep some days. */
function compareByPrecedence(first: ServicePeriod, second: ServicePeriod): number {
  return (
    compareStrings(first.signOn, second.signOn) ||
    compareStrings(second.signOff ?? UNBOUNDED_END_DATE, first.signOff ?? UNBOUNDED_END_DATE) ||
    compareStrings(first.id, second.id)
  );
}

export function sortNewestFirst<Period extends ServicePeriod>(assignments: readonly Period[]): Period[] {
  return [...assignments].sort(compareByPrecedence).reverse();
}

/**
 * Splits assignments into non-overlapping spans in date order. A day in two assignments goes to the one that
 * signed on later. An assignment without `signOff` ends on `openEndDate`.
 */
export function computeServiceSpans<Period extends ServicePeriod>(
  assignments: readonly Period[],
  openEndDate: IsoDate,
): ServiceSpan<Period>[] {
  const sortedAssignments = [...assignments].sort(compareByPrecedence);
  const spans: ServiceSpan<Period>[] = [];
  const startedStack: Period[] = [];

  function creditRange(rangeStart: IsoDate, rangeEnd: IsoDate): void {
    let start = rangeStart;
    while (start <= rangeEnd) {
      const assignment = startedStack.at(-1);
      if (!assignment) return;
      const end = getEarlierDate(assignment.signOff ?? openEndDate, rangeEnd);
      if (end < start) {
        startedStack.pop();
      } else {
        spans.push({ assignment, start, end });
        start = shiftByDays(end, 1);
      }
    }
  }

  sortedAssignments.forEach((assignment, index) => {
    const nextAssignment = sortedAssignments[index + 1];
    startedStack.push(assignment);
    creditRange(
      assignment.signOn,
      nextAssignment ? shiftByDays(nextAssignment.signOn, -1) : UNBOUNDED_END_DATE,
    );
  });
  return spans;
}

/** The spans of `computeServiceSpans` without the days after `today`. */
export function computeServedSpans<Period extends ServicePeriod>(
  assignments: readonly Period[],
  today: IsoDate,
): ServiceSpan<Period>[] {
  return computeServiceSpans(assignments, today)
    .filter(({ start }) => start <= today)
    .map((span) => ({ ...span, end: getEarlierDate(span.end, today) }));
}

/** The other assignments that share at least one day with `candidate`. */
export function findOverlappingAssignments<Period extends ServicePeriod>(
  candidate: ServicePeriod,
  assignments: readonly Period[],
  today: IsoDate,
): Period[] {
  const getEndDate = ({ signOn, signOff }: ServicePeriod): IsoDate => signOff ?? getLaterDate(signOn, today);
  return assignments.filter(
    (other) =>
      other.id !== candidate.id &&
      other.signOn <= getEndDate(candidate) &&
      candidate.signOn <= getEndDate(other),
  );
}

/** True when saving `candidate` would leave two assignments without `signOff`. */
export function conflictsWithOpenAssignment(
  candidate: ServicePeriod,
  assignments: readonly ServicePeriod[],
): boolean {
  return (
    candidate.signOff === null &&
    assignments.some((other) => other.id !== candidate.id && other.signOff === null)
  );
}

export function isOnBoard({ signOn, signOff }: ServicePeriod, date: IsoDate): boolean {
  return signOn <= date && (signOff === null || date <= signOff);
}

type VesselPeriod = ServicePeriod & { vesselName: string };

/** True when one assignment ends on the day that the other starts on the same vessel. */
export function isPromotionOnBoard(first: VesselPeriod, second: VesselPeriod): boolean {
  const isSameVessel = toSearchKey(first.vesselName) === toSearchKey(second.vesselName);
  return isSameVessel && (first.signOff === second.signOn || second.signOff === first.signOn);
}
