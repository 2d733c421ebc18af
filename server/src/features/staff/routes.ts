import { loginSchema } from '@berthbook/domain/schemas/auth';
import {
  staffMemberSchema,
  staffRoleUpdateSchema,
  staffSessionSchema,
} from '@berthbook/domain/schemas/company';
import { createListSchema } from '@berthbook/domain/schemas/http';
import { createRoute } from '@hono/zod-openapi';
import { ADMIN_ONLY, STAFF_ONLY } from '../../core/access';
import { endStaffSession, setStaffCookie } from '../../core/auth/staff-cookie';
import { getClientAddress } from '../../core/http/client-address';
import {
  describeBody,
  describeResponses,
  idParamsSchema,
  NO_CONTENT_RESPONSES,
} from '../../core/http/openapi';
import { createRouter, type Router } from '../../core/http/router';
import type { Services } from '../../core/services';
import { createStaffOperations } from './operations';

const logInRoute = createRoute({
  method: 'post',
  path: '/company/auth/login',
  request: { body: describeBody(loginSchema) },
  responses: describeResponses(200, staffSessionSchema),
});

const logOutRoute = createRoute({
  ...STAFF_ONLY,
  method: 'post',
  path: '/company/auth/logout',
  responses: NO_CONTENT_RESPONSES,
});

const getSessionRoute = createRoute({
  ...STAFF_ONLY,
  method: 'get',
  path: '/company/me',
  responses: describeResponses(200, staffSessionSchema),
});

const listStaffRoute = createRoute({
  ...STAFF_ONLY,
  method: 'get',
  path: '/company/staff',
  responses: describeResponses(200, createListSchema(staffMemberSchema)),
});

const updateRoleRoute = createRoute({
  ...ADMIN_ONLY,
  method: 'put',
  path: '/company/staff/{id}',
  request: { params: idParamsSchema, body: describeBody(staffRoleUpdateSchema) },
  responses: describeResponses(200, staffMemberSchema),
});

const removeStaffRoute = createRoute({
  ...STAFF_ONLY,
  method: 'delete',
  path: '/company/staff/{id}',
  description: 'An admin removes anyone; a recruiter removes only themselves.',
  request: { params: idParamsSchema },
  responses: NO_CONTENT_RESPONSES,
});

export function createStaffRoutes(services: Services): Router {
  const routes = createRouter();
  const operations = createStaffOperations(services);

  routes.openapi(logInRoute, async (c) => {
    const { user, token } = await operations.logIn(c.req.valid('json'), getClientAddress(c));
    return c.json(await setStaffCookie(c, services, user.id, token), 200);
  });

  routes.openapi(logOutRoute, async (c) => {
    await endStaffSession(c, services, c.var.sessionId);
    return c.body(null, 204);
  });

  routes.openapi(getSessionRoute, (c) => c.json(c.var.staff, 200));

  routes.openapi(listStaffRoute, async (c) => {
    return c.json({ items: await operations.listStaff(c.var.staff.account), nextCursor: null }, 200);
  });

  routes.openapi(updateRoleRoute, async (c) => {
    const { role } = c.req.valid('json');
    return c.json(await operations.updateRole(c.var.staff.account, c.req.valid('param').id, role), 200);
  });

  routes.openapi(removeStaffRoute, async (c) => {
    await operations.removeStaff(c.var.staff, c.req.valid('param').id);
    return c.body(null, 204);
  });

  return routes;
}
