import { createListSchema } from '@berthbook/domain/schemas/http';
import {
  companyJobQuerySchema,
  companyJobSchema,
  jobCreateSchema,
  jobUpdateSchema,
} from '@berthbook/domain/schemas/job';
import { createRoute } from '@hono/zod-openapi';
import { STAFF_ONLY } from '../../core/access';
import { compressWithEtag } from '../../core/http/middleware';
import { describeBody, describeResponses, idParamsSchema } from '../../core/http/openapi';
import { createRouter, type Router } from '../../core/http/router';
import type { Services } from '../../core/services';
import { createCompanyJobOperations } from './company-operations';

const listJobsRoute = createRoute({
  ...STAFF_ONLY,
  method: 'get',
  path: '/company/jobs',
  request: { query: companyJobQuerySchema },
  responses: describeResponses(200, createListSchema(companyJobSchema)),
});

const createJobRoute = createRoute({
  ...STAFF_ONLY,
  method: 'post',
  path: '/company/jobs',
  request: { body: describeBody(jobCreateSchema) },
  responses: describeResponses(201, companyJobSchema),
});

const getJobRoute = createRoute({
  ...STAFF_ONLY,
  method: 'get',
  path: '/company/jobs/{id}',
  request: { params: idParamsSchema },
  responses: describeResponses(200, companyJobSchema),
});

const updateJobRoute = createRoute({
  ...STAFF_ONLY,
  method: 'put',
  path: '/company/jobs/{id}',
  request: { params: idParamsSchema, body: describeBody(jobUpdateSchema) },
  responses: describeResponses(200, companyJobSchema),
});

const fillJobRoute = createRoute({
  ...STAFF_ONLY,
  method: 'post',
  path: '/company/jobs/{id}/fill',
  description: 'Closes the job, and rejects its open applications, unanswered offers included.',
  request: { params: idParamsSchema },
  responses: describeResponses(200, companyJobSchema),
});

const STATUS_CHANGES = [
  { path: '/company/jobs/{id}/close', status: 'closed' },
  { path: '/company/jobs/{id}/reopen', status: 'open' },
] as const;

export function createCompanyJobRoutes(services: Services): Router {
  const routes = createRouter();
  const operations = createCompanyJobOperations(services);

  routes.get(listJobsRoute.path, compressWithEtag);
  routes.openapi(listJobsRoute, async (c) => {
    return c.json(await operations.listJobs(c.var.staff.account, c.req.valid('query')), 200);
  });

  routes.openapi(createJobRoute, async (c) => {
    return c.json(await operations.createJob(c.var.staff.account, c.req.valid('json')), 201);
  });

  routes.openapi(getJobRoute, async (c) => {
    return c.json(await operations.getJob(c.var.staff.account, c.req.valid('param').id), 200);
  });

  routes.openapi(updateJobRoute, async (c) => {
    const { id } = c.req.valid('param');
    return c.json(await operations.updateJob(c.var.staff.account, id, c.req.valid('json')), 200);
  });

  routes.openapi(fillJobRoute, async (c) => {
    return c.json(await operations.fillJob(c.var.staff.account, c.req.valid('param').id), 200);
  });

  for (const { path, status } of STATUS_CHANGES) {
    const setStatusRoute = createRoute({
      ...STAFF_ONLY,
      method: 'post',
      path,
      request: { params: idParamsSchema },
      responses: describeResponses(200, companyJobSchema),
    });

    routes.openapi(setStatusRoute, async (c) => {
      return c.json(await operations.setJobStatus(c.var.staff.account, c.req.valid('param').id, status), 200);
    });
  }

  return routes;
}
