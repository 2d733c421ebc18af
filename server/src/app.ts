import { Hono } from 'hono';
import type { Database } from './db/database';
import type { Adapters } from './server';

export function createApp({ database }: Adapters & { database: Database }): Hono {
  return new Hono().get('/api/health', async (c) => {
    await database.execute('select 1');
    return c.json({ status: 'ok' });
  });
}
