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

/** For list routes only: on a small response, compression and hashing cost more than they save. */
export const compressWithEtag = every(
  compress(),
  etag({ retainedHeaders: [...RETAINED_304_HEADERS, API_MARKER_HEADER] }),
);
