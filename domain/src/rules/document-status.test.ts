import { describe, expect, it } from 'vitest';
import { compareByExpiry, getDocumentStatus, listExpiringDocuments } from './document-status';

const TODAY = '2027-01-01';

function buildDocuments(...expiryDates) {
  return expiryDates.map((expiryDate) => ({ expiryDate, alertLeadDays: 60 }));
}

describe('getDocumentStatus', () => {
  it.each([
    [null, 365, 'valid'],
    ['2026-12-31', 60, 'expired'],
    [TODAY, 60, 'expiring'],
    [TODAY, 0, 'expiring'],
    ['2027-01-02', 0, 'valid'],
    ['2027-03-02', 60, 'expiring'],
    ['2027-03-03', 60, 'valid'],
    ['2028-01-01', 365, 'expiring'],
  ])(`reports expiry %s with a %i-day lead as %s on ${TODAY}`, (expiryDate, alertLeadDays, expected) => {
    expect(getDocumentStatus({ expiryDate, alertLeadDays }, TODAY)).toBe(expected);
  });
});

describe('listExpiringDocuments', () => {
  it('ends its window on day 90', () => {
    const documents = buildDocuments('2027-04-01', '2027-04-02', null);
    expect(listExpiringDocuments(documents, TODAY)).toEqual(buildDocuments('2027-04-01'));
  });

  it('lists expired documents first', () => {
    const documents = buildDocuments('2027-02-01', '2020-01-01');
    expect(listExpiringDocuments(documents, TODAY)).toEqual(buildDocuments('2020-01-01', '2027-02-01'));
  });
});

it('compareByExpiry sorts documents without an expiry date last', () => {
  expect(buildDocuments(null, '2030-01-01').sort(compareByExpiry)).toEqual(
    buildDocuments('2030-01-01', null),
  );
});
