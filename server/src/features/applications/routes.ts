import { applicationSchema } from '@berthbook/domain/schemas/application';
import { createListSchema } from '@berthbook/domain/schemas/http';
import { createRoute } from '@hono/zod-openapi';
import { SEAFARER_ONLY } from '../../core/access';
import { compressWithEtag } from '../../core/http/middleware';
import { describeResponses, idParamsSchema } from '../../core/http/openapi';
import { createRouter, type Router } from '../../core/http/router';
import type { Services } from '../../core/services';
import { createApplicationOperations } from './operations';

const listApplicationsRoute = createRoute({
  ...SEAFARER_ONLY,
  method: 'get',
  path: '/applications',
  responses: describeResponses(200, createListSchema(applicationSchema)),
});

const applyToJobRoute = createRoute({
  ...SEAFARER_ONLY,
  method: 'post',
  path: '/jobs/{id}/apply',
  description: 'For a non-member, also sends a join request. A second application for a job answers 409.',
  request: { params: idParamsSchema },
  responses: describeResponses(201, applicationSchema),
});

const acceptOfferRoute = createRoute({
  ...SEAFARER_ONLY,
  method: 'post',
  path: '/applications/{id}/accept',
  description: 'A membership that an application made becomes permanent.',
  request: { params: idParamsSchema },
  responses: describeResponses(200, applicationSchema),
});

const withdrawApplicationRoute = createRoute({
  ...SEAFARER_ONLY,
  method: 'post',
  path: '/applications/{id}/withdraw',
  request: { params: idParamsSchema },
  responses: describeResponses(200, applicationSchema),
});

export function createApplicationRoutes(services: Services): Router {
  const routes = createRouter();
  const operations = createApplicationOperations(services);

  routes.get(listApplicationsRoute.path, compressWithEtag);
  routes.openapi(listApplicationsRoute, async (c) => {
    return c.json({ items: await operations.listApplications(c.var.seafarer.id), nextCursor: null }, 200);
  });

  routes.openapi(applyToJobRoute, async (c) => {
    return c.json(await operations.applyToJob(c.var.seafarer.id, c.req.valid('param').id), 201);
  });

  routes.openapi(acceptOfferRoute, async (c) => {
    return c.json(await operations.acceptOffer(c.var.seafarer.id, c.req.valid('param').id), 200);
  });

  routes.openapi(withdrawApplicationRoute, async (c) => {
    return c.json(await operations.withdrawApplication(c.var.seafarer.id, c.req.valid('param').id), 200);
  });

  return routes;
}
