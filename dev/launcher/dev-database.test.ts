import getPort from 'get-port';
import { Client } from 'pg';
import { expect, it, onTestFinished } from 'vitest';
import { createTestDatabase } from '../../server/test-support/test-database';
import { createDatabaseIfMissing } from './dev-database';

async function queryRows(databaseUrl, statement) {
  const client = new Client(databaseUrl);
  await client.connect();
  const { rows } = await client.query(statement).finally(() => client.end());
  return rows;
}

it('creates a missing database', async () => {
  const { url, drop } = await createTestDatabase();
  await drop();
  await createDatabaseIfMissing(url);
  onTestFinished(drop);
  expect(await queryRows(url, 'select 1 as value')).toEqual([{ value: 1 }]);
});

it('keeps the rows of an existing database', async () => {
  const { url, drop } = await createTestDatabase();
  onTestFinished(drop);
  await queryRows(url, 'create table records as select 1 as value');
  await createDatabaseIfMissing(url);
  expect(await queryRows(url, 'select value from records')).toEqual([{ value: 1 }]);
});

it('reports an unreachable server and the remedy in two lines', async () => {
  const port = await getPort({ host: '127.0.0.1' });
  await expect(
    createDatabaseIfMissing(`postgres://postgres@127.0.0.1:${port}/berthbook_dev`),
  ).rejects.toThrow(
    /^Cannot connect to PostgreSQL at 127\.0\.0\.1:\d+: .+\nStart PostgreSQL .+DATABASE_URL.+$/,
  );
});
