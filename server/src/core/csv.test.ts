import { expect, test } from 'vitest';
import { formatCsv, unescapeCsvText } from './csv';

test.each(['=1+1', '+63', '-1', '@a', '\t=1', '=1\n2', "'a"])('escapes %j', (text) => {
  expect(formatCsv([[text]])).toBe(`\uFEFF"'${text}"\r\n`);
});

test('writes numbers bare and null as an empty cell', () => {
  expect(formatCsv([['a', null, -1]])).toBe('\uFEFFa,,-1\r\n');
});

test('keeps an apostrophe that is not an escape', () => {
  expect(unescapeCsvText("'t Hoen")).toBe("'t Hoen");
});
