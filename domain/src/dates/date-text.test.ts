import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { formatDate, parseDateReadings, parseDateText } from './date-text';
import { shiftByDays } from './iso-date';

const SPANISH_MONTHS = 'ene feb mar abr may jun jul ago sep oct nov dic'.split(' ');

it('formatDate writes the month in letters', () => {
  expect(formatDate('2027-03-04')).toBe('4 Mar 2027');
});

it('parseDateReadings returns both readings of an ambiguous date', () => {
  expect(parseDateReadings('03/04/2018')).toEqual({ dayFirst: '2018-04-03', monthFirst: '2018-03-04' });
});

describe('parseDateText', () => {
  it.each([
    '2016-09-14',
    '2016/9/14',
    '2016 Sep 14',
    '14/09/2016',
    '9/14/2016',
    '14.09.16',
    '14-Sep-2016',
    '14SEP16',
    ' 14 sept. 2016 ',
    '14th September 2016',
    'September 14th, 2016',
    '14–09–2016',
    '２０１６／０９／１４',
  ])('reads %j', (text) => {
    expect(parseDateText(text)).toBe('2016-09-14');
  });

  it('reads a date whose day equals its month', () => {
    expect(parseDateText('05/05/2020')).toBe('2020-05-05');
  });

  it.each([
    ['1 Jan 49', '2049-01-01'],
    ['1 Jan 50', '1950-01-01'],
  ])('expands the two-digit year of %s', (text, expected) => {
    expect(parseDateText(text)).toBe(expected);
  });

  it.each([
    '',
    'tomorrow',
    '03/04/2018',
    '29 Feb 2027',
    '29 Feb 2100',
    '31/04/2027',
    '13/13/2027',
    '0 Jan 2027',
    'Mar 2027',
    '14 Mar 202',
    '14 Mar 20277',
    '14 Ma 2027',
    '14 Mar 2027 10',
    '1 Jan 1899',
  ])('returns null for %j', (text) => {
    expect(parseDateText(text)).toBeNull();
  });

  it.each([
    ['English', undefined],
    ['Spanish', SPANISH_MONTHS],
  ])('inverts formatDate with %s month labels', (_language, monthLabels) => {
    const dateArbitrary = fc.nat(100_000).map((dayCount) => shiftByDays('1900-01-01', dayCount));
    fc.assert(
      fc.property(dateArbitrary, (date) => {
        expect(parseDateText(formatDate(date, monthLabels), monthLabels)).toBe(date);
      }),
      { seed: 20270108, numRuns: 500 },
    );
  });
});
