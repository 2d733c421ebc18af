import { expect, test } from 'vitest';
import { measureService } from './sea-months';

test.each([
  ['thirtyDays', ['2025-02-01/2025-02-27', '2025-04-01/2025-04-30'], 1, 27],
  ['calendar', ['2025-01-03/2025-03-05'], 2, 3],
  ['calendar', ['2025-02-15/2025-03-14'], 1, 0],
  ['thirtyDays', ['2025-01-01/2025-12-26'], 12, 0],
  ['calendar', ['2025-01-01/2025-12-26'], 11, 26],
  ['calendar', ['2025-01-01/2025-01-20', '2025-03-01/2025-03-15'], 1, 5],
  ['calendar', ['2025-01-31/2025-02-27'], 1, 0],
  ['calendar', ['2025-01-31/2025-03-30'], 2, 0],
])('by the %s method, %j is %i months %i days', (method, periods, months, days) => {
  const ranges = periods.map((period) => ({ start: period.slice(0, 10), end: period.slice(11) }));
  expect(measureService(ranges, method)).toEqual({ months, days });
});
