import { hash } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { LIMITS } from '@berthbook/domain/limits';
import type { HttpBindings } from '@hono/node-server';
import type { Context } from 'hono';
import { accepts } from 'hono/accepts';
import { bodyLimit } from 'hono/body-limit';
import { createMiddleware } from 'hono/factory';
import { ApiError } from '../api-error';

/** The client treats a response without this header as coming from a captive portal. */
const API_MARKER_HEADER = 'Berthbook-Api';
const MIN_COMPRESSED_BYTES = 512;

/** Uses Node's response, because `c.header` takes every response off the adapter's fast path. */
export const setApiHeaders = createMiddleware<{ Bindings: HttpBindings }>((c, next) => {
  c.env.outgoing.setHeader(API_MARKER_HEADER, '1').setHeader('Cache-Control', 'no-store');
  return next();
});

function rejectOversizedBody(): never {
  throw new ApiError('body_too_large');
}

const limitChunkedBody = bodyLimit({ maxSize: LIMITS.jsonBodyBytes, onError: rejectOversizedBody });

export const TUS_CONTENT_TYPE = 'application/offset+octet-stream';

/** Multipart and tus bodies are exempt: their handlers enforce the file limit while they stream. */
export const limitJsonBody = createMiddleware((c, next) => {
  const contentType = c.req.header('Content-Type');
  if (contentType === TUS_CONTENT_TYPE || contentType?.startsWith('multipart/form-data')) return next();
  // `bodyLimit` opens the body stream; left unread, it stalls the next request on the same connection.
  if (c.req.header('Transfer-Encoding')) return limitChunkedBody(c, next);
  return Number(c.req.header('Content-Length')) > LIMITS.jsonBodyBytes ? rejectOversizedBody() : next();
});

function acceptsGzip(c: Context): boolean {
  return accepts(c, { header: 'Accept-Encoding', supports: ['gzip'], default: 'identity' }) === 'gzip';
}

function buildListResponse(c: Context, json: Uint8Array<ArrayBuffer>): Response {
  const entityTag = `"${hash('sha1', json, 'base64url')}"`;
  // The tag is weak because the compressed and the uncompressed body share it.
  const headers = { ETag: `W/${entityTag}`, Vary: 'Accept-Encoding' };
  if (c.req.header('If-None-Match')?.includes(entityTag)) return new Response(null, { status: 304, headers });

  const contentHeaders = { ...headers, 'Content-Type': 'application/json' };
  if (json.byteLength < MIN_COMPRESSED_BYTES || !acceptsGzip(c)) return c.body(json, 200, contentHeaders);
  return c.body(gzipSync(json), 200, { ...contentHeaders, 'Content-Encoding': 'gzip' });
}

/**
 * For routes that return a JSON list. Hono's `compress` and `etag` pass the body through web streams,
 * which costs several times as much as the rest of the request.
 */
export const compressWithEtag = createMiddleware(async (c, next) => {
  await next();
  if (c.res.status !== 200) return;
  const json = new Uint8Array(await c.res.arrayBuffer());
  // Without the reset, Hono would merge the two responses by copying the body into a stream.
  c.res = undefined;
  c.res = buildListResponse(c, json);
});
