import { runSimulation } from '@/test-support/outbox-simulation';
import { FAULTS } from '@/test-support/outbox-steps';
import fc from 'fast-check';

const SEED = 20270301;
const RUN_COUNT = 200;

const index = fc.nat({ max: 3 });
const changes = fc.record({
  changesTitle: fc.boolean(),
  addedPageCount: fc.nat({ max: 2 }),
  removedPageIndex: fc.option(index, { freq: 2 }),
  reversesPages: fc.boolean(),
});
const fault = fc.oneof({ weight: 6, arbitrary: fc.constant(null) }, fc.constantFrom(...FAULTS));

function defineCommand(weight, type, fields = {}) {
  return { weight, arbitrary: fc.record({ type: fc.constant(type), ...fields }) };
}

const command = fc.oneof(
  defineCommand(12, 'run', { steps: fc.array(fc.record({ index, fault }), { maxLength: 15, size: 'max' }) }),
  defineCommand(2, 'create', { changes }),
  defineCommand(6, 'edit', { documentIndex: index, changes }),
  defineCommand(2, 'delete', { documentIndex: index }),
  defineCommand(2, 'kill'),
  defineCommand(1, 'fire-timers'),
  defineCommand(1, 'revoke-token'),
  defineCommand(1, 'switch-user'),
);

test('no sequence of changes and faults loses, duplicates, resurrects or leaks a document or page', async () => {
  const property = fc
    .asyncProperty(fc.array(command, { maxLength: 50, size: 'max' }), runSimulation)
    .beforeEach(() => void jest.useFakeTimers({ now: new Date('2027-03-01T12:00:00Z') }));
  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, includeErrorInReport: true });
});
