import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { createWebAppRoutes } from './web-app';

const buildDirectory = await mkdtemp(join(tmpdir(), 'berthbook-test-'));
await mkdir(join(buildDirectory, '_expo'));
for (const name of ['index.html', '_expo/app-1a.js', '_expo/app-1a.js.br', '_expo/[id]-2b.js']) {
  await writeFile(join(buildDirectory, name), name);
}
afterAll(() => rm(buildDirectory, { recursive: true }));

const routes = createWebAppRoutes(buildDirectory);
const IMMUTABLE = 'public, max-age=31536000, immutable';

test.each([
  ['/', 'index.html', 'no-cache'],
  ['/documents/new', 'index.html', 'no-cache'],
  ['/_expo/app-1a.js', '_expo/app-1a.js', IMMUTABLE],
  ['/_expo/[id]-2b.js', '_expo/[id]-2b.js', IMMUTABLE],
  ['/_expo/%5Bid%5D-2b.js', '_expo/[id]-2b.js', IMMUTABLE],
])('serves %s from %s as %s', async (path, fileName, cacheControl) => {
  const response = await routes.request(path);
  expect(await response.text()).toBe(fileName);
  expect(response.headers.get('Cache-Control')).toBe(cacheControl);
});

test('serves the precompressed file that the browser accepts', async () => {
  const response = await routes.request('/_expo/app-1a.js', { headers: { 'Accept-Encoding': 'gzip, br' } });
  expect(await response.text()).toBe('_expo/app-1a.js.br');
});

test('answers 404 for a missing file', async () => {
  expect((await routes.request('/_expo/missing.js')).status).toBe(404);
});

test('answers 404 when the app is not built', async () => {
  expect((await createWebAppRoutes(join(buildDirectory, 'missing')).request('/')).status).toBe(404);
});

test.each([
  ['/company', 'index.html'],
  ['/company/jobs/new', 'index.html'],
  ['/company/_expo/app-1a.js', '_expo/app-1a.js'],
  ['/company-news', '404 Not Found'],
])('answers %s with %s under the base path /company', async (path, expectedText) => {
  const response = await createWebAppRoutes(buildDirectory, '/company').request(path);
  expect(await response.text()).toBe(expectedText);
});
