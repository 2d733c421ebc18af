import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { LIMITS } from '@berthbook/domain/limits';
import { expect, test } from 'vitest';
import { buildErrorResponse } from '../test-support/test-client';
import { createTestDatabase } from '../test-support/test-database';
import { buildRegistration, setUpTestServer, startTestServer } from '../test-support/test-server';

const { anonymous, database, databaseUrl, logLines, registerSeafarer } = await setUpTestServer();
const seafarer = await registerSeafarer();
const SECURITY_HEADERS = {
  'strict-transport-security': 'max-age=31536000; includeSubDomains',
  'x-content-type-options': 'nosniff',
};
const DOCUMENT_HEADERS = {
  ...SECURITY_HEADERS,
  'content-security-policy': expect.stringContaining("default-src 'none'; script-src 'self';"),
};
const API_HEADERS = { ...SECURITY_HEADERS, 'berthbook-api': '1', 'cache-control': 'no-store' };

test.each([
  ['/api/health', 200],
  ['/api/openapi.json', 200],
  ['/api/documents', 200],
  ['/api/documents/1', 404],
  ['/api/unknown', 404],
])('answers %s with %i and the API headers', async (path, status) => {
  expect(await seafarer.get(path)).toMatchObject({ status, headers: API_HEADERS });
});

test.each(['/', '/company', '/missing.js', '/api/files/1'])(
  'answers %s with the security headers',
  async (path) => {
    expect((await anonymous.get(path)).headers).toMatchObject(DOCUMENT_HEADERS);
  },
);

test('answers an unchanged list with 304 and the API headers', async () => {
  const { headers } = await seafarer.get('/api/documents');
  expect(await seafarer.get('/api/documents', { 'If-None-Match': headers.etag })).toMatchObject({
    status: 304,
    headers: API_HEADERS,
  });
});

test('answers a missing token with 401 and the API headers', async () => {
  expect(await anonymous.get('/api/documents')).toMatchObject({
    ...buildErrorResponse(401, 'unauthorized'),
    headers: API_HEADERS,
  });
});

test.each([
  ['invalid JSON', 400, 'malformed_request', 'application/json', '{'],
  ['a wrong content type', 400, 'malformed_request', 'text/plain', '{}'],
  ['a body that is not an object', 422, 'validation_failed', 'application/json', 'null'],
  ['an oversized body', 413, 'body_too_large', 'application/json', ' '.repeat(LIMITS.jsonBodyBytes + 1)],
])('rejects %s with %i %s', async (_description, status, code, contentType, body) => {
  expect(await anonymous.postRaw('/api/auth/login', contentType, body)).toMatchObject(
    buildErrorResponse(status, code),
  );
});

test("keeps a failed query's values out of the log", async () => {
  await database.execute('alter table profiles add constraint no_home_port check (home_port is null)');
  await seafarer.put('/api/profile', { homePort: 'Private value' });
  expect(logLines.join()).toContain('no_home_port');
  expect(logLines.join()).not.toContain('Private value');
});

test('recovers after its database connections are terminated', async () => {
  await Promise.all([database.execute('select 1'), database.execute('select 1')]);
  await database.execute(`
    select pg_terminate_backend(pid, 5000) from pg_stat_activity
    where datname = current_database() and pid <> pg_backend_pid()`);
  await expect.poll(() => anonymous.get('/api/health'), { timeout: 30_000 }).toMatchObject({ status: 200 });
});

test('finishes a request that is in flight at shutdown', async () => {
  const server = await startTestServer(databaseUrl);
  const request = createRequest(`${server.url}/api/auth/register`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', Expect: '100-continue', Connection: 'close' },
  });
  await once(request, 'continue');
  const shutdown = server.close();
  const [response] = await once(request.end(JSON.stringify(buildRegistration())), 'response');
  response.resume();
  await shutdown;
  expect(response.statusCode).toBe(201);
});

test('migrates an empty database when two servers start at once', async ({ onTestFinished }) => {
  const testDatabase = await createTestDatabase();
  onTestFinished(testDatabase.drop);
  const servers = await Promise.all([startTestServer(testDatabase.url), startTestServer(testDatabase.url)]);
  for (const server of servers) onTestFinished(server.close);
  const { token } = await servers[0].registerSeafarer();
  expect((await servers[1].anonymous.get('/api/me', { Authorization: `Bearer ${token}` })).status).toBe(200);
});
