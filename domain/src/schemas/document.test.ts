import { describe, expect, it } from 'vitest';
import { getFieldErrors } from '../../test-support/field-errors';
import { ERROR_MESSAGES } from '../errors';
import { documentFieldsSchema, documentUpdateSchema } from './document';

const PASSPORT = { category: 'travel', type: 'Passport', title: 'Passport', issueDate: '2027-01-10' };

describe('documentFieldsSchema', () => {
  it.each([
    ['alertLeadDays', undefined, 60],
    ['alertLeadDays', '0', 0],
    ['alertLeadDays', ' 365 ', 365],
    ['expiryDate', '', null],
    ['expiryDate', '2027-01-10', '2027-01-10'],
    ['number', ' 007123 ', '007123'],
    ['issuer', '', null],
  ])('parses %s %j as %j', (field, input, expected) => {
    expect(documentFieldsSchema.parse({ ...PASSPORT, [field]: input })[field]).toBe(expected);
  });

  it.each([
    ['alertLeadDays', '366', 'invalid_alert_lead'],
    ['alertLeadDays', '-1', 'invalid_alert_lead'],
    ['alertLeadDays', '1.5', 'invalid_alert_lead'],
    ['alertLeadDays', '', 'invalid_alert_lead'],
    ['expiryDate', '2027-01-09', 'expiry_before_issue'],
    ['expiryDate', '2026-13-01', 'invalid_date'],
    ['category', 'visa', 'invalid_value'],
    ['title', null, 'required'],
  ])('rejects %s %j with %s', (field, input, errorCode) => {
    const errors = getFieldErrors(documentFieldsSchema, { ...PASSPORT, [field]: input });
    expect(errors).toEqual({ [field]: ERROR_MESSAGES[errorCode] });
  });
});

it('documentUpdateSchema applies no defaults to omitted fields', () => {
  expect(documentUpdateSchema.parse({ title: 'Visa' })).toStrictEqual({ title: 'Visa' });
});

it('reports the date order together with an invalid alertLeadDays', () => {
  const input = {
    category: 'travel',
    type: 'Passport',
    title: 'Passport',
    issueDate: '2027-01-10',
    expiryDate: '2027-01-09',
    alertLeadDays: '',
  };
  expect(getFieldErrors(documentFieldsSchema, input)).toEqual({
    expiryDate: ERROR_MESSAGES.expiry_before_issue,
    alertLeadDays: ERROR_MESSAGES.invalid_alert_lead,
  });
});
