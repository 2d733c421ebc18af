import { bulkResultSchema, createListSchema } from '@berthbook/domain/schemas/http';
import {
  companyMembershipSchema,
  membershipDecisionSchema,
  membershipQuerySchema,
} from '@berthbook/domain/schemas/membership';
import { createRoute } from '@hono/zod-openapi';
import { STAFF_ONLY } from '../../core/access';
import { describeBody, describeResponses, idParamsSchema } from '../../core/http/openapi';
import { createRouter, type Router } from '../../core/http/router';
import type { Services } from '../../core/services';
import { createCompanyMembershipOperations } from './company-operations';

const listMembershipsRoute = createRoute({
  ...STAFF_ONLY,
  method: 'get',
  path: '/company/memberships',
  request: { query: membershipQuerySchema },
  responses: describeResponses(200, createListSchema(companyMembershipSchema)),
});

const decideMembershipsRoute = createRoute({
  ...STAFF_ONLY,
  method: 'post',
  path: '/company/memberships/decisions',
  request: { body: describeBody(membershipDecisionSchema) },
  responses: describeResponses(200, bulkResultSchema),
});

export function createCompanyMembershipRoutes(services: Services): Router {
  const routes = createRouter();
  const operations = createCompanyMembershipOperations(services);

  routes.openapi(listMembershipsRoute, async (c) => {
    return c.json(await operations.listMemberships(c.var.staff.account, c.req.valid('query')), 200);
  });

  routes.openapi(decideMembershipsRoute, async (c) => {
    return c.json(await operations.decideMemberships(c.var.staff.account, c.req.valid('json')), 200);
  });

  for (const step of membershipDecisionSchema.shape.step.options) {
    const decideMembershipRoute = createRoute({
      ...STAFF_ONLY,
      method: 'post',
      path: `/company/memberships/{id}/${step}`,
      request: { params: idParamsSchema },
      responses: describeResponses(200, companyMembershipSchema),
    });

    routes.openapi(decideMembershipRoute, async (c) => {
      return c.json(
        await operations.decideMembership(c.var.staff.account, c.req.valid('param').id, step),
        200,
      );
    });
  }

  return routes;
}
