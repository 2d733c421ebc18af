import { expect, test } from 'vitest';
import { findCurrentShip, listDocumentsLapsingBefore } from './current-ship';

const ASSIGNMENT = {
  id: 'a',
  vesselName: 'Sample One',
  signOn: '2026-01-10',
  signOff: null,
  plannedSignOff: null,
};
const PROMOTION = [
  { ...ASSIGNMENT, signOff: '2026-01-19' },
  { ...ASSIGNMENT, id: 'b', vesselName: 'SAMPLE ONE', signOn: '2026-01-20', plannedSignOff: '2026-06-01' },
];

test('there is no current ship before sign-on', () => {
  expect(findCurrentShip([ASSIGNMENT], '2026-01-09')).toBeNull();
});

test('days on board continue through a promotion', () => {
  expect(findCurrentShip(PROMOTION, '2026-01-24').daysOnBoard).toBe(15);
});

test('a coming promotion is not a sign-off', () => {
  expect(findCurrentShip(PROMOTION, '2026-01-15').signOffDate).toBe('2026-06-01');
});

test.each([
  ['2026-11-08', false],
  ['2026-11-09', true],
])('on %s, being near 11 months is %s', (today, isNearLimit) => {
  expect(findCurrentShip([ASSIGNMENT], today)).toMatchObject({ limitDate: '2026-12-09', isNearLimit });
});

test('a sign-off planned beyond 11 months warns at once', () => {
  expect(findCurrentShip([{ ...ASSIGNMENT, plannedSignOff: '2026-12-10' }], '2026-02-01').isNearLimit).toBe(
    true,
  );
});

test('a document that expires on the sign-off day does not lapse before it', () => {
  const documents = [{ expiryDate: '2026-05-31' }, { expiryDate: '2026-06-01' }, { expiryDate: null }];
  expect(listDocumentsLapsingBefore(documents, '2026-06-01')).toEqual([documents[0]]);
});
