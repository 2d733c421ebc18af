import { expect, test } from 'vitest';
import { parseAddressList } from './address-list';

test.each([
  ['a column with a header', 'E-mail address\r\nana@example.com\r\n\r\nBEN@example.com \r\n'],
  ['rows with tabs', 'Cruz, Ana\tC/O\tana@example.com\nBen\tAB\tben@example.com'],
  ['CSV with a header', 'Name,Email,Rank\n"Cruz, Ana","ana@example.com",C/O\nBen,ben@example.com,AB\n,,'],
  ['rows without a header', 'Ana;ana@example.com\nBen;ben@example.com'],
  ['quoted display names', '"Cruz, A" <ana@example.com>; "Ben @ sea" <ben@example.com>;'],
  ['unquoted display names', 'Cruz, Ana <ana@example.com>; Peña, Ben J. <ben@example.com>'],
  [
    'addresses as display names',
    "'ana@example.com' <ana@example.com>, ben@example.com<mailto:ben@example.com>",
  ],
  ['names without brackets', 'Ana dela Cruz ana@example.com\nBen (ben@example.com)'],
  ['mailto links', 'mailto:ana@example.com?subject=Hello\nMAILTO:ben@example.com'],
  ['trailing dots', 'ana@example.com.\nben@example.com...'],
  ['spaces', 'ana@example.com ben@example.com'],
  ['invisible and full-width characters', '\uFEFFana@example.com\u200B\u00A0\nben＠example.com'],
])('reads %s', (_name, text) => {
  expect(parseAddressList(text)).toMatchObject([
    { email: 'ana@example.com', status: 'new' },
    { email: 'ben@example.com', status: 'new' },
  ]);
});

test('keeps an apostrophe and a plus sign', () => {
  expect(parseAddressList("o'neil+sea@example.com")).toMatchObject([{ email: "o'neil+sea@example.com" }]);
});

test('marks a repeated address in any case', () => {
  expect(parseAddressList('ana@example.com, Ana <ANA@example.com>')).toMatchObject([
    { status: 'new' },
    { status: 'repeated' },
  ]);
});

test.each([
  'ben@example',
  'ben.example.com',
  'ben@@example.com',
  'ben cruz@example.com',
  'Ben Cruz',
  'Ben <ben>',
  'peña@example.com',
])('names %s in a list as invalid', (text) => {
  expect(parseAddressList(`ana@example.com; ${text}`)[1]).toEqual({ text, email: null, status: 'invalid' });
});

test.each(['Ben\tAB', 'Ben\tno email'])('names the row %j, which has no address', (row) => {
  expect(parseAddressList(`Name\tEmail\nAna\tana@example.com\n${row}`)[1]).toEqual({
    text: row.replace('\t', ', '),
    email: null,
    status: 'invalid',
  });
});

test('does not take a first row without an address for a header', () => {
  expect(parseAddressList('Ben\tno email\nAna\tana@example.com')).toMatchObject([
    { status: 'invalid' },
    { status: 'new' },
  ]);
});
