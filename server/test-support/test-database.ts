import { randomBytes } from 'node:crypto';
import { Client } from 'pg';

const SERVER_URL = process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/postgres';

export interface TestDatabase {
  url: string;
  drop: () => Promise<void>;
}

function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(SERVER_URL);
  url.pathname = databaseName;
  return url.href;
}

async function executeAdminStatement(statement: string): Promise<void> {
  const client = new Client(buildDatabaseUrl('postgres'));
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Creates an empty database on the server of `DATABASE_URL`. The database that the URL names is not touched. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const databaseName = `berthbook_test_${randomBytes(8).toString('hex')}`;
  await executeAdminStatement(`create database ${databaseName}`);
  return {
    url: buildDatabaseUrl(databaseName),
    drop: () => executeAdminStatement(`drop database ${databaseName} with (force)`),
  };
}
