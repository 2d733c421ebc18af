import { Client, escapeIdentifier } from 'pg';
import { LaunchError } from './launch-error';

async function connectToMaintenanceDatabase(databaseUrl: string): Promise<Client> {
  const maintenanceUrl = new URL(databaseUrl);
  maintenanceUrl.pathname = 'postgres';
  const client = new Client({ connectionString: maintenanceUrl.href, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    return client;
  } catch (error) {
    // When a host has several addresses, Node reports an AggregateError with an empty `message`.
    const { message, code } = error as NodeJS.ErrnoException;
    throw new LaunchError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port}: ${message || code}\n` +
        'Start PostgreSQL 15 or newer, or set DATABASE_URL=postgres://USER:PASSWORD@HOST:PORT/berthbook_dev',
    );
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  if (!databaseName)
    throw new LaunchError('DATABASE_URL has no database name. Append one, such as /berthbook_dev');

  const client = await connectToMaintenanceDatabase(databaseUrl);
  try {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [databaseName]);
    if (rowCount === 0) await client.query(`create database ${escapeIdentifier(databaseName)}`);
  } finally {
    await client.end();
  }
}
