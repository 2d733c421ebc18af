import {
  countDaysBetween,
  countDaysInclusive,
  shiftByDays,
  shiftByMonths,
  type IsoDate,
} from '../dates/iso-date';
import type { Assignment } from '../schemas/assignment';
import { toSearchKey } from '../text';
import { compareByExpiry, type Expiry } from './document-status';
import { isOnBoard, sortNewestFirst, UNBOUNDED_END_DATE, type ServicePeriod } from './service-spans';

/** MLC 2006 allows at most this long on board at a stretch. */
export const MAX_MONTHS_ON_BOARD = 11;
const LIMIT_WARNING_DAYS = 30;

export type ShipAssignment = ServicePeriod & Pick<Assignment, 'vesselName' | 'plannedSignOff'>;

export interface CurrentShip<Item> {
  assignment: Item;
  daysOnBoard: number;
  /** Null when no sign-off is planned. It lies in the past when the relief is overdue. */
  signOffDate: IsoDate | null;
  /** The last day within `MAX_MONTHS_ON_BOARD`. */
  limitDate: IsoDate;
  isNearLimit: boolean;
}

/** A promotion on board starts a new assignment, but not a new stay. */
function findStay(
  assignment: ShipAssignment,
  newestFirst: ShipAssignment[],
): { start: IsoDate; lastAssignment: ShipAssignment } {
  const vesselKey = toSearchKey(assignment.vesselName);
  const sameVessel = newestFirst.filter(({ vesselName }) => toSearchKey(vesselName) === vesselKey);
  const reachesDate = ({ signOff }: ShipAssignment, date: IsoDate): boolean =>
    signOff === null || shiftByDays(signOff, 1) >= date;

  let start = assignment.signOn;
  for (const other of sameVessel) {
    if (other.signOn < start && reachesDate(other, start)) start = other.signOn;
  }
  let lastAssignment = assignment;
  for (const other of sameVessel.reverse()) {
    const endsLater = (other.signOff ?? UNBOUNDED_END_DATE) > (lastAssignment.signOff ?? UNBOUNDED_END_DATE);
    if (endsLater && reachesDate(lastAssignment, other.signOn)) lastAssignment = other;
  }
  return { start, lastAssignment };
}

export function findCurrentShip<Item extends ShipAssignment>(
  assignments: readonly Item[],
  today: IsoDate,
): CurrentShip<Item> | null {
  const newestFirst = sortNewestFirst(assignments);
  const assignment = newestFirst.find((item) => isOnBoard(item, today));
  if (!assignment) return null;

  const { start, lastAssignment } = findStay(assignment, newestFirst);
  const signOffDate = lastAssignment.signOff ?? lastAssignment.plannedSignOff;
  const limitDate = shiftByDays(shiftByMonths(start, MAX_MONTHS_ON_BOARD), -1);
  const isNearLimit =
    countDaysBetween(today, limitDate) <= LIMIT_WARNING_DAYS ||
    (signOffDate !== null && signOffDate > limitDate);
  return { assignment, daysOnBoard: countDaysInclusive(start, today), signOffDate, limitDate, isNearLimit };
}

export function listDocumentsLapsingBefore<Item extends Pick<Expiry, 'expiryDate'>>(
  currentDocuments: readonly Item[],
  date: IsoDate,
): Item[] {
  return currentDocuments
    .filter(({ expiryDate }) => expiryDate !== null && expiryDate < date)
    .sort(compareByExpiry);
}
