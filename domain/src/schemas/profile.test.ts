import { describe, expect, it } from 'vitest';
import { getFieldErrors } from '../../test-support/field-errors';
import { ERROR_MESSAGES } from '../errors';
import { createProfileUpdateSchema } from './profile';

const TODAY = '2027-01-10';
const schema = createProfileUpdateSchema(() => TODAY);

describe('profile phone', () => {
  it.each([
    ['+63 917 555 0100', '+639175550100'],
    ['0063-917-555-0100', '+639175550100'],
    ['(+63) 917 555 0100', '+639175550100'],
    ['(0063) 917 555 0100', '+639175550100'],
    ['+63 0917 555 0100', '+639175550100'],
    ['+44 (0)20 7946 0958', '+442079460958'],
    ['+1 (202) 555.0142', '+12025550142'],
    ['\u202a+63 917 555 0100\u202c', '+639175550100'],
  ])('stores %j as %s', (phone, expected) => {
    expect(schema.parse({ phone }).phone).toBe(expected);
  });

  it.each(['0917 555 0100', '+63 917', '+999 555 0100', 'none'])('rejects %j', (phone) => {
    expect(getFieldErrors(schema, { phone })).toEqual({ phone: ERROR_MESSAGES.invalid_phone });
  });
});

describe('profile update', () => {
  it.each([
    ['phone', ' ', null],
    ['dob', TODAY, TODAY],
    ['fullName', ' Nguyễn Văn Mẫu ', 'Nguyễn Văn Mẫu'],
    ['languages', 'English, Tagalog; English /', ['English', 'Tagalog']],
    ['nextOfKin', { name: ' ', phone: '' }, null],
  ])('parses %s %j as %j', (field, input, expected) => {
    expect(schema.parse({ [field]: input })).toStrictEqual({ [field]: expected });
  });

  it.each([
    ['dob', 'birth_date_in_future', { dob: '2027-01-11' }],
    ['fullName', 'required', { fullName: '' }],
    ['nextOfKin.phone', 'required', { nextOfKin: { name: 'Ben Example', phone: '' } }],
    ['nextOfKin.name', 'required', { nextOfKin: { name: '', phone: '+639175550100' } }],
  ])('rejects %s with %s', (fieldPath, errorCode, input) => {
    expect(getFieldErrors(schema, input)).toEqual({ [fieldPath]: ERROR_MESSAGES[errorCode] });
  });
});

it('reports a future dob together with an invalid phone', () => {
  expect(getFieldErrors(schema, { dob: '2027-01-11', phone: '0917' })).toEqual({
    dob: ERROR_MESSAGES.birth_date_in_future,
    phone: ERROR_MESSAGES.invalid_phone,
  });
});
