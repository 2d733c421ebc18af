import { RANKS } from '@berthbook/domain/catalogues/ranks';
import { LIMITS } from '@berthbook/domain/limits';
import type { AssignmentFields } from '@berthbook/domain/schemas/assignment';
import { toSearchKey } from '@berthbook/domain/text';
import { hashFields } from '../../../core/records/owned-records';

export type RowRejection = 'id_conflict' | 'open_assignment_exists' | 'assignment_limit';
type RowOutcome = 'new' | 'duplicate' | RowRejection;

function buildSignOnKey({ vesselName, signOn }: AssignmentFields): string {
  return `${toSearchKey(vesselName)} ${signOn}`;
}

function buildServiceKey(fields: AssignmentFields): string {
  return `${buildSignOnKey(fields)} ${fields.signOff} ${RANKS.resolveKey(fields.rank)}`;
}

/**
 * Returns a stateful function to call once per row, in order. A stored assignment is matched by vessel,
 * dates and rank, so editing its other fields does not make the same file add it again.
 */
export function createRowClassifier(stored: AssignmentFields[]): (fields: AssignmentFields) => RowOutcome {
  const storedServiceKeys = new Set(stored.map(buildServiceKey));
  const storedSignOnKeys = new Set(stored.map(buildSignOnKey));
  const newRowHashes = new Set<string>();
  let hasOpenAssignment = stored.some(({ signOff }) => signOff === null);

  return (fields) => {
    const hash = hashFields(fields);
    if (newRowHashes.has(hash) || storedServiceKeys.has(buildServiceKey(fields))) return 'duplicate';
    if (storedSignOnKeys.has(buildSignOnKey(fields))) return 'id_conflict';
    if (fields.signOff === null && hasOpenAssignment) return 'open_assignment_exists';
    if (stored.length + newRowHashes.size >= LIMITS.assignmentsPerSeafarer) return 'assignment_limit';
    newRowHashes.add(hash);
    hasOpenAssignment ||= fields.signOff === null;
    return 'new';
  };
}
