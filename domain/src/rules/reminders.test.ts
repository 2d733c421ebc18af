import { describe, expect, it, vi } from 'vitest';
import { shiftByDays } from '../dates/iso-date';
import { listReminderDates, planReminders } from './reminders';

const PASSPORT = { id: 'passport', expiryDate: '2028-03-30', alertLeadDays: 30 };

describe('listReminderDates', () => {
  it('gives the start of the lead and the expiry date', () => {
    expect(listReminderDates(PASSPORT)).toEqual(['2028-02-29', '2028-03-30']);
  });

  it('gives one date when the lead is 0', () => {
    expect(listReminderDates({ ...PASSPORT, alertLeadDays: 0 })).toEqual(['2028-03-30']);
  });

  it('gives none without an expiry date', () => {
    expect(listReminderDates({ ...PASSPORT, expiryDate: null })).toEqual([]);
  });
});

describe('planReminders', () => {
  it.each([
    ['2028-02-29T08:59:59', [], ['2028-02-29', '2028-03-30']],
    ['2028-02-29T09:00:00', ['2028-02-29'], ['2028-03-30']],
    ['2028-03-30T09:00:00', ['2028-02-29', '2028-03-30'], []],
  ])('at %s, %j have elapsed and %j are upcoming', (localTime, elapsedDates, upcomingDates) => {
    const { elapsed, upcoming } = planReminders([PASSPORT], new Date(localTime));
    expect(elapsed.map(({ date }) => date)).toEqual(elapsedDates);
    expect(upcoming.map(({ date }) => date)).toEqual(upcomingDates);
  });

  it.each([
    ['Europe/London', ['2028-02-29T09:00:00Z', '2028-03-30T08:00:00Z']],
    ['Pacific/Kiritimati', ['2028-02-28T19:00:00Z', '2028-03-29T19:00:00Z']],
    ['Pacific/Honolulu', ['2028-02-29T19:00:00Z', '2028-03-30T19:00:00Z']],
  ])('fires at 09:00 in %s', (timeZone, expectedInstants) => {
    vi.stubEnv('TZ', timeZone);
    const { upcoming } = planReminders([PASSPORT], new Date('2028-01-01'));
    expect(upcoming.map(({ fireAt }) => fireAt)).toEqual(expectedInstants.map(Date.parse));
  });

  it('keeps the nearest 60', () => {
    const dates = Array.from({ length: 70 }, (_, index) => shiftByDays('2028-02-01', index));
    const documents = dates.map((expiryDate) => ({ id: expiryDate, expiryDate, alertLeadDays: 0 })).reverse();
    const { upcoming } = planReminders(documents, new Date('2028-01-01'));
    expect(upcoming.map(({ date }) => date)).toEqual(dates.slice(0, 60));
  });
});
