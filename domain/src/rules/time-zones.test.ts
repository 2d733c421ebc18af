import { beforeEach, describe, expect, it, vi } from 'vitest';
import { shiftByDays, toIsoDate, toLocalInstant } from '../dates/iso-date';
import { getDocumentStatus } from './document-status';
import { computeSeaTime } from './sea-time';

function countSeaDays(signOn, signOff, today) {
  return computeSeaTime([{ id: '1', rank: 'Master', vesselType: 'Tug', signOn, signOff }], today).totalDays;
}

describe.each([
  ['Pacific/Honolulu', '2028-03-01T10:00:00Z'],
  ['Pacific/Kiritimati', '2028-02-29T10:00:00Z'],
  ['Europe/London', '2028-03-01T00:00:00Z'],
  ['America/Sao_Paulo', '2028-03-01T03:00:00Z'],
])('in %s', (timeZone, endOfLeapDay) => {
  const midnight = new Date(endOfLeapDay);
  const beforeMidnight = new Date(midnight.getTime() - 1);

  beforeEach(() => {
    vi.stubEnv('TZ', timeZone);
  });

  it('a document valid until 29 February expires at local midnight', () => {
    const document = { expiryDate: '2028-02-29', alertLeadDays: 60 };
    expect(getDocumentStatus(document, toIsoDate(beforeMidnight))).toBe('expiring');
    expect(getDocumentStatus(document, toIsoDate(midnight))).toBe('expired');
  });

  it('an open assignment gains a day at local midnight', () => {
    expect(countSeaDays('2028-02-01', null, toIsoDate(beforeMidnight))).toBe(29);
    expect(countSeaDays('2028-02-01', null, toIsoDate(midnight))).toBe(30);
  });

  it('toLocalInstant applies the local offset', () => {
    expect(toLocalInstant('2028-03-01', 0)).toEqual(midnight);
  });

  describe.each([
    ['29 February', '2028-02-28', '2028-03-01'],
    ['the start of daylight saving in London', '2027-03-27', '2027-03-29'],
    ['the end of daylight saving in London', '2027-10-30', '2027-11-01'],
    ['the midnight that São Paulo skipped', '2018-11-03', '2018-11-05'],
    ['the day that Kiritimati skipped', '1994-12-30', '1995-01-01'],
  ])('across %s', (_description, dayBefore, dayAfter) => {
    it('sea time counts every calendar day', () => {
      expect(countSeaDays(dayBefore, dayAfter, '2030-01-01')).toBe(3);
    });

    it('the alert lead counts every calendar day', () => {
      expect(getDocumentStatus({ expiryDate: dayAfter, alertLeadDays: 1 }, dayBefore)).toBe('valid');
      expect(getDocumentStatus({ expiryDate: dayAfter, alertLeadDays: 2 }, dayBefore)).toBe('expiring');
    });

    it('shiftByDays visits every calendar day', () => {
      expect(shiftByDays(shiftByDays(dayBefore, 1), 1)).toBe(dayAfter);
    });
  });
});
