import type { HttpBindings } from '@hono/node-server';
import { OpenAPIHono } from '@hono/zod-openapi';
import { ApiError, createValidationError } from '../api-error';
import type { SessionStore } from '../auth/session-store';

export type Router = OpenAPIHono<{ Bindings: HttpBindings; Variables: { sessionStore: SessionStore } }>;

export function createRouter(): Router {
  return new OpenAPIHono({
    defaultHook(result) {
      if (result.success) return;
      throw result.target === 'param' ? new ApiError('not_found') : createValidationError(result.error);
    },
  });
}
