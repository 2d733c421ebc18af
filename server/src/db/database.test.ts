import { pino } from 'pino';
import { expect, onTestFinished, test } from 'vitest';
import { createTestDatabase } from '../../test-support/test-database';
import { createDatabase } from './database';

test('a transaction releases a connection that fails during BEGIN', async () => {
  const testDatabase = await createTestDatabase();
  onTestFinished(testDatabase.drop);
  const database = createDatabase(testDatabase.url, pino({ enabled: false }));
  database.$client.once('acquire', (client) => void client.end());
  await expect(database.transaction(() => Promise.resolve())).rejects.toThrow('begin');
  expect(database.$client.totalCount).toBe(0);
});
