import { expect, test } from 'vitest';
import { toSearchKey } from './text';

test('toSearchKey folds letters that have no decomposition', () => {
  expect(toSearchKey('Søren Łukasz Đặng Weiß')).toBe('sorenlukaszdangweiss');
});
