import { Client, type QueryResultRow } from 'pg';

/** Uses a connection of its own, so it works while the server's connections are being terminated. */
export async function executeSql(
  databaseUrl: string,
  statement: string,
  values: unknown[] = [],
): Promise<QueryResultRow[]> {
  const client = new Client(databaseUrl);
  await client.connect();
  const { rows } = await client.query(statement, values).finally(() => client.end());
  return rows;
}
