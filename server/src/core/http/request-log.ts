import { randomUUID } from 'node:crypto';
import type { Context, MiddlewareHandler } from 'hono';
import { matchedRoutes } from 'hono/route';
import type { Logger } from 'pino';
import type { RouterEnv } from './router';

/** Has the route's pattern instead of the URL, whose path and query can hold codes and personal data. */
export function describeRequest(c: Context<RouterEnv>): Record<string, string> {
  // Shared middleware is registered under the method ALL.
  const route = matchedRoutes(c).find(({ method }) => method !== 'ALL')?.path ?? '/*';
  return { requestId: c.get('requestId'), method: c.req.method, route };
}

export function logRequests(logger: Logger): MiddlewareHandler<RouterEnv> {
  return async (c, next) => {
    const startTime = performance.now();
    const requestId = randomUUID();
    c.set('requestId', requestId);
    c.env.outgoing.setHeader('X-Request-Id', requestId);
    await next();
    const durationMs = Math.round(performance.now() - startTime);
    logger.info({ ...describeRequest(c), status: c.res.status, durationMs }, 'Request handled');
  };
}
