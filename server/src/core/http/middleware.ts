import { LIMITS } from '@berthbook/domain/limits';
import { bodyLimit } from 'hono/body-limit';
import { every } from 'hono/combine';
import { compress } from 'hono/compress';
import { etag, RETAINED_304_HEADERS } from 'hono/etag';
import { createMiddleware } from 'hono/factory';
import { ApiError } from '../api-error';

/** The client treats a response without this header as coming from a captive portal. */
const API_MARKER_HEADER = 'Berthbook-Api';

export const setApiHeaders = createMiddleware((c, next) => {
  c.header(API_MARKER_HEADER, '1');
  c.header('Cache-Control', 'no-store');
  c.header('X-Content-Type-Options', 'nosniff');
  return next();
});

function rejectOversizedBody(): never {
  throw new ApiError('body_too_large');
}

const limitChunkedBody = bodyLimit({ maxSize: LIMITS.jsonBodyBytes, onError: rejectOversizedBody });

/** Multipart bodies are exempt: `withUpload` enforces their limit while it streams them. */
export const limitJsonBody = createMiddleware((c, next) => {
  if (c.req.header('Content-Type')?.startsWith('multipart/form-data')) return next();
  // `bodyLimit` opens the body stream; left unread, it stalls the next request on the same connection.
  if (c.req.header('Transfer-Encoding')) return limitChunkedBody(c, next);
  return Number(c.req.header('Content-Length')) > LIMITS.jsonBodyBytes ? rejectOversizedBody() : next();
});

/** For list routes only: on a small response, compression and hashing cost more than they save. */
export const compressWithEtag = every(
  compress(),
  etag({ retainedHeaders: [...RETAINED_304_HEADERS, API_MARKER_HEADER] }),
);
