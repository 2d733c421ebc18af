import { existsSync } from 'node:fs';
import { extname } from 'node:path';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono, type Context } from 'hono';
import { etag } from 'hono/etag';

const HASHED_FILE_PATTERN = /\/(_expo|assets)\/.+\.\w+$/;

function setCacheControl(_filePath: string, c: Context): void {
  const isHashedFile = HASHED_FILE_PATTERN.test(c.req.path);
  c.header('Cache-Control', isHashedFile ? 'public, max-age=31536000, immutable' : 'no-cache');
}

/** Serves a single-page app. Serves nothing when `buildDirectory` does not exist, as before the first build. */
export function createWebAppRoutes(buildDirectory: string, basePath = ''): Hono {
  const routes = new Hono();
  if (!existsSync(buildDirectory)) return routes;

  const options = { root: buildDirectory, precompressed: true, onFound: setCacheControl };
  const serveIndex = serveStatic({ ...options, path: 'index.html' });
  const serveFile = serveStatic({ ...options, rewriteRequestPath: (path) => path.slice(basePath.length) });
  // Browsers check this script for an update on every launch.
  routes.get(`${basePath}/service-worker.js`, etag());
  routes.get(`${basePath}/*`, serveFile, (c, next) => (extname(c.req.path) ? next() : serveIndex(c, next)));
  return routes;
}
