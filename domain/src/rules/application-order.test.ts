import { expect, test } from 'vitest';
import { sortApplications } from './application-order';

test('sorts the newest application first', () => {
  const older = { profileSnapshotAt: '2026-03-01T08:00:00.000Z' };
  const newer = { profileSnapshotAt: '2026-03-01T09:00:00.000Z' };
  expect(sortApplications([older, newer])).toEqual([newer, older]);
});
