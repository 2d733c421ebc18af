import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { setUpTestServer } from '../../../test-support/test-server';

const { database, logLines, registerSeafarer } = await setUpTestServer();
const seafarer = await registerSeafarer();

function findLogEntries({ headers }) {
  return logLines
    .map((line) => JSON.parse(line))
    .filter(({ requestId }) => requestId === headers['x-request-id']);
}

test('logs the route pattern, and no URL, header or user', async () => {
  const response = await seafarer.get(`/api/documents/${randomUUID()}?search=private`);
  expect(findLogEntries(response)).toEqual([
    {
      level: 30,
      time: expect.any(Number),
      pid: process.pid,
      hostname: expect.any(String),
      requestId: expect.any(String),
      method: 'GET',
      route: '/api/documents/:id',
      status: 404,
      durationMs: expect.any(Number),
      msg: 'Request handled',
    },
  ]);
});

test.each(['/api/secret-code', '/join/secret-code'])('keeps the path %s out of the log', async (path) => {
  expect(findLogEntries(await seafarer.get(path))).toHaveLength(1);
  expect(logLines.join()).not.toContain('secret-code');
});

test('logs a failure under the id of its request', async () => {
  await database.execute('alter table profiles add constraint no_home_port check (home_port is null)');
  expect(findLogEntries(await seafarer.put('/api/profile', { homePort: 'Manila' }))).toMatchObject([
    { msg: 'Request failed', route: '/api/profile' },
    { msg: 'Request handled', status: 500 },
  ]);
});
