import {
  crewInvitationPreviewSchema,
  crewInvitationRequestSchema,
  crewInvitationSchema,
  invitationTextSchema,
} from '@berthbook/domain/schemas/crew-invitation';
import { createListSchema, pageQuerySchema } from '@berthbook/domain/schemas/http';
import { createRoute } from '@hono/zod-openapi';
import { STAFF_ONLY } from '../../core/access';
import {
  describeBody,
  describeResponses,
  idParamsSchema,
  NO_CONTENT_RESPONSES,
} from '../../core/http/openapi';
import { createRouter, type Router } from '../../core/http/router';
import type { Services } from '../../core/services';
import { createCompanyCrewInvitationOperations } from './company-operations';

const previewInvitationsRoute = createRoute({
  ...STAFF_ONLY,
  method: 'post',
  path: '/company/crew-invitations/preview',
  description: 'Parses pasted addresses. Changes nothing.',
  request: { body: describeBody(invitationTextSchema) },
  responses: describeResponses(200, crewInvitationPreviewSchema),
});

const inviteCrewRoute = createRoute({
  ...STAFF_ONLY,
  method: 'post',
  path: '/company/crew-invitations',
  description:
    'Skips members and invited addresses. Sends nothing when the rest exceed the limit of the UTC day.',
  request: { body: describeBody(crewInvitationRequestSchema) },
  responses: describeResponses(201, createListSchema(crewInvitationSchema)),
});

const listInvitationsRoute = createRoute({
  ...STAFF_ONLY,
  method: 'get',
  path: '/company/crew-invitations',
  request: { query: pageQuerySchema },
  responses: describeResponses(200, createListSchema(crewInvitationSchema)),
});

const revokeInvitationRoute = createRoute({
  ...STAFF_ONLY,
  method: 'delete',
  path: '/company/crew-invitations/{id}',
  request: { params: idParamsSchema },
  responses: NO_CONTENT_RESPONSES,
});

export function createCompanyCrewInvitationRoutes(services: Services): Router {
  const routes = createRouter();
  const operations = createCompanyCrewInvitationOperations(services);

  routes.openapi(previewInvitationsRoute, async (c) => {
    return c.json(await operations.previewInvitations(c.var.staff.account, c.req.valid('json').text), 200);
  });

  routes.openapi(inviteCrewRoute, async (c) => {
    const items = await operations.inviteCrew(c.var.staff.account, c.req.valid('json').emails);
    return c.json({ items, nextCursor: null }, 201);
  });

  routes.openapi(listInvitationsRoute, async (c) => {
    return c.json(await operations.listInvitations(c.var.staff.account, c.req.valid('query').cursor), 200);
  });

  routes.openapi(revokeInvitationRoute, async (c) => {
    await operations.revokeInvitation(c.var.staff.account, c.req.valid('param').id);
    return c.body(null, 204);
  });

  return routes;
}
