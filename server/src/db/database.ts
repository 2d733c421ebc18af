import { fileURLToPath } from 'node:url';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { DatabaseError, Pool, type PoolClient } from 'pg';
import type { Logger } from 'pino';
import * as schema from './schema';

type Connection = NodePgDatabase<typeof schema>;

export type Transaction = Parameters<Parameters<Connection['transaction']>[0]>[0] & {
  /** The pooled connection that runs the transaction. */
  connection: Connection;
  /** Runs `callback` once the commit is acknowledged, and never after a rollback. */
  afterCommit: (callback: () => void) => void;
};
export type Database = Omit<Connection, 'transaction'> & {
  $client: Pool;
  transaction: <Result>(runQueries: (transaction: Transaction) => Promise<Result>) => Promise<Result>;
};
export type QueryExecutor = Omit<Connection, 'transaction'>;

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('migrations', import.meta.url));
const CONNECTION_TIMEOUT_MS = 30_000;
const DRIZZLE_OPTIONS = { schema, casing: 'snake_case' } as const;

export function createPool(connectionString: string, logger: Logger, maxConnectionCount?: number): Pool {
  const pool = new Pool({
    connectionString,
    max: maxConnectionCount,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // An unhandled `error` event ends the process, and the pool listens only to its idle clients.
  const logConnectionError = (error: Error): void => logger.warn({ err: error }, 'Database connection lost');
  pool.on('error', logConnectionError);
  pool.on('acquire', (client) => client.on('error', logConnectionError));
  pool.on('release', (_error, client) => client.off('error', logConnectionError));
  return pool;
}

function memoizeByIdentity<Key extends object, Value>(createValue: (key: Key) => Value): (key: Key) => Value {
  const values = new WeakMap<Key, Value>();
  return (key) => {
    const value = values.get(key) ?? createValue(key);
    values.set(key, value);
    return value;
  };
}

export function createDatabase(connectionString: string, logger: Logger): Database {
  const pool = createPool(connectionString, logger);
  const getConnection = memoizeByIdentity((client: PoolClient) => drizzle(client, DRIZZLE_OPTIONS));

  // Replaces Drizzle's pool transaction, which never releases a connection that fails during BEGIN.
  async function runTransaction<Result>(
    runQueries: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    const client = await pool.connect();
    const connection = getConnection(client);
    const commitCallbacks: (() => void)[] = [];
    const afterCommit = (callback: () => void): void => void commitCallbacks.push(callback);
    const result = await connection
      .transaction((transaction) => runQueries(Object.assign(transaction, { connection, afterCommit })))
      .finally(() => client.release());
    for (const callback of commitCallbacks) callback();
    return result;
  }

  return Object.assign(drizzle(pool, DRIZZLE_OPTIONS), { transaction: runTransaction });
}

/** For hot queries in a transaction. One that is prepared on `Database` would run on another connection. */
export function preparePerConnection<Queries>(
  prepareQueries: (connection: Connection) => Queries,
): (transaction: Transaction) => Queries {
  const getQueries = memoizeByIdentity(prepareQueries);
  return ({ connection }) => getQueries(connection);
}

/** Safe to call from several processes at once. */
export async function migrateDatabase(database: Database): Promise<void> {
  const client = await database.$client.connect();
  try {
    await client.query(`select pg_advisory_lock(hashtext('berthbook_migrations'))`);
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    // Destroying the connection releases the advisory lock.
    client.release(true);
  }
}

export function isConstraintViolation(error: unknown, constraintName: string): boolean {
  return (
    error instanceof Error &&
    error.cause instanceof DatabaseError &&
    error.cause.constraint === constraintName
  );
}
