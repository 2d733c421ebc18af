import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { strFromU8, unzipSync } from 'fflate';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { buildDocument, createPdf } from '../../../test-support/fixtures';
import { createHiringHelpers } from '../../../test-support/hiring';
import { createPopulatedSeafarer } from '../../../test-support/populated-seafarer';
import { setUpTestServer } from '../../../test-support/test-server';
import { RATE_LIMITS } from '../../core/rate-limiter';
import { exportLinks } from '../../db/schema';

const server = await setUpTestServer();
const staff = await createHiringHelpers(server).registerCompany();
const seafarer = await createPopulatedSeafarer(server, staff);

const downloadArchive = async (client, path = '/api/me/export') => unzipSync((await client.get(path)).body);
const parseEntry = (bytes) => JSON.parse(strFromU8(bytes));

async function addDocument(client, title, pageCount = 1) {
  const { body } = await client.post('/api/documents', buildDocument({ title }));
  for (let index = 0; index < pageCount; index += 1) {
    await client.postFile(`/api/documents/${body.id}/image`, createPdf(), { pageId: randomUUID() });
  }
}

afterEach(() => vi.restoreAllMocks());

test('holds each kind of record and file under a readable name', async () => {
  expect(Object.keys(await downloadArchive(seafarer))).toEqual([
    'account.json',
    'profile.json',
    'documents.json',
    'assignments.json',
    'memberships.json',
    'applications.json',
    expect.stringMatching(/^messages\/1 Berthbook.*\.json$/),
    'messages/2 Example Shipping.json',
    'profile/Photo.jpg',
    'documents/1 Passport - page 1.pdf',
    `attachments/2-2 ${seafarer.marker}.pdf`,
  ]);
});

test('records refer to their files by path', async () => {
  const archive = await downloadArchive(seafarer);
  const [document] = parseEntry(archive['documents.json']);
  const message = parseEntry(archive['messages/2 Example Shipping.json']).at(-1);
  for (const path of [document.pages[0], message.attachment])
    expect(Buffer.from(archive[path])).toEqual(createPdf());
});

test("holds no password hash and nothing of a colleague's", async () => {
  const colleague = await createPopulatedSeafarer(server, staff);
  const text = Object.values(await downloadArchive(seafarer))
    .map((bytes) => strFromU8(bytes))
    .join();
  expect(text).toContain(seafarer.marker);
  for (const value of ['argon2', colleague.marker, colleague.applicationId])
    expect(text).not.toContain(value);
});

test('unsafe, repeated and long titles give distinct safe names', async () => {
  const client = await server.registerSeafarer();
  for (const title of ['../a\\b', '../a\\b', 'Ж'.repeat(100)]) await addDocument(client, title);
  expect(Object.keys(await downloadArchive(client)).filter((name) => name.endsWith('.pdf'))).toEqual([
    'documents/1 ..-a-b - page 1.pdf',
    'documents/2 ..-a-b - page 1.pdf',
    `documents/3 ${'Ж'.repeat(55)} - page 1.pdf`,
  ]);
});

test('an abandoned download leaves the remaining files unread', async () => {
  const pageCount = 12;
  const client = await server.registerSeafarer();
  await addDocument(client, 'Passport', pageCount);
  const readFile = vi
    .spyOn(server.storage, 'readFile')
    .mockImplementation(async () => new Blob([new Uint8Array(2 ** 23)]).stream());
  const response = await fetch(`${server.url}/api/me/export`, {
    headers: { Authorization: `Bearer ${client.token}` },
  });
  await expect.poll(() => readFile.mock.calls.length, { timeout: 20_000 }).toBeGreaterThan(0);
  await response.body.cancel();

  expect((await client.get('/api/me')).status).toBe(200);
  expect(readFile.mock.calls.length).toBeLessThan(pageCount);
});

test('a storage failure aborts the download and is logged', async () => {
  vi.spyOn(server.storage, 'readFile').mockRejectedValue(new Error('Storage unavailable'));
  await expect(seafarer.get('/api/me/export')).rejects.toThrow();
  expect(server.logLines.join()).toContain('Exporting data failed');
});

describe('the link', () => {
  async function createLink() {
    const client = await server.registerSeafarer();
    return { client, url: (await client.post('/api/me/export-link')).body.url };
  }

  test('works without credentials', async () => {
    const { client, url } = await createLink();
    expect(parseEntry((await downloadArchive(server.anonymous, url))['account.json'])).toEqual(client.user);
  });

  test('expires after 5 minutes', async () => {
    const { url } = await createLink();
    await server.database
      .update(exportLinks)
      .set({ expiresAt: sql`${exportLinks.expiresAt} - interval '5 minutes 1 second'` });
    expect((await server.anonymous.get(url)).status).toBe(401);
  });

  test('ends with its session', async () => {
    const { client, url } = await createLink();
    await client.post('/api/auth/logout');
    expect((await server.anonymous.get(url)).status).toBe(401);
  });

  test('is refused once the download limit is reached', async () => {
    const { client, url } = await createLink();
    for (let index = 0; index < RATE_LIMITS.exportsPerAccount.maxAttempts; index += 1) {
      await server.anonymous.get(url);
    }
    expect((await client.post('/api/me/export-link')).status).toBe(429);
  });

  test('has a token that is never logged', async () => {
    const { url } = await createLink();
    await server.anonymous.get(url);
    expect(server.logLines.join()).not.toContain(new URL(url, server.url).searchParams.get('token'));
  });
});
