import { describe, expect, it } from 'vitest';
import { getFieldErrors } from '../../test-support/field-errors';
import { ERROR_MESSAGES } from '../errors';
import { registrationSchema } from './auth';

const REGISTRATION = {
  fullName: 'Ana Example',
  email: 'ana@example.com',
  password: 'k3el-h4ul',
  termsAccepted: true,
};

describe('registrationSchema', () => {
  it('trims and lowercases the e-mail address', () => {
    expect(registrationSchema.parse({ ...REGISTRATION, email: ' Ana@Example.COM ' }).email).toBe(
      'ana@example.com',
    );
  });

  it('keeps spaces in the password', () => {
    expect(registrationSchema.parse({ ...REGISTRATION, password: ' abc de ' }).password).toBe(' abc de ');
  });

  it.each([
    ['email', 'ana@example', 'invalid_email'],
    ['password', '1234567', 'password_too_short'],
    ['termsAccepted', false, 'terms_not_accepted'],
    ['termsAccepted', undefined, 'terms_not_accepted'],
    ['fullName', undefined, 'required'],
  ])('rejects %s %j with %s', (field, input, errorCode) => {
    const errors = getFieldErrors(registrationSchema, { ...REGISTRATION, [field]: input });
    expect(errors).toEqual({ [field]: ERROR_MESSAGES[errorCode] });
  });
});
