import { describe, expect, it } from 'vitest';
import { computeSeaTime } from './sea-time';

const TODAY = '2027-06-15';

function buildAssignment(signOn, signOff, overrides = {}) {
  return { id: `${signOn}/${signOff}`, signOn, signOff, rank: 'Master', vesselType: 'Tug', ...overrides };
}

describe('total sea days', () => {
  it.each([
    ['both end days', [['2027-01-01', '2027-01-10']], 10],
    ['a same-day sign-off as one day', [['2027-01-01', '2027-01-01']], 1],
    [
      'overlapping days once',
      [
        ['2027-01-01', '2027-01-10'],
        ['2027-01-05', '2027-01-20'],
      ],
      20,
    ],
    [
      'a same-day transfer once',
      [
        ['2027-01-01', '2027-01-10'],
        ['2027-01-10', '2027-01-12'],
      ],
      12,
    ],
    [
      'no days between assignments',
      [
        ['2027-01-01', '2027-01-10'],
        ['2027-03-01', '2027-03-05'],
      ],
      15,
    ],
    ['an open assignment up to today', [['2027-06-01', null]], 15],
    ['an open assignment that starts today as one day', [[TODAY, null]], 1],
    ['an open assignment that starts tomorrow as zero', [['2027-06-16', null]], 0],
  ])('counts %s', (_description, periods, expectedDays) => {
    const assignments = periods.map(([signOn, signOff]) => buildAssignment(signOn, signOff));
    expect(computeSeaTime(assignments, TODAY).totalDays).toBe(expectedDays);
  });

  it('separates served days from the total when sign-off is in the future', () => {
    const seaTime = computeSeaTime([buildAssignment('2027-06-01', '2027-06-30')], TODAY);
    expect(seaTime).toMatchObject({ totalDays: 30, servedDays: 15 });
  });
});

describe('sea time breakdowns', () => {
  it('are empty without assignments', () => {
    expect(computeSeaTime([], TODAY)).toEqual({
      totalDays: 0,
      servedDays: 0,
      byRank: [],
      byVesselType: [],
      byYear: [],
    });
  });

  it('credit the day of a promotion to the new rank', () => {
    const assignments = [
      buildAssignment('2027-01-01', '2027-01-10', { rank: '3/O' }),
      buildAssignment('2027-01-10', '2027-01-20', { rank: '2/O' }),
    ];
    expect(computeSeaTime(assignments, TODAY).byRank).toEqual([
      { label: 'Second Officer', days: 11 },
      { label: 'Third Officer', days: 9 },
    ]);
  });

  it.each([
    ['resume an assignment after one nested in it', '2027-01-11', '2027-01-15'],
    ['credit the shorter of two assignments with the same sign-on', '2027-01-01', '2027-01-05'],
  ])('%s', (_description, signOn, signOff) => {
    const assignments = [
      buildAssignment('2027-01-01', '2027-01-31'),
      buildAssignment(signOn, signOff, { vesselType: 'Yacht' }),
    ];
    expect(computeSeaTime(assignments, TODAY).byVesselType).toEqual([
      { label: 'Tug', days: 26 },
      { label: 'Yacht', days: 5 },
    ]);
  });

  it.each([
    ['VLCC', 'crude tanker', 'Oil Tanker'],
    ['Ice Breaker', 'ICE-BREAKER', 'Ice Breaker'],
  ])('group %s and %s as %s', (firstType, secondType, label) => {
    const assignments = [
      buildAssignment('2027-01-01', '2027-01-10', { vesselType: firstType }),
      buildAssignment('2027-02-01', '2027-02-10', { vesselType: secondType }),
    ];
    expect(computeSeaTime(assignments, TODAY).byVesselType).toEqual([{ label, days: 20 }]);
  });

  it('split an assignment at New Year', () => {
    expect(computeSeaTime([buildAssignment('2025-12-30', '2026-01-03')], TODAY).byYear).toEqual([
      { label: '2025', days: 2 },
      { label: '2026', days: 3 },
    ]);
  });

  it('include years without service', () => {
    const assignments = [
      buildAssignment('2023-05-01', '2023-05-02'),
      buildAssignment('2025-05-01', '2025-05-03'),
    ];
    expect(computeSeaTime(assignments, TODAY).byYear).toContainEqual({ label: '2024', days: 0 });
  });
});
