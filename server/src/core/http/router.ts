import type { HttpBindings } from '@hono/node-server';
import { OpenAPIHono } from '@hono/zod-openapi';
import { ApiError, createValidationError } from '../api-error';
import type { SessionStore } from '../auth/session-store';
import type { AddressResolver } from './client-address';

export interface RouterEnv {
  Bindings: HttpBindings;
  Variables: { sessionStore: SessionStore; resolveAddress: AddressResolver; requestId: string };
}

export type Router = OpenAPIHono<RouterEnv>;

export function createRouter(): Router {
  return new OpenAPIHono({
    defaultHook(result) {
      if (result.success) return;
      throw result.target === 'param' ? new ApiError('not_found') : createValidationError(result.error);
    },
  });
}
