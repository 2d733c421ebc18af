import { expect, test } from 'vitest';
import { isBerthRecorded, toAcceptedBerth } from './accepted-berth';

const TODAY = '2027-03-05';
const APPLICATION = {
  id: 'application',
  jobTitle: 'Relief',
  profileSnapshotAt: '2027-02-01T10:00:00.000Z',
  jobTerms: { vesselName: 'Specimen Star', joiningDate: '2027-03-01', durationMonths: 4 },
};
const ASSIGNMENT = { id: 'other', vesselName: 'Specimen Star', signOn: '2026-03-01' };

test.each([
  [{}, false],
  [{ id: APPLICATION.id }, true],
  [{ vesselName: 'SPECIMEN STAR', signOn: '2027-03-01' }, true],
  [{ vesselName: 'Sample Trader', signOn: '2027-03-01' }, false],
])('isBerthRecorded with assignment fields %j is %s', (fields, expected) => {
  expect(isBerthRecorded(APPLICATION, [{ ...ASSIGNMENT, ...fields }], TODAY)).toBe(expected);
});

test.each([
  [APPLICATION.id, true],
  [ASSIGNMENT.id, false],
])('toAcceptedBerth with assignment id %s sets hasAssignment to %s', (id, expected) => {
  expect(toAcceptedBerth(APPLICATION, [{ ...ASSIGNMENT, id }]).hasAssignment).toBe(expected);
});
