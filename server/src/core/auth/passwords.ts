import { hash, verify } from '@node-rs/argon2';
import { dictionary } from '@zxcvbn-ts/language-common';
import { createFieldError } from '../api-error';

const COMMON_PASSWORDS = new Set(dictionary['passwords-common']);

// Keyboards differ in how they encode the same accented letter.
function normalizePassword(password: string): string {
  return password.normalize('NFKC');
}

/** Returns an argon2id hash. Rejects a common password. */
export async function hashNewPassword(password: string): Promise<string> {
  const normalizedPassword = normalizePassword(password);
  if (COMMON_PASSWORDS.has(normalizedPassword.toLowerCase())) {
    throw createFieldError('password_too_common', 'password');
  }
  return hash(normalizedPassword);
}

export async function verifyPassword(password: string, passwordHash: string | undefined): Promise<boolean> {
  if (passwordHash !== undefined) return verify(passwordHash, normalizePassword(password));
  // An unknown user costs one hash too, so the response time does not reveal who is registered.
  await hash(password);
  return false;
}
