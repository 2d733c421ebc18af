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

  const checkedOutClients = new WeakSet<PoolClient>();

  function discardConnection(client: PoolClient): void {
    client.release(true);
    // The adapter releases its connection on close, and the pool throws on a second release.
    client.release = () => undefined;
  }

  function isListenConnection(client: PoolClient): boolean {
    return checkedOutClients.has(client) && client.listenerCount('notification') > 0;
  }

  pool.on('acquire', (client) => checkedOutClients.add(client));
  pool.on('release', (_error, client) => checkedOutClients.delete(client));
  pool.on('connect', (client) => {
    // The adapter replaces a lost LISTEN connection, but never returns its slot to the pool.
    client.once('error', () => {
      if (isListenConnection(client)) discardConnection(client);
    });
    // LISTEN is the only query on that connection, so `drain` marks its completion.
    client.on('drain', () => {
      if (!isListenConnection(client) || listenConnection === client) return;
      // A loss during LISTEN makes the adapter reconnect twice, which would leave no connection for publishing.
      if (listenConnection && isListenConnection(listenConnection))
        discardConnection(listenConnection.removeAllListeners('end'));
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
