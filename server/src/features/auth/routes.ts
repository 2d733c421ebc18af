import { loginSchema, registrationSchema, sessionSchema, userSchema } from '@berthbook/domain/schemas/auth';
import { createRoute } from '@hono/zod-openapi';
import { SEAFARER_ONLY } from '../../core/access';
import { logOut } from '../../core/auth/end-sessions';
import { getClientAddress } from '../../core/http/client-address';
import { describeBody, describeResponses, NO_CONTENT_RESPONSES } from '../../core/http/openapi';
import { createRouter, type Router } from '../../core/http/router';
import type { Services } from '../../core/services';
import { createAuthOperations } from './operations';

const registerRoute = createRoute({
  method: 'post',
  path: '/auth/register',
  request: { body: describeBody(registrationSchema) },
  responses: describeResponses(201, sessionSchema),
});

const logInRoute = createRoute({
  method: 'post',
  path: '/auth/login',
  request: { body: describeBody(loginSchema) },
  responses: describeResponses(200, sessionSchema),
});

const logOutRoute = createRoute({
  ...SEAFARER_ONLY,
  method: 'post',
  path: '/auth/logout',
  responses: NO_CONTENT_RESPONSES,
});

const getUserRoute = createRoute({
  ...SEAFARER_ONLY,
  method: 'get',
  path: '/me',
  responses: describeResponses(200, userSchema),
});

export function createAuthRoutes(services: Services): Router {
  const routes = createRouter();
  const operations = createAuthOperations(services);

  routes.openapi(registerRoute, async (c) => {
    return c.json(await operations.registerSeafarer(c.req.valid('json'), getClientAddress(c)), 201);
  });

  routes.openapi(logInRoute, async (c) => {
    return c.json(await operations.logIn(c.req.valid('json'), getClientAddress(c)), 200);
  });

  routes.openapi(logOutRoute, async (c) => {
    await logOut(services, c.var.sessionId);
    return c.body(null, 204);
  });

  routes.openapi(getUserRoute, (c) => c.json(c.var.seafarer, 200));

  return routes;
}
