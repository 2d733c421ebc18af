import { gunzipSync } from 'node:zlib';
import { Hono } from 'hono';
import { describe, expect, test } from 'vitest';
import { compressWithEtag } from './middleware';

const LONG_LIST = { items: Array(100).fill('Passport') };
const routes = new Hono()
  .use(compressWithEtag)
  .get('/long', (c) => c.json(LONG_LIST))
  .get('/empty', (c) => c.json({ items: [] }))
  .get('/error', (c) => c.json({}, 401));

async function getEtag(path) {
  return (await routes.request(path)).headers.get('ETag');
}

describe('compressWithEtag', () => {
  test('compresses a long list', async () => {
    const response = await routes.request('/long', { headers: { 'Accept-Encoding': 'br, gzip' } });
    expect(response.headers.get('Content-Encoding')).toBe('gzip');
    expect(JSON.parse(gunzipSync(await response.arrayBuffer()).toString())).toEqual(LONG_LIST);
  });

  test.each([
    ['/empty', 'gzip'],
    ['/long', 'identity'],
    ['/long', 'gzip;q=0'],
  ])('does not compress %s for Accept-Encoding %s', async (path, encoding) => {
    const response = await routes.request(path, { headers: { 'Accept-Encoding': encoding } });
    expect(await response.json()).toHaveProperty('items');
  });

  test('answers the current tag with 304', async () => {
    const response = await routes.request('/long', { headers: { 'If-None-Match': await getEtag('/long') } });
    expect(response.status).toBe(304);
  });

  test('answers a stale tag with the list', async () => {
    const response = await routes.request('/long', { headers: { 'If-None-Match': await getEtag('/empty') } });
    expect(await response.json()).toEqual(LONG_LIST);
  });

  test('does not tag an error', async () => {
    expect(await getEtag('/error')).toBeNull();
  });
});
