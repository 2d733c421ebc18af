import { describe, expect, it } from 'vitest';
import { conflictsWithOpenAssignment, findOverlappingAssignments, sortNewestFirst } from './service-spans';

const TODAY = '2027-06-15';
const CLOSED_ASSIGNMENT = { id: 'closed', signOn: '2027-01-01', signOff: '2027-01-10' };
const OPEN_ASSIGNMENT = { id: 'open', signOn: '2027-05-01', signOff: null };
const ASSIGNMENTS = [CLOSED_ASSIGNMENT, OPEN_ASSIGNMENT];

describe('findOverlappingAssignments', () => {
  it.each([
    ['finds a single shared day', '2027-01-10', '2027-01-20', [CLOSED_ASSIGNMENT]],
    ['ignores an adjacent assignment', '2027-01-11', '2027-01-20', []],
    ['extends an open assignment to today', TODAY, '2027-07-01', [OPEN_ASSIGNMENT]],
    ['does not extend an open assignment past today', '2027-06-16', '2027-07-01', []],
  ])('%s', (_description, signOn, signOff, expected) => {
    expect(findOverlappingAssignments({ id: 'new', signOn, signOff }, ASSIGNMENTS, TODAY)).toEqual(expected);
  });

  it('ignores the assignment being edited', () => {
    expect(findOverlappingAssignments(CLOSED_ASSIGNMENT, ASSIGNMENTS, TODAY)).toEqual([]);
  });
});

describe('conflictsWithOpenAssignment', () => {
  it.each([
    ['rejects a second open assignment', { ...OPEN_ASSIGNMENT, id: 'new' }, true],
    ['allows editing the open assignment', OPEN_ASSIGNMENT, false],
    ['allows another closed assignment', { ...CLOSED_ASSIGNMENT, id: 'new' }, false],
  ])('%s', (_description, candidate, expected) => {
    expect(conflictsWithOpenAssignment(candidate, ASSIGNMENTS)).toBe(expected);
  });
});

it('sortNewestFirst orders by descending sign-on', () => {
  expect(sortNewestFirst(ASSIGNMENTS)).toEqual([OPEN_ASSIGNMENT, CLOSED_ASSIGNMENT]);
});
