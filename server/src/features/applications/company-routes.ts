import {
  applicationDecisionSchema,
  applicationQuerySchema,
  companyApplicationSchema,
} from '@berthbook/domain/schemas/application';
import { bulkResultSchema, createListSchema } from '@berthbook/domain/schemas/http';
import { createRoute } from '@hono/zod-openapi';
import { STAFF_ONLY } from '../../core/access';
import { compressWithEtag } from '../../core/http/middleware';
import { describeBody, describeResponses, idParamsSchema } from '../../core/http/openapi';
import { createRouter, type Router } from '../../core/http/router';
import type { Services } from '../../core/services';
import { createCompanyApplicationOperations } from './company-operations';

const listApplicationsRoute = createRoute({
  ...STAFF_ONLY,
  method: 'get',
  path: '/company/applications',
  request: { query: applicationQuerySchema },
  responses: describeResponses(200, createListSchema(companyApplicationSchema)),
});

const getApplicationRoute = createRoute({
  ...STAFF_ONLY,
  method: 'get',
  path: '/company/applications/{id}',
  description: 'Changes nothing. The `view` decision marks an application as viewed.',
  request: { params: idParamsSchema },
  responses: describeResponses(200, companyApplicationSchema),
});

const decideApplicationsRoute = createRoute({
  ...STAFF_ONLY,
  method: 'post',
  path: '/company/applications/decisions',
  request: { body: describeBody(applicationDecisionSchema) },
  responses: describeResponses(200, bulkResultSchema),
});

export function createCompanyApplicationRoutes(services: Services): Router {
  const routes = createRouter();
  const operations = createCompanyApplicationOperations(services);

  routes.get(listApplicationsRoute.path, compressWithEtag);
  routes.openapi(listApplicationsRoute, async (c) => {
    return c.json(await operations.listApplications(c.var.staff.account, c.req.valid('query')), 200);
  });

  routes.openapi(getApplicationRoute, async (c) => {
    return c.json(await operations.getApplication(c.var.staff.account, c.req.valid('param').id), 200);
  });

  routes.openapi(decideApplicationsRoute, async (c) => {
    return c.json(await operations.decideApplications(c.var.staff.account, c.req.valid('json')), 200);
  });

  return routes;
}
