import { toIsoDate } from '@berthbook/domain/dates/iso-date';
import type { StaffSession } from '@berthbook/domain/schemas/company';
import {
  candidateSchema,
  crewMemberSchema,
  crewQuerySchema,
  dueOffQuerySchema,
  expiringDocumentSchema,
  expiringQuerySchema,
  seafarerRecordSchema,
} from '@berthbook/domain/schemas/crew';
import { idField } from '@berthbook/domain/schemas/fields';
import { createListSchema, pageQuerySchema } from '@berthbook/domain/schemas/http';
import { createRoute } from '@hono/zod-openapi';
import { z } from 'zod';
import { STAFF_ONLY } from '../../core/access';
import { buildCsvHeaders } from '../../core/csv';
import { compressWithEtag } from '../../core/http/middleware';
import { describeResponses, ERROR_RESPONSES, idParamsSchema } from '../../core/http/openapi';
import { createRouter, type Router } from '../../core/http/router';
import type { Services } from '../../core/services';
import { listDueOff, listExpiringDocuments, listVessels } from './boards';
import { listCandidates } from './candidates';
import { exportMembers, listMembers } from './member-list';
import type { CrewScope } from './member-rows';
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

const exportSeafarersRoute = createRoute({
  ...STAFF_ONLY,
  method: 'get',
  path: '/company/crew-export',
  request: { query: crewQuerySchema.omit({ cursor: true }) },
  responses: {
    200: { description: 'Success', content: { 'text/csv': { schema: { type: 'string' } } } },
    ...ERROR_RESPONSES,
  },
});

const listCandidatesRoute = createRoute({
  ...STAFF_ONLY,
  method: 'get',
  path: '/company/jobs/{id}/candidates',
  request: { params: idParamsSchema, query: pageQuerySchema },
  responses: describeResponses(200, createListSchema(candidateSchema)),
});

const listExpiringRoute = createRoute({
  ...STAFF_ONLY,
  method: 'get',
  path: '/company/boards/expiring',
  request: { query: expiringQuerySchema },
  responses: describeResponses(200, createListSchema(expiringDocumentSchema)),
});

const listDueOffRoute = createRoute({
  ...STAFF_ONLY,
  method: 'get',
  path: '/company/boards/due-off',
  request: { query: dueOffQuerySchema },
  responses: describeResponses(200, createListSchema(crewMemberSchema)),
});

const listVesselsRoute = createRoute({
  ...STAFF_ONLY,
  method: 'get',
  path: '/company/vessels',
  responses: describeResponses(200, createListSchema(z.string())),
});

export function createCrewRoutes(services: Services): Router {
  const routes = createRouter();
  const operations = createCrewOperations(services);

  function buildScope({ account }: StaffSession): CrewScope {
    return { database: services.database, company: account, today: toIsoDate(new Date()) };
  }

  for (const route of [listSeafarersRoute, listCandidatesRoute, listExpiringRoute, listDueOffRoute])
    routes.get(route.getRoutingPath(), compressWithEtag);

  routes.openapi(listSeafarersRoute, async (c) => {
    return c.json(await listMembers(buildScope(c.var.staff), c.req.valid('query')), 200);
  });

  routes.openapi(getSeafarerRoute, async (c) => {
    return c.json(await operations.getSeafarer(c.var.staff.account, c.req.valid('param').userId), 200);
  });

  routes.openapi(exportSeafarersRoute, async (c) => {
    const csv = await exportMembers(buildScope(c.var.staff), c.req.valid('query'));
    return c.body(csv, 200, buildCsvHeaders('members.csv'));
  });

  routes.openapi(listCandidatesRoute, async (c) => {
    const { cursor } = c.req.valid('query');
    return c.json(await listCandidates(buildScope(c.var.staff), c.req.valid('param').id, cursor), 200);
  });

  routes.openapi(listExpiringRoute, async (c) => {
    return c.json(await listExpiringDocuments(buildScope(c.var.staff), c.req.valid('query')), 200);
  });

  routes.openapi(listDueOffRoute, async (c) => {
    return c.json(await listDueOff(buildScope(c.var.staff), c.req.valid('query')), 200);
  });

  routes.openapi(listVesselsRoute, async (c) => c.json(await listVessels(buildScope(c.var.staff)), 200));

  return routes;
}
