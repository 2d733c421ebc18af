import { shiftByMonths, type IsoDate } from '../dates/iso-date';
import type { Application } from '../schemas/application';
import { assignmentFieldsSchema, type AssignmentFields } from '../schemas/assignment';
import { toSearchKey } from '../text';
import type { AcceptedBerth } from './availability';
import type { ShipAssignment } from './current-ship';

export function toAcceptedBerth(
  { id, jobTitle, jobTerms, profileSnapshotAt }: Application,
  assignments: readonly ShipAssignment[],
): AcceptedBerth {
  return {
    ...jobTerms,
    title: jobTitle,
    appliedOn: profileSnapshotAt.slice(0, 'YYYY-MM-DD'.length),
    hasAssignment: assignments.some((assignment) => assignment.id === id),
  };
}

/** The job's title stands in for a vessel that the company has not named. */
export function buildAssignmentFields(
  { jobTitle, jobTerms, accountName }: Application,
  today: IsoDate,
): AssignmentFields {
  const { vesselName, vesselType, rank, flag, joiningDate, durationMonths } = jobTerms;
  const signOn = joiningDate ?? today;
  return assignmentFieldsSchema.parse({
    vesselName: vesselName ?? jobTitle,
    vesselType,
    rank,
    flag,
    company: accountName,
    signOn,
    plannedSignOff: durationMonths && shiftByMonths(signOn, durationMonths),
  });
}

/** Also matches by vessel and sign-on date: a typed or recreated assignment does not have the application's id. */
export function isBerthRecorded(
  application: Application,
  assignments: readonly ShipAssignment[],
  today: IsoDate,
): boolean {
  const { vesselName, joiningDate } = application.jobTerms;
  const vesselKey = toSearchKey(vesselName ?? application.jobTitle);
  return assignments.some(
    (assignment) =>
      assignment.id === application.id ||
      (assignment.signOn === (joiningDate ?? today) && toSearchKey(assignment.vesselName) === vesselKey),
  );
}
