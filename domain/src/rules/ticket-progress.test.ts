import { describe, expect, test } from 'vitest';
import { shiftByDays } from '../dates/iso-date';
import { computeTicketProgress } from './ticket-progress';

const TODAY = '2027-01-01';

/** Consecutive assignments of `[rank, dayCount, vesselType]`, newest first, the first ending on `lastDate`. */
function buildAssignments(services, lastDate = TODAY) {
  let signOff = lastDate;
  return services.map(([rank, dayCount, vesselType = 'Bulker'], index) => {
    const assignment = {
      id: String(index),
      rank,
      vesselType,
      signOn: shiftByDays(signOff, 1 - dayCount),
      signOff,
    };
    signOff = shiftByDays(signOff, -dayCount);
    return assignment;
  });
}

function findGoal(kind, rank, assignments, currentDocuments = []) {
  return computeTicketProgress({ rank, assignments, currentDocuments }, 'thirtyDays', TODAY).find(
    (goal) => goal.kind === kind,
  );
}

describe('the next ticket', () => {
  test.each([
    ['Deck Cadet', [['D/C', 300]], 'CoC Deck Watch Officer', 60],
    ['AB', [['AB', 1000]], 'CoC Deck Watch Officer', 80],
    [
      '3/O',
      [
        ['3/O', 359],
        ['Deck Cadet', 400],
      ],
      'CoC Chief Mate',
      1,
    ],
    [
      'C/O',
      [
        ['C/O', 360],
        ['2/O', 360],
      ],
      'CoC Master',
      0,
    ],
    [
      'C/O',
      [
        ['C/O', 30],
        ['2/O', 1000],
      ],
      'CoC Master',
      50,
    ],
    ['Engine Cadet', [['E/C', 100]], 'CoC Engine Watch Officer', 260],
    ['4/E', [['4/E', 360]], 'CoC Second Engineer', 0],
    [
      '2/E',
      [
        ['2/E', 350],
        ['3/E', 400],
      ],
      'CoC Chief Engineer',
      10,
    ],
    ['OS', [['OS', 170]], 'Deck Watch Rating', 10],
    ['Wiper', [['Wiper', 180]], 'Engine Watch Rating', 0],
    ['Oiler', [['Oiler', 300]], 'Able Seafarer Engine', 60],
  ])('for a %s with %j is %s in %i days', (rank, services, ticket, remainingDays) => {
    expect(findGoal('nextTicket', rank, buildAssignments(services))).toMatchObject({ ticket, remainingDays });
  });

  test('follows the ticket held, not the rank sailed', () => {
    expect(findGoal('nextTicket', '2/O', [], [{ type: 'CoC Chief Mate' }]).ticket).toBe('CoC Master');
  });

  test('does not exist for a Master', () => {
    expect(findGoal('nextTicket', 'Master', [])).toBeUndefined();
  });

  test('does not count planned days', () => {
    const assignments = buildAssignments([['3/O', 360]], shiftByDays(TODAY, 60));
    expect(findGoal('nextTicket', '3/O', assignments).remainingDays).toBe(60);
  });

  test('counts toward able seafarer only from the issue of the watch rating', () => {
    const documents = [{ type: 'II/4', issueDate: shiftByDays(TODAY, -99) }];
    expect(findGoal('nextTicket', 'OS', buildAssignments([['OS', 600]]), documents).remainingDays).toBe(440);
  });
});

describe('revalidation', () => {
  test('is met by 3 months in the last 6', () => {
    expect(findGoal('revalidation', '2/O', buildAssignments([['2/O', 90]])).remainingDays).toBe(0);
  });

  test('counts only the last 5 years', () => {
    const assignments = buildAssignments([['2/O', 900]], '2022-12-31');
    expect(findGoal('revalidation', '2/O', assignments).conditions[0].served).toEqual({
      months: 12,
      days: 4,
    });
  });

  test('needs only the missing days while the served ones stay in the window', () => {
    const assignments = buildAssignments([['2/O', 334]], '2024-12-01');
    expect(findGoal('revalidation', '2/O', assignments).remainingDays).toBe(26);
  });

  test('does not rely on days that leave the window before the missing ones are served', () => {
    const assignments = buildAssignments([['2/O', 334]], '2022-12-01');
    expect(findGoal('revalidation', '2/O', assignments).remainingDays).toBe(90);
  });

  test('does not count duties that do not fit the certificate', () => {
    expect(findGoal('revalidation', '2/O', buildAssignments([['AB', 400]])).remainingDays).toBe(90);
  });

  test.each([
    ['Oil/Chemical', 0],
    ['VLCC', 0],
    ['Chemical Tanker', 90],
    ['Tanker', 90],
  ])('of an oil endorsement after 90 days on a %s has %i days left', (vesselType, remainingDays) => {
    const assignments = buildAssignments([['Pumpman', 90, vesselType]]);
    expect(
      findGoal('revalidation', 'Pumpman', assignments, [{ type: 'Advanced Oil Tanker' }]).remainingDays,
    ).toBe(remainingDays);
  });
});
