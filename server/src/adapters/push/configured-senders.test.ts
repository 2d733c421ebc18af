import { generateKeyPairSync } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { createPushSenders } from './configured-senders';

const APNS_SETTINGS = {
  APNS_KEY_ID: 'ABC123DEFG',
  APNS_TEAM_ID: 'DEF123GHIJ',
  APNS_BUNDLE_ID: 'com.example.app',
};
const privateKey = generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey.export({
  type: 'pkcs8',
  format: 'pem',
});

async function writeKeyFile(content) {
  const directory = await mkdtemp(join(tmpdir(), 'berthbook-key-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const path = join(directory, 'key');
  await writeFile(path, content);
  return path;
}

test('creates no sender without credentials', () => {
  expect(createPushSenders({})).toEqual({});
});

test('rejects an APNS_KEY_FILE that holds no key', async () => {
  const settings = { ...APNS_SETTINGS, APNS_KEY_FILE: await writeKeyFile('not a key') };
  expect(() => createPushSenders(settings)).toThrow('Failed to generate token');
});

test('names an invalid FCM_SERVICE_ACCOUNT_FILE without quoting its content', async () => {
  const path = await writeKeyFile(privateKey);
  expect(() => createPushSenders({ FCM_SERVICE_ACCOUNT_FILE: path })).toThrow(
    new Error(`${path} is not a Google service account key in JSON format`),
  );
});
