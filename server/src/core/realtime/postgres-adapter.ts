import { createAdapter } from '@socket.io/postgres-adapter';
import { getTableName } from 'drizzle-orm';
import type { Pool, PoolClient } from 'pg';
import type { Logger } from 'pino';
import { socketPayloads } from '../../db/schema';

/** The adapter's default lets through a payload of exactly 8,000 bytes, which NOTIFY rejects. */
const PAYLOAD_THRESHOLD_BYTES = 7000;

/** `pool` is for the adapter alone. `onListening` runs each time that its LISTEN connection is established. */
export function createPostgresAdapter(
  pool: Pool,
  logger: Logger,
  onListening: () => void,
): ReturnType<typeof createAdapter> {
  let listenConnection: PoolClient | undefined;

  function isListenConnection(client: PoolClient): boolean {
    return !pool.ending && client.listenerCount('notification') > 0;
  }

  pool.on('connect', (client) => {
    // The adapter replaces a lost LISTEN connection, but never returns its slot to the pool.
    client.once('error', (error: Error) => {
      if (listenConnection === client) listenConnection = undefined;
      if (isListenConnection(client)) client.release(error);
    });
    // LISTEN is the only query on that connection, so `drain` marks its completion.
    client.on('drain', () => {
      if (!isListenConnection(client) || listenConnection === client) return;
      // A loss during LISTEN makes the adapter reconnect twice, which would leave no connection for publishing.
      listenConnection?.removeAllListeners('end').removeAllListeners('notification').release(true);
      listenConnection = client;
      onListening();
    });
  });

  return createAdapter(pool, {
    tableName: getTableName(socketPayloads),
    payloadThreshold: PAYLOAD_THRESHOLD_BYTES,
    errorHandler: (error) => logger.warn({ err: error }, 'Relaying a socket event failed'),
  });
}
