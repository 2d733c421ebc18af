import { expect, test } from 'vitest';
import { listUsualDocuments } from '../catalogues/usual-documents';
import { findCoveringDocument, indexDocumentsByType, listCoverageOptions } from './document-coverage';

function findCoveringType(requiredType, expiryDatesByType) {
  const documents = Object.entries(expiryDatesByType).map(([type, expiryDate]) => ({ type, expiryDate }));
  return findCoveringDocument(listCoverageOptions(requiredType), indexDocumentsByType(documents))?.type;
}

test('a higher ticket satisfies a lower one', () => {
  expect(findCoveringType('Security Awareness', { SSO: null })).toBe('SSO');
});

test('a lower ticket does not satisfy a higher one', () => {
  expect(findCoveringType('CoC Master', { 'CoC Chief Mate': null })).toBeUndefined();
});

test("an employer's medical is not the statutory one", () => {
  expect(findCoveringType('Medical Fitness Certificate', { PEME: null })).toBeUndefined();
});

test('the four courses are basic training until the first of them expires', () => {
  expect(findCoveringType('BT', { PST: '2030-01-01', FPFF: '2029-01-01', EFA: null, PSSR: null })).toBe(
    'FPFF',
  );
});

test('three of the four courses are not basic training', () => {
  expect(findCoveringType('BT', { PST: null, FPFF: null, EFA: null })).toBeUndefined();
});

test('the longest-valid document covers', () => {
  expect(findCoveringType('ROC', { ROC: '2027-01-01', GOC: '2030-01-01' })).toBe('GOC');
});

test('a type outside the catalogue matches itself in any case', () => {
  expect(findCoveringType('Company induction', { 'COMPANY INDUCTION': null })).toBe('COMPANY INDUCTION');
});

test('a senior officer on an oil/chemical tanker needs both advanced endorsements', () => {
  expect(listUsualDocuments('C/E', 'Oil/Chemical').filter((type) => type.includes('Tanker'))).toEqual([
    'Advanced Oil Tanker',
    'Advanced Chemical Tanker',
  ]);
});
