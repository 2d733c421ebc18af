import { createListSchema } from '@berthbook/domain/schemas/http';
import { membershipSchema } from '@berthbook/domain/schemas/membership';
import { createRoute } from '@hono/zod-openapi';
import { SEAFARER_ONLY } from '../../core/access';
import { compressWithEtag } from '../../core/http/middleware';
import { describeResponses } from '../../core/http/openapi';
import { createRouter, type Router } from '../../core/http/router';
import type { Services } from '../../core/services';
import { createMembershipOperations } from './operations';

const listMembershipsRoute = createRoute({
  ...SEAFARER_ONLY,
  method: 'get',
  path: '/memberships',
  responses: describeResponses(200, createListSchema(membershipSchema)),
});

export function createMembershipRoutes(services: Services): Router {
  const routes = createRouter();
  const operations = createMembershipOperations(services);

  routes.get(listMembershipsRoute.path, compressWithEtag);
  routes.openapi(listMembershipsRoute, async (c) => {
    return c.json({ items: await operations.listMemberships(c.var.seafarer.id), nextCursor: null }, 200);
  });

  return routes;
}
