import { crewMemberSchema, crewQuerySchema, seafarerRecordSchema } from '@berthbook/domain/schemas/crew';
import { idField } from '@berthbook/domain/schemas/fields';
import { createListSchema } from '@berthbook/domain/schemas/http';
import { createRoute } from '@hono/zod-openapi';
import { z } from 'zod';
import { STAFF_ONLY } from '../../core/access';
import { compressWithEtag } from '../../core/http/middleware';
import { describeResponses } from '../../core/http/openapi';
import { createRouter, type Router } from '../../core/http/router';
import type { Services } from '../../core/services';
import { createCrewOperations } from './operations';

const listSeafarersRoute = createRoute({
  ...STAFF_ONLY,
  method: 'get',
  path: '/company/seafarers',
  request: { query: crewQuerySchema },
  responses: describeResponses(200, createListSchema(crewMemberSchema)),
});

const getSeafarerRoute = createRoute({
  ...STAFF_ONLY,
  method: 'get',
  path: '/company/seafarers/{userId}',
  request: { params: z.object({ userId: idField }) },
  responses: describeResponses(200, seafarerRecordSchema),
});

export function createCrewRoutes(services: Services): Router {
  const routes = createRouter();
  const operations = createCrewOperations(services);

  routes.get(listSeafarersRoute.path, compressWithEtag);
  routes.openapi(listSeafarersRoute, async (c) => {
    return c.json(await operations.listSeafarers(c.var.staff.account, c.req.valid('query')), 200);
  });

  routes.openapi(getSeafarerRoute, async (c) => {
    return c.json(await operations.getSeafarer(c.var.staff.account, c.req.valid('param').userId), 200);
  });

  return routes;
}
