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
const S3_SETTINGS = {
  S3_ENDPOINT: 'https://s3.example.com',
  S3_REGION: 'eu-west-1',
  S3_BUCKET: 'berthbook',
  S3_ACCESS_KEY_ID: 'access-key',
  S3_SECRET_ACCESS_KEY: 'secret-key',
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
    'DATABASE_URL is not set; PUBLIC_URL is not set; SMTP_URL is not set; MAIL_FROM is not set; ' +
      'OPERATOR_EMAIL is not set; STORAGE_DIR is not set',
  );
});

test.each([
  ['DATABASE_URL', 'mysql://localhost'],
  ['PUBLIC_URL', 'example.com'],
  ['PUBLIC_URL', 'http://example.com'],
  ['PUBLIC_URL', 'http://localhost.example.com'],
  ['PUBLIC_URL', 'https://example.com/berthbook'],
  ['TRUSTED_PROXY', 'true'],
  ['TRUSTED_PROXY', '0.0.0.0/0'],
  ['S3_ENDPOINT', 'http://s3.example.com'],
  ['FCM_SERVICE_ACCOUNT_FILE', 'missing.json'],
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

test.each(['http://localhost:3000', 'http://127.0.0.1', 'http://[::1]:3000'])(
  'accepts the loopback PUBLIC_URL %s',
  (url) => {
    expect(parseSettings({ ...REQUIRED_SETTINGS, PUBLIC_URL: url }).PUBLIC_URL).toBe(url);
  },
);

test('splits TRUSTED_PROXY at commas', () => {
  const settings = parseSettings({ ...REQUIRED_SETTINGS, TRUSTED_PROXY: '::1, 10.0.0.0/8' });
  expect(settings.TRUSTED_PROXY).toEqual(['::1', '10.0.0.0/8']);
});

test('accepts S3 settings instead of STORAGE_DIR', () => {
  expect(parseSettings({ ...REQUIRED_SETTINGS, ...S3_SETTINGS, STORAGE_DIR: '' })).toMatchObject(S3_SETTINGS);
});

test('rejects S3 settings together with STORAGE_DIR', () => {
  expect(() => parseSettings({ ...REQUIRED_SETTINGS, ...S3_SETTINGS })).toThrow('STORAGE_DIR must be unset');
});

test.each(Object.keys(S3_SETTINGS))('names %s when it is the missing S3 setting', (name) => {
  expect(() => parseSettings({ ...REQUIRED_SETTINGS, ...S3_SETTINGS, STORAGE_DIR: '', [name]: '' })).toThrow(
    `Invalid settings: ${name} is not set`,
  );
});

test('names the missing part of partial APNs credentials', () => {
  expect(() =>
    parseSettings({ ...REQUIRED_SETTINGS, APNS_KEY_FILE: import.meta.filename, APNS_KEY_ID: 'ABC123DEFG' }),
  ).toThrow('Invalid settings: APNS_TEAM_ID is not set; APNS_BUNDLE_ID is not set');
});
