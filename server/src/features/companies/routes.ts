import {
  companyOverviewSchema,
  companyRegistrationSchema,
  companySchema,
  staffSessionSchema,
} from '@berthbook/domain/schemas/company';
import { createRoute } from '@hono/zod-openapi';
import { STAFF_ONLY } from '../../core/access';
import { startStaffSession } from '../../core/auth/staff-cookie';
import { getClientAddress } from '../../core/http/client-address';
import { describeBody, describeResponses } from '../../core/http/openapi';
import { createRouter, type Router } from '../../core/http/router';
import type { Services } from '../../core/services';
import { createCompanyOperations } from './operations';

const registerCompanyRoute = createRoute({
  method: 'post',
  path: '/company/auth/register',
  description: 'The company is pending until the operator approves it.',
  request: { body: describeBody(companyRegistrationSchema) },
  responses: describeResponses(201, staffSessionSchema),
});

const getCompanyRoute = createRoute({
  ...STAFF_ONLY,
  method: 'get',
  path: '/company',
  responses: describeResponses(200, companySchema),
});

const getOverviewRoute = createRoute({
  ...STAFF_ONLY,
  method: 'get',
  path: '/company/overview',
  responses: describeResponses(200, companyOverviewSchema),
});

const replaceJoinCodeRoute = createRoute({
  ...STAFF_ONLY,
  method: 'post',
  path: '/company/join-code',
  description: 'The previous code stops working. Memberships are not affected.',
  responses: describeResponses(200, companySchema),
});

export function createCompanyRoutes(services: Services): Router {
  const routes = createRouter();
  const operations = createCompanyOperations(services);

  routes.openapi(registerCompanyRoute, async (c) => {
    const user = await operations.registerCompany(c.req.valid('json'), getClientAddress(c));
    return c.json(await startStaffSession(c, services, user.id), 201);
  });

  routes.openapi(getCompanyRoute, (c) => c.json(c.var.staff.account, 200));

  routes.openapi(getOverviewRoute, async (c) => {
    return c.json(await operations.getOverview(c.var.staff.account), 200);
  });

  routes.openapi(replaceJoinCodeRoute, async (c) => {
    return c.json(await operations.replaceJoinCode(c.var.staff.account), 200);
  });

  return routes;
}
