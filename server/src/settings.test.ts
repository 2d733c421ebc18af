import { expect, test } from 'vitest';
import { parseSettings } from './settings';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://localhost/berthbook',
  PUBLIC_URL: 'https://example.com',
  STORAGE_DIR: 'files',
  SMTP_URL: 'smtp://mail.example.com:587',
  MAIL_FROM: 'Berthbook <no-reply@example.com>',
  OPERATOR_EMAIL: 'operator@example.com',
};

test('defaults to loopback and port 3000', () => {
  expect(parseSettings({ ...REQUIRED_SETTINGS, PORT: '' })).toEqual({
    ...REQUIRED_SETTINGS,
    HOST: '127.0.0.1',
    PORT: 3000,
  });
});

test('names every missing setting', () => {
  expect(() => parseSettings({})).toThrow(
    'DATABASE_URL is not set; PUBLIC_URL is not set; STORAGE_DIR is not set',
  );
});

test.each([
  ['DATABASE_URL', 'mysql://localhost'],
  ['PUBLIC_URL', 'example.com'],
  ['SMTP_URL', 'mail.example.com:587'],
  ['MAIL_FROM', 'Berthbook'],
  ['OPERATOR_EMAIL', 'operator'],
  ['PORT', 'http'],
  ['PORT', '70000'],
  ['APNS_KEY_ID', 'AuthKey_ABC123DEFG.p8'],
  ['APNS_ENVIRONMENT', 'development'],
])('names %s when it is %s', (name, value) => {
  expect(() => parseSettings({ ...REQUIRED_SETTINGS, [name]: value })).toThrow(`${name} must be`);
});

test('names the missing part of partial APNs credentials', () => {
  expect(() =>
    parseSettings({ ...REQUIRED_SETTINGS, APNS_KEY_FILE: 'key.p8', APNS_KEY_ID: 'ABC123DEFG' }),
  ).toThrow('Invalid settings: APNS_TEAM_ID is not set; APNS_BUNDLE_ID is not set');
});
