import { RANKS } from '../catalogues/ranks';
import { VESSEL_TYPES } from '../catalogues/vessel-types';
import type { Job, JobFilter } from '../schemas/job';

/** Compares catalogue entries, so that `C/O` matches Chief Officer. An empty filter matches every job. */
export function matchesJobFilter(
  job: Pick<Job, 'rank' | 'vesselType'>,
  { rank, vesselType }: JobFilter,
): boolean {
  return (
    (!rank || RANKS.resolveKey(job.rank) === RANKS.resolveKey(rank)) &&
    (!vesselType || VESSEL_TYPES.resolveKey(job.vesselType) === VESSEL_TYPES.resolveKey(vesselType))
  );
}
