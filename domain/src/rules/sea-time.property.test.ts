import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { computeSeaTime } from './sea-time';

const RUN_OPTIONS = { seed: 20270108, numRuns: 300 };
const RANK_LABELS = {
  'C/O': 'Chief Officer',
  'chief mate': 'Chief Officer',
  Capt: 'Master',
  'AB-Cook': 'AB-Cook',
};
const VESSEL_TYPE_LABELS = {
  VLCC: 'Oil Tanker',
  'Oil Tanker': 'Oil Tanker',
  bulker: 'Bulk Carrier',
  Panamax: 'Panamax',
};
const CALENDAR = Array.from({ length: 1500 }, (_, index) =>
  new Date(Date.UTC(2023, 11, 28 + index)).toISOString().slice(0, 10),
);

// The narrow ranges make equal and adjacent dates frequent.
const dayIndexArbitrary = fc.oneof(fc.nat(6), fc.nat(1000));
const durationArbitrary = fc.oneof(fc.nat(3), fc.nat(450));
const todayArbitrary = dayIndexArbitrary.map((index) => CALENDAR[index]);
const assignmentArbitrary = fc
  .record({
    id: fc.uuid(),
    signOnIndex: dayIndexArbitrary,
    duration: fc.option(durationArbitrary),
    rank: fc.constantFrom(...Object.keys(RANK_LABELS)),
    vesselType: fc.constantFrom(...Object.keys(VESSEL_TYPE_LABELS)),
  })
  .map(({ signOnIndex, duration, ...fields }) => ({
    ...fields,
    signOn: CALENDAR[signOnIndex],
    signOff: duration === null ? null : CALENDAR[signOnIndex + duration],
  }));
const assignmentsArbitrary = fc.uniqueArray(assignmentArbitrary, { maxLength: 8, selector: ({ id }) => id });

function selectCreditedAssignment(first, second) {
  if (first.signOn !== second.signOn) return first.signOn > second.signOn ? first : second;
  if (first.signOff === second.signOff) return first.id > second.id ? first : second;
  if (first.signOff === null) return second;
  if (second.signOff === null) return first;
  return first.signOff < second.signOff ? first : second;
}

/** The oracle: visits each calendar day and credits it to at most one assignment. */
function listSeaDays(assignments, today) {
  return CALENDAR.flatMap((date) => {
    const candidates = assignments.filter(
      ({ signOn, signOff }) => signOn <= date && date <= (signOff ?? today),
    );
    return candidates.length === 0 ? [] : [{ date, ...candidates.reduce(selectCreditedAssignment) }];
  });
}

function countOccurrences(labels) {
  const counts = {};
  for (const label of labels) counts[label] = (counts[label] ?? 0) + 1;
  return counts;
}

function toDaysByLabel(totals) {
  return Object.fromEntries(totals.map(({ label, days }) => [label, days]));
}

function assertProperty(predicate) {
  fc.assert(fc.property(assignmentsArbitrary, todayArbitrary, predicate), RUN_OPTIONS);
}

describe('computeSeaTime against a day-by-day oracle', () => {
  it('agrees on totalDays', () => {
    assertProperty((assignments, today) => {
      expect(computeSeaTime(assignments, today).totalDays).toBe(listSeaDays(assignments, today).length);
    });
  });

  it('agrees on servedDays', () => {
    assertProperty((assignments, today) => {
      const servedDays = listSeaDays(assignments, today).filter(({ date }) => date <= today);
      expect(computeSeaTime(assignments, today).servedDays).toBe(servedDays.length);
    });
  });

  it.each([
    ['byRank', ({ rank }) => RANK_LABELS[rank]],
    ['byVesselType', ({ vesselType }) => VESSEL_TYPE_LABELS[vesselType]],
  ])('agrees on %s', (breakdown, getLabel) => {
    assertProperty((assignments, today) => {
      const expected = countOccurrences(listSeaDays(assignments, today).map(getLabel));
      expect(toDaysByLabel(computeSeaTime(assignments, today)[breakdown])).toEqual(expected);
    });
  });

  it('agrees on byYear, including years without service', () => {
    assertProperty((assignments, today) => {
      const years = listSeaDays(assignments, today).map(({ date }) => Number(date.slice(0, 4)));
      const daysByYear = countOccurrences(years);
      const expected = [];
      for (let year = years.at(0); year <= years.at(-1); year++) {
        expected.push({ label: String(year), days: daysByYear[year] ?? 0 });
      }
      expect(computeSeaTime(assignments, today).byYear).toEqual(expected);
    });
  });
});

it('computeSeaTime does not depend on the order of assignments', () => {
  assertProperty((assignments, today) => {
    expect(computeSeaTime(assignments.toReversed(), today)).toEqual(computeSeaTime(assignments, today));
  });
});
