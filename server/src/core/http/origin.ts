import type { MiddlewareHandler } from 'hono';
import { isLoopbackUrl, LOOPBACK_HOSTNAMES } from '../../adapters/loopback';
import { ApiError } from '../api-error';

const SAFE_METHODS = ['GET', 'HEAD'];

/** Browsers send `Origin` with every write, so a request without one is not a cross-site request. */
export function isTrustedOrigin(origin: string | undefined, publicUrl: URL): boolean {
  if (origin === undefined) return true;
  const hostnames = isLoopbackUrl(publicUrl) ? LOOPBACK_HOSTNAMES : [publicUrl.hostname];
  const portSuffix = publicUrl.port && `:${publicUrl.port}`;
  return hostnames.some((hostname) => origin === `${publicUrl.protocol}//${hostname}${portSuffix}`);
}

export function rejectForeignWrites(publicUrl: URL): MiddlewareHandler {
  return (c, next) => {
    const isWrite = !SAFE_METHODS.includes(c.req.method);
    if (isWrite && !isTrustedOrigin(c.req.header('Origin'), publicUrl)) throw new ApiError('forbidden');
    return next();
  };
}
