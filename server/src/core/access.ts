import type { User } from '@berthbook/domain/schemas/auth';
import { createMiddleware } from 'hono/factory';
import { ApiError } from './api-error';
import type { SessionStore } from './auth/session-store';

const BEARER_HEADER_PATTERN = /^Bearer (\S+)$/i;

interface SeafarerEnv {
  Variables: { sessionStore: SessionStore; sessionId: string; seafarer: User };
}

const requireSeafarer = createMiddleware<SeafarerEnv>(async (c, next) => {
  const token = c.req.header('Authorization')?.match(BEARER_HEADER_PATTERN)?.[1];
  const session = token && (await c.var.sessionStore.findSession(token, 'seafarer'));
  if (!session) throw new ApiError('unauthorized');
  c.set('sessionId', session.id);
  c.set('seafarer', session.user);
  await next();
});

export const SEAFARER_SECURITY_SCHEME = 'seafarerToken';

/** Spread into a route definition: it enforces the bearer token and documents it. */
export const SEAFARER_ONLY = { middleware: requireSeafarer, security: [{ [SEAFARER_SECURITY_SCHEME]: [] }] };

export function canReadFile(viewer: User, file: { ownerUserId: string }): boolean {
  return file.ownerUserId === viewer.id;
}
