import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buffer, text } from 'node:stream/consumers';
import { LIMITS } from '@berthbook/domain/limits';
import { createStorage } from '@berthbook/server/adapters/storage/configured-storage';
import { afterAll, describe, expect, test } from 'vitest';
import { createMemoryStorage } from './memory-storage';

const S3_SETTINGS = {
  S3_ENDPOINT: process.env.TEST_S3_ENDPOINT,
  S3_REGION: process.env.TEST_S3_REGION,
  S3_BUCKET: process.env.TEST_S3_BUCKET,
  S3_ACCESS_KEY_ID: process.env.TEST_S3_ACCESS_KEY_ID,
  S3_SECRET_ACCESS_KEY: process.env.TEST_S3_SECRET_ACCESS_KEY,
};
const S3_CONNECTION_POOL_SIZE = 50;

const storageDirectory = await mkdtemp(join(tmpdir(), 'berthbook-test-'));
afterAll(() => rm(storageDirectory, { recursive: true }));

function defineContractTests(createSubject) {
  async function storeFile(content) {
    const storage = createSubject();
    const key = `${randomUUID()}.content`;
    await storage.writeFile(key, Buffer.from(content));
    return { storage, key };
  }

  test.each([0, 1, LIMITS.fileBytes])('reads back a file of %i bytes', async (byteCount) => {
    const bytes = randomBytes(byteCount);
    const { storage, key } = await storeFile(bytes);
    expect(bytes.equals(await buffer(await storage.readFile(key)))).toBe(true);
  });

  test('replaces the content of an existing key', async () => {
    const { storage, key } = await storeFile('first version');
    await storage.writeFile(key, Buffer.from('second'));
    expect(await text(await storage.readFile(key))).toBe('second');
  });

  test('rejects a read of a missing key', async () => {
    await expect(createSubject().readFile(randomUUID())).rejects.toThrow();
  });

  test('rejects a read of a deleted key', async () => {
    const { storage, key } = await storeFile('scan');
    await storage.deleteFile(key);
    await expect(storage.readFile(key)).rejects.toThrow();
  });

  test('accepts a deletion of a missing key', async () => {
    await expect(createSubject().deleteFile(randomUUID())).resolves.toBeUndefined();
  });

  test('keeps a file when a prefix of its key is deleted', async () => {
    const { storage, key } = await storeFile('scan');
    await storage.deleteFile(key.slice(0, -1));
    expect(await text(await storage.readFile(key))).toBe('scan');
  });

  test('serves a read while many other streams are unread', async () => {
    const { storage, key } = await storeFile(randomBytes(512 * 1024));
    const unreadStreams = await Promise.all(
      Array.from({ length: S3_CONNECTION_POOL_SIZE }, () => storage.readFile(key)),
    );
    expect((await buffer(await storage.readFile(key))).length).toBe(512 * 1024);
    await Promise.all(unreadStreams.map((stream) => stream.cancel()));
  });
}

describe('memory', () => defineContractTests(createMemoryStorage));
describe('disk', () => defineContractTests(() => createStorage({ STORAGE_DIR: storageDirectory })));
// .ci/run starts an S3 server and sets TEST_S3_*.
describe.runIf(S3_SETTINGS.S3_ENDPOINT)('S3', () => defineContractTests(() => createStorage(S3_SETTINGS)));
