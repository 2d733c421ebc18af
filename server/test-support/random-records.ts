import { randomUUID } from 'node:crypto';
import { shiftByDays, type IsoDate } from '@berthbook/domain/dates/iso-date';
import fc from 'fast-check';
import { buildAssignment, buildDocument } from './fixtures';

const BASIC_TRAINING_PARTS = ['PST', 'FPFF', 'EFA', 'PSSR'];

/** The pools are small and mix spellings, and the dates lie on a grid, so that overlaps and ties are common. */
export function createArbitraries(today: IsoDate) {
  const createDate = (minMonth: number, maxMonth: number) =>
    fc
      .tuple(fc.integer({ min: minMonth, max: maxMonth }), fc.integer({ min: -1, max: 1 }))
      .map(([monthCount, dayCount]) => shiftByDays(today, monthCount * 30 + dayCount));
  const createNullable = <Value>(arbitrary: fc.Arbitrary<Value>) => fc.option(arbitrary, { freq: 3 });

  const rank = fc.constantFrom('Chief Engineer', 'C/E', '2/E', 'Ice Pilot', 'ice-pilot');
  const vesselType = fc.constantFrom('Bulker', 'Bulk Carrier', 'VLCC', 'Oil/Chemical', 'Chemical Tanker');
  const vesselName = fc.constantFrom('Example Dawn', 'EXAMPLE DAWN', 'Sample Star');
  const nationality = fc.constantFrom('Philippines', 'Filipino', 'India');
  const documentType = fc.constantFrom(
    'Passport',
    'CoC Second Engineer',
    'Chief Engineer CoC',
    'BST',
    'PST',
    'Crane "A", {1}',
  );
  const monthCount = fc.integer({ min: 0, max: 6 });

  const assignment = fc
    .record({
      rank,
      vesselType,
      vesselName,
      signOn: createDate(-12, 2),
      dayCount: fc.constantFrom(0, 29, 30, 89, 180, 300),
    })
    .map(({ dayCount, ...fields }) =>
      buildAssignment({ ...fields, signOff: shiftByDays(fields.signOn, dayCount) }),
    );
  const openAssignment = fc.tuple(assignment, fc.boolean()).map(([fields, isPlanned]) => ({
    ...fields,
    signOff: null,
    plannedSignOff: isPlanned ? fields.signOff : null,
  }));

  const createDocument = (type: fc.Arbitrary<string>) =>
    fc.record({
      type,
      expiryDate: createNullable(createDate(-1, 12)),
      isArchived: fc.nat(9).map((value) => value === 0),
      replacesIndex: fc.nat(40),
    });
  const documents = fc
    .tuple(
      fc.array(createDocument(documentType), { maxLength: 6 }),
      ...BASIC_TRAINING_PARTS.map((type) => createDocument(fc.constant(type))),
    )
    .map((groups) => {
      const drafts = groups.flat().map((draft) => ({ ...draft, id: randomUUID() }));
      return drafts.map(({ replacesIndex, ...fields }) =>
        buildDocument({ ...fields, issueDate: null, replacesId: drafts[replacesIndex]?.id ?? null }),
      );
    });

  const filter = fc.oneof(
    fc.record({ rank }),
    fc.record({ nationality }),
    fc.record({ vesselName }),
    fc.record({ presence: fc.constantFrom('onBoard', 'ashore') }),
    fc.record({ availableBy: createDate(-1, 4) }),
    fc.record({ monthsInRank: monthCount }),
    fc.record({ documentType, documentValidUntil: createDate(0, 12) }, { requiredKeys: ['documentType'] }),
    fc.record({ vesselType, monthsOnVesselType: monthCount }, { requiredKeys: ['vesselType'] }),
  );

  return {
    record: fc.record({
      profile: fc.record({ rank, nationality, availableFrom: createNullable(createDate(-2, 3)) }),
      documents,
      assignments: fc
        .tuple(fc.array(assignment, { maxLength: 5 }), fc.array(openAssignment, { maxLength: 1 }))
        .map((groups) => groups.flat()),
    }),
    job: fc.record({
      rank,
      vesselType,
      joiningDate: createNullable(createDate(0, 4)),
      durationMonths: createNullable(fc.integer({ min: 1, max: 6 })),
      requirements: fc.record({
        documents: fc.uniqueArray(documentType, { maxLength: 3 }),
        monthsInRank: createNullable(monthCount),
        monthsOnVesselType: createNullable(monthCount),
      }),
    }),
    query: fc
      .array(filter, { minLength: 1, maxLength: 3 })
      .map((filters) => Object.fromEntries(filters.flatMap(Object.entries))),
  };
}
