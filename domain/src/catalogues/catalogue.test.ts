import { describe, expect, it } from 'vitest';
import { COUNTRIES } from './countries';
import { DOCUMENT_TYPES } from './document-types';
import { RANKS } from './ranks';
import { VESSEL_TYPES } from './vessel-types';

describe('findEntry', () => {
  it.each(Object.entries({ COUNTRIES, DOCUMENT_TYPES, RANKS, VESSEL_TYPES }))(
    'maps every name and alias in %s to its own entry',
    (_name, catalogue) => {
      const collisions = catalogue.entries.flatMap((entry) =>
        [entry.name, ...entry.aliases].filter((text) => catalogue.findEntry(text) !== entry),
      );
      expect(collisions).toEqual([]);
    },
  );

  it.each([
    ['C/O', 'Chief Officer', RANKS],
    [' c.o. ', 'Chief Officer', RANKS],
    ['A/B', 'Able Seafarer', RANKS],
    ['First Assistant Engineer', 'Second Engineer', RANKS],
    ['vlcc', 'Oil Tanker', VESSEL_TYPES],
    ['RORO', 'Ro-Ro', VESSEL_TYPES],
    ['Seaman’s book', "Seaman's Book", DOCUMENT_TYPES],
    ['ENG 1', 'Medical Fitness Certificate', DOCUMENT_TYPES],
    ['Filipino', 'Philippines', COUNTRIES],
  ])('maps %j to %s', (text, expectedName, catalogue) => {
    expect(catalogue.findEntry(text)?.name).toBe(expectedName);
  });

  it.each([
    ['M/M', RANKS],
    ['Tanker', VESSEL_TYPES],
    ['Panamax', VESSEL_TYPES],
    ['Congo', COUNTRIES],
  ])('finds no entry for the ambiguous %s', (text, catalogue) => {
    expect(catalogue.findEntry(text)).toBeUndefined();
  });
});

it('resolveName returns unknown text unchanged', () => {
  expect(RANKS.resolveName('AB-Cook')).toBe('AB-Cook');
});

it('resolveKey distinguishes unknown texts in a non-Latin script', () => {
  expect(RANKS.resolveKey('船长')).not.toBe(RANKS.resolveKey('大副'));
});

describe('searchEntries', () => {
  it('lists an exact alias before partial matches', () => {
    expect(RANKS.searchEntries('OS')[0].name).toBe('Ordinary Seafarer');
  });

  it('matches words in any order', () => {
    expect(DOCUMENT_TYPES.searchEntries('fire adv').map(({ name }) => name)).toEqual([
      'Advanced Fire Fighting',
    ]);
  });

  it('returns every entry for an empty query', () => {
    expect(RANKS.searchEntries('')).toEqual(RANKS.entries);
  });
});
