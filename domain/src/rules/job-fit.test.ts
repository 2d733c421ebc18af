import { describe, expect, test } from 'vitest';
import { formatFitCheck } from '../fit-texts';
import { collectFitFacts, createFitChecker, listGaps } from './job-fit';

const TODAY = '2027-01-15';
const NO_DATES = { joiningDate: null, durationMonths: null };

/** By default the contract runs from 1 Mar to 1 Sep 2027. */
function describeGaps({ documents = [], assignments = [], ...record }, requirements = {}, terms = {}) {
  const job = {
    rank: 'Chief Engineer',
    vesselType: 'Oil Tanker',
    joiningDate: '2027-03-01',
    durationMonths: 6,
    ...terms,
    requirements: { documents: [], ...requirements },
  };
  const fullRecord = {
    availableFrom: null,
    acceptedBerths: [],
    ...record,
    documents: documents.map((document, index) => ({
      id: String(index),
      expiryDate: null,
      replacesId: null,
      isArchived: false,
      ...document,
    })),
    assignments: assignments.map((assignment, index) => ({
      id: String(index),
      vesselName: 'Sample One',
      rank: 'C/E',
      vesselType: 'VLCC',
      signOn: '2026-12-01',
      signOff: null,
      plannedSignOff: null,
      ...assignment,
    })),
  };
  return listGaps(createFitChecker(job, TODAY)(collectFitFacts(fullRecord, job, TODAY))).map(formatFitCheck);
}

describe('a required document', () => {
  test.each([
    ['ENG1', '2027-09-01', {}, []],
    ['ENG1', '2027-08-31', {}, ['ENG1 lapses on 31 Aug 2027']],
    ['Passport', '2028-03-01', {}, []],
    ['Passport', '2028-02-29', {}, ['Passport lapses on 29 Feb 2028']],
    ['ENG1', TODAY, NO_DATES, []],
    ['ENG1', '2027-01-14', NO_DATES, ['ENG1 lapses on 14 Jan 2027']],
    ['Passport', '2027-07-14', NO_DATES, ['Passport lapses on 14 Jul 2027']],
    ['ENG1', '2027-07-14', { joiningDate: null }, ['ENG1 lapses on 14 Jul 2027']],
    ['ENG1', '2027-01-14', { joiningDate: '2026-01-01' }, ['ENG1 lapses on 14 Jan 2027']],
  ])('%s expiring on %s, with terms %j, has the gaps %j', (type, expiryDate, terms, expectedGaps) => {
    expect(describeGaps({ documents: [{ type, expiryDate }] }, { documents: [type] }, terms)).toEqual(
      expectedGaps,
    );
  });

  test('is satisfied by a higher ticket', () => {
    expect(
      describeGaps({ documents: [{ type: 'CoC Chief Engineer' }] }, { documents: ['CoC Second Engineer'] }),
    ).toEqual([]);
  });

  test('is judged by the renewal, not by the archived forerunner', () => {
    const documents = [
      { type: 'ENG1', expiryDate: '2030-01-01' },
      { type: 'ENG1', expiryDate: '2027-05-01', replacesId: '0' },
    ];
    expect(describeGaps({ documents }, { documents: ['ENG1'] })).toEqual(['ENG1 lapses on 1 May 2027']);
  });

  test('is missing when it is archived by hand', () => {
    expect(
      describeGaps({ documents: [{ type: 'ENG1', isArchived: true }] }, { documents: ['ENG1'] }),
    ).toEqual(['ENG1 is missing']);
  });
});

describe('experience', () => {
  test.each([
    ['2026-12-17', []],
    ['2026-12-18', ['Months as Chief Engineer: 0 of 1']],
  ])('counts served days only: from %s, the gaps are %j', (signOn, expectedGaps) => {
    expect(describeGaps({ assignments: [{ signOn, signOff: '2027-02-28' }] }, { monthsInRank: 1 })).toEqual(
      expectedGaps,
    );
  });

  test('on an oil/chemical tanker counts for an oil tanker', () => {
    expect(
      describeGaps(
        { assignments: [{ vesselType: 'Oil/Chemical', signOff: TODAY }] },
        { monthsOnVesselType: 1 },
      ),
    ).toEqual([]);
  });
});

describe('availability', () => {
  test.each([
    [{ plannedSignOff: '2027-03-01' }, []],
    [{ plannedSignOff: '2027-03-02' }, ['On board Sample One until 2 Mar 2027']],
    [{}, ['On board Sample One, with no sign-off ahead']],
    [{ plannedSignOff: '2027-01-14' }, ['On board Sample One, with no sign-off ahead']],
    [{ signOn: '2027-08-31', signOff: '2027-12-01' }, ['On board Sample One until 1 Dec 2027']],
    [{ signOn: '2027-09-01', signOff: '2027-12-01' }, []],
  ])('with the assignment %j has the gaps %j', (assignment, expectedGaps) => {
    expect(describeGaps({ assignments: [assignment] })).toEqual(expectedGaps);
  });

  test.each([
    ['2027-03-01', []],
    ['2027-03-02', ['Available from 2 Mar 2027']],
  ])('from %s has the gaps %j', (availableFrom, expectedGaps) => {
    expect(describeGaps({ availableFrom })).toEqual(expectedGaps);
  });

  test.each([
    [{ joiningDate: '2027-02-01', durationMonths: 2 }, ['Already accepted for Relief']],
    [{ joiningDate: '2027-02-01', durationMonths: 1 }, []],
    [NO_DATES, ['Already accepted for Relief']],
  ])('with another berth accepted on terms %j has the gaps %j', (terms, expectedGaps) => {
    expect(
      describeGaps({
        acceptedBerths: [{ title: 'Relief', appliedOn: TODAY, hasAssignment: false, ...terms }],
      }),
    ).toEqual(expectedGaps);
  });
});
