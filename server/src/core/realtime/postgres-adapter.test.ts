import { createServer } from 'node:http';
import { pino } from 'pino';
import { Server } from 'socket.io';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createTestDatabase } from '../../../test-support/test-database';
import { createPool } from '../../db/database';
import { createPostgresAdapter } from './postgres-adapter';

test('keeps a connection for publishing after a loss during LISTEN', async () => {
  const testDatabase = await createTestDatabase();
  onTestFinished(testDatabase.drop);
  const logger = pino({ enabled: false });
  const pool = createPool(testDatabase.url, logger, 2);
  const cutFirstConnection = vi.fn().mockImplementationOnce((client) => client.connection.stream.destroy());
  // The adapter subscribes to notifications just before it sends LISTEN.
  pool.on('connect', (client) =>
    client.on('newListener', (event) => event === 'notification' && cutFirstConnection(client)),
  );
  const onListening = vi.fn();
  const io = new Server(createServer(), { adapter: createPostgresAdapter(pool, logger, onListening) });
  onTestFinished(() => io.close().then(() => pool.end()));

  await vi.waitFor(() => expect(onListening).toHaveBeenCalledTimes(2), { timeout: 20_000 });
  expect((await pool.query('select 1')).rowCount).toBe(1);
});
