import { shiftByMonths, type IsoDate } from '../dates/iso-date';
import type { Application } from '../schemas/application';
import { assignmentFieldsSchema, type AssignmentFields } from '../schemas/assignment';
import type { AcceptedBerth } from './availability';

export function toAcceptedBerth({ jobTitle, jobTerms, profileSnapshotAt }: Application): AcceptedBerth {
  return { ...jobTerms, title: jobTitle, appliedOn: profileSnapshotAt.slice(0, 'YYYY-MM-DD'.length) };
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
