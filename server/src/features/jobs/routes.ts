import { createListSchema } from '@berthbook/domain/schemas/http';
import { jobQuerySchema, jobSchema } from '@berthbook/domain/schemas/job';
import { createRoute } from '@hono/zod-openapi';
import { SEAFARER_ONLY } from '../../core/access';
import { compressWithEtag } from '../../core/http/middleware';
import { describeResponses, idParamsSchema } from '../../core/http/openapi';
import { createRouter, type Router } from '../../core/http/router';
import type { Services } from '../../core/services';
import { createJobOperations } from './operations';

const listJobsRoute = createRoute({
  ...SEAFARER_ONLY,
  method: 'get',
  path: '/jobs',
  description: 'Open jobs of active memberships and of the community, newest first.',
  request: { query: jobQuerySchema },
  responses: describeResponses(200, createListSchema(jobSchema)),
});

const getJobRoute = createRoute({
  ...SEAFARER_ONLY,
  method: 'get',
  path: '/jobs/{id}',
  description: 'Also finds a closed job, and any job of an approved company that the user applied for.',
  request: { params: idParamsSchema },
  responses: describeResponses(200, jobSchema),
});

export function createJobRoutes(services: Services): Router {
  const routes = createRouter();
  const operations = createJobOperations(services);

  routes.get(listJobsRoute.path, compressWithEtag);
  routes.openapi(listJobsRoute, async (c) => {
    return c.json(await operations.listJobs(c.var.seafarer.id, c.req.valid('query')), 200);
  });

  routes.openapi(getJobRoute, async (c) => {
    return c.json(await operations.getJob(c.var.seafarer.id, c.req.valid('param').id), 200);
  });

  return routes;
}
