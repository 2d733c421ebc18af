import { describe, expect, it } from 'vitest';
import { computeCompleteness } from './completeness';

const FULL_PROFILE = {
  fullName: 'Ana Example',
  photoUrl: '/api/files/photo',
  dob: '1990-04-03',
  nationality: 'Philippines',
  rank: 'Master',
  phone: '+639175550100',
  nextOfKin: { name: 'Ben Example', phone: '+639175550101' },
};

describe('computeCompleteness', () => {
  it('is 100% with all nine items', () => {
    expect(computeCompleteness(FULL_PROFILE, 1, 1)).toEqual({
      percent: 100,
      filledCount: 9,
      itemCount: 9,
      missingItems: [],
    });
  });

  it.each([
    ['name', { fullName: '' }],
    ['photo', { photoUrl: null }],
    ['dob', { dob: null }],
    ['nationality', { nationality: null }],
    ['rank', { rank: null }],
    ['phone', { phone: null }],
    ['nextOfKin', { nextOfKin: null }],
  ])('reports a missing %s', (item, overrides) => {
    expect(computeCompleteness({ ...FULL_PROFILE, ...overrides }, 1, 1)).toMatchObject({
      percent: 89,
      missingItems: [item],
    });
  });

  it.each([
    ['document', 0, 5],
    ['assignment', 5, 0],
  ])('requires at least one %s', (item, documentCount, assignmentCount) => {
    expect(computeCompleteness(FULL_PROFILE, documentCount, assignmentCount)).toMatchObject({
      percent: 89,
      missingItems: [item],
    });
  });
});
