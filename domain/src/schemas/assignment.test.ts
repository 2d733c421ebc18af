import { describe, expect, it } from 'vitest';
import { getFieldErrors } from '../../test-support/field-errors';
import { ERROR_MESSAGES } from '../errors';
import { assignmentFieldsSchema, assignmentUpdateSchema } from './assignment';

const REQUIRED_FIELDS = {
  vesselName: 'Example Star',
  vesselType: 'VLCC',
  rank: 'C/O',
  company: 'Example Shipping',
  signOn: '2027-01-10',
};

describe('assignmentFieldsSchema', () => {
  it.each([
    ['imo', '9319466', '9319466'],
    ['imo', 'IMO 9319466', '9319466'],
    ['imo', ' imo no. 931 9466 ', '9319466'],
    ['imo', 'IMO number: 9319466', '9319466'],
    ['imo', '', null],
    ['vesselName', '  Example Star ', 'Example Star'],
    ['vesselType', 'VLCC', 'VLCC'],
    ['signOff', '', null],
    ['signOff', '2027-01-10', '2027-01-10'],
    ['grossTonnage', '32,987', 32987],
    ['grossTonnage', '32.987', 32987],
    ['grossTonnage', '32 987', 32987],
    ['grossTonnage', ' ', null],
    ['description', null, ''],
  ])('parses %s %j as %j', (field, input, expected) => {
    expect(assignmentFieldsSchema.parse({ ...REQUIRED_FIELDS, [field]: input })[field]).toBe(expected);
  });

  it.each([
    ['imo', 'invalid_imo_check_digit', '8814274'],
    ['imo', 'invalid_imo_format', '931946'],
    ['vesselName', 'required', '  '],
    ['vesselName', 'invalid_characters', 'Example\u0000Star'],
    ['signOn', 'required', ''],
    ['signOn', 'invalid_date', '2027-02-29'],
    ['signOn', 'ambiguous_date', '03/04/2027'],
    ['signOff', 'sign_off_before_sign_on', '2027-01-09'],
    ['plannedSignOff', 'sign_off_before_sign_on', '2027-01-09'],
    ['grossTonnage', 'invalid_quantity', '32.5'],
    ['deadweight', 'invalid_quantity', '0'],
    ['description', 'description_too_long', 'a'.repeat(501)],
  ])('rejects %s with %s', (field, errorCode, input) => {
    const errors = getFieldErrors(assignmentFieldsSchema, { ...REQUIRED_FIELDS, [field]: input });
    expect(errors).toEqual({ [field]: ERROR_MESSAGES[errorCode] });
  });

  it('reports the date order together with an invalid quantity', () => {
    const input = { ...REQUIRED_FIELDS, signOff: '2027-01-09', grossTonnage: 'abc' };
    expect(getFieldErrors(assignmentFieldsSchema, input)).toEqual({
      signOff: ERROR_MESSAGES.sign_off_before_sign_on,
      grossTonnage: ERROR_MESSAGES.invalid_quantity,
    });
  });

  it.each([null, 'text', {}, { signOn: 5, signOff: [] }])('rejects %j without throwing', (input) => {
    expect(assignmentFieldsSchema.safeParse(input).success).toBe(false);
  });

  it('clears plannedSignOff when signOff is set', () => {
    const input = { ...REQUIRED_FIELDS, signOff: '2027-05-01', plannedSignOff: '2027-06-01' };
    expect(assignmentFieldsSchema.parse(input).plannedSignOff).toBeNull();
  });
});

it('assignmentUpdateSchema applies no defaults to omitted fields', () => {
  expect(assignmentUpdateSchema.parse({ rank: 'Master' })).toStrictEqual({ rank: 'Master' });
});
