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

const limitBody = bodyLimit({
  maxSize: LIMITS.jsonBodyBytes,
  onError() {
    throw new ApiError('body_too_large');
  },
});

/** Multipart bodies are exempt: `withUpload` enforces their limit while it streams them. */
export const limitJsonBody = createMiddleware((c, next) => {
  const isMultipart = c.req.header('Content-Type')?.startsWith('multipart/form-data');
  return c.req.method === 'GET' || isMultipart ? next() : limitBody(c, next);
});

/** For list routes only: on a small response, compression and hashing cost more than they save. */
export const compressWithEtag = every(
  compress(),
  etag({ retainedHeaders: [...RETAINED_304_HEADERS, API_MARKER_HEADER] }),
);
