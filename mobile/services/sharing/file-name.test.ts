import { sanitizeFileName } from './file-name';

test.each([
  ['STCW II/1: Officer.pdf', 'STCW II 1 Officer.pdf'],
  ['../../Passport.jpg', 'Passport.jpg'],
  ['Паспорт моряка.jpg', 'Паспорт моряка.jpg'],
  ['???.jpg', 'Berthbook.jpg'],
  [`${'证'.repeat(120)}.pdf`, `${'证'.repeat(60)}.pdf`],
])('sanitizes %s', (fileName, expected) => {
  expect(sanitizeFileName(fileName)).toBe(expected);
});
