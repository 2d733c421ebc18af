import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { createHiringHelpers } from '../test-support/hiring';
import { setUpTestServer } from '../test-support/test-server';
import { DEFAULT_ACCOUNT_ID } from './db/schema';

const server = await setUpTestServer();
const { registerCompany, registerPendingCompany } = createHiringHelpers(server);

function runAdminCommand(...commandArguments) {
  return promisify(execFile)(process.execPath, ['--import', 'tsx', 'admin.ts', ...commandArguments], {
    cwd: import.meta.dirname,
    env: { DATABASE_URL: server.databaseUrl },
  });
}

test('approve-company approves the company and mails its admin', async () => {
  const admin = await registerPendingCompany();
  await runAdminCommand('approve-company', admin.account.id);
  expect((await admin.get('/api/company')).body.status).toBe('approved');
  expect((await server.smtpListener.waitForMail(admin.user.email, /approved/)).text).toContain(
    'http://127.0.0.1/company',
  );
});

test('suspend-company suspends the company', async () => {
  const admin = await registerCompany();
  await runAdminCommand('suspend-company', admin.account.id);
  expect((await admin.get('/api/company')).body.status).toBe('suspended');
});

test('list-companies prints the id, status and admin of a company', async () => {
  const { account, user } = await registerPendingCompany();
  expect((await runAdminCommand('list-companies')).stdout).toMatch(
    new RegExp(`${account.id}.*pending.*${user.email}`),
  );
});

test.each([
  [['approve-company'], 'Usage'],
  [['approve-company', '42'], 'No company has the id 42'],
  [['suspend-company', DEFAULT_ACCOUNT_ID], 'No company has the id'],
])('%j fails with "%s"', async (commandArguments, message) => {
  await expect(runAdminCommand(...commandArguments)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining(message),
  });
});
