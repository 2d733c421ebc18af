import type { ServerResponse } from 'node:http';

const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "script-src 'self'",
  // react-native-web and Radix inject style elements at run time.
  "style-src 'self' 'unsafe-inline'",
  // Scans on the device are blob: URLs, and the join code's QR image is a data: URL.
  "img-src 'self' blob: data:",
  // 'self' also matches the origin's WebSocket.
  "connect-src 'self' blob:",
  // A framed PDF is under this policy too, and the browser's viewer is an embedded object.
  "frame-src 'self' blob:",
  "object-src 'self' blob:",
  "frame-ancestors 'self'",
  "font-src 'self'",
  "manifest-src 'self'",
  "worker-src 'self'",
  "form-action 'self'",
  "base-uri 'none'",
].join('; ');

/** Only a rendered document needs these, and they would double the size of a 304 on a metered link. */
const DOCUMENT_HEADERS = new Map([
  ['Content-Security-Policy', CONTENT_SECURITY_POLICY],
  ['Referrer-Policy', 'same-origin'],
]);

/** Stored files are rendered; every other API response is JSON or a download. */
const DATA_PATH_PATTERN = /^\/api\/(?!files\/)[\w/-]*(\?|$)/;

const SECURITY_HEADERS = new Map([
  // Browsers ignore this header over plain HTTP, so it does not affect loopback.
  ['Strict-Transport-Security', 'max-age=31536000; includeSubDomains'],
  ['X-Content-Type-Options', 'nosniff'],
]);

/** Uses Node's response, so that the headers survive a handler that builds its own `Response`. */
export function setSecurityHeaders(response: ServerResponse): void {
  response.setHeaders(SECURITY_HEADERS);
  if (!DATA_PATH_PATTERN.test(response.req.url ?? '')) response.setHeaders(DOCUMENT_HEADERS);
}
