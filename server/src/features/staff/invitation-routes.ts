import {
  invitationPreviewSchema,
  invitationTokenSchema,
  staffInvitationCreateSchema,
  staffInvitationSchema,
  staffRegistrationSchema,
  staffSessionSchema,
} from '@berthbook/domain/schemas/company';
import { createListSchema } from '@berthbook/domain/schemas/http';
import { createRoute } from '@hono/zod-openapi';
import { ADMIN_ONLY, STAFF_ONLY } from '../../core/access';
import { startStaffSession } from '../../core/auth/staff-cookie';
import { getClientAddress } from '../../core/http/client-address';
import {
  describeBody,
  describeResponses,
  idParamsSchema,
  NO_CONTENT_RESPONSES,
} from '../../core/http/openapi';
import { createRouter, type Router } from '../../core/http/router';
import type { Services } from '../../core/services';
import { createInvitationOperations } from './invitation-operations';

const listInvitationsRoute = createRoute({
  ...STAFF_ONLY,
  method: 'get',
  path: '/company/staff-invitations',
  responses: describeResponses(200, createListSchema(staffInvitationSchema)),
});

const inviteStaffRoute = createRoute({
  ...ADMIN_ONLY,
  method: 'post',
  path: '/company/staff-invitations',
  request: { body: describeBody(staffInvitationCreateSchema) },
  responses: describeResponses(201, staffInvitationSchema),
});

const revokeInvitationRoute = createRoute({
  ...ADMIN_ONLY,
  method: 'delete',
  path: '/company/staff-invitations/{id}',
  request: { params: idParamsSchema },
  responses: NO_CONTENT_RESPONSES,
});

const previewInvitationRoute = createRoute({
  method: 'post',
  path: '/company/auth/invitation/preview',
  request: { body: describeBody(invitationTokenSchema) },
  responses: describeResponses(200, invitationPreviewSchema),
});

const acceptInvitationRoute = createRoute({
  method: 'post',
  path: '/company/auth/invitation/accept',
  request: { body: describeBody(staffRegistrationSchema) },
  responses: describeResponses(201, staffSessionSchema),
});

export function createStaffInvitationRoutes(services: Services): Router {
  const routes = createRouter();
  const operations = createInvitationOperations(services);

  routes.openapi(listInvitationsRoute, async (c) => {
    return c.json({ items: await operations.listInvitations(c.var.staff.account), nextCursor: null }, 200);
  });

  routes.openapi(inviteStaffRoute, async (c) => {
    return c.json(await operations.inviteStaff(c.var.staff, c.req.valid('json')), 201);
  });

  routes.openapi(revokeInvitationRoute, async (c) => {
    await operations.revokeInvitation(c.var.staff.account, c.req.valid('param').id);
    return c.body(null, 204);
  });

  routes.openapi(previewInvitationRoute, async (c) => {
    return c.json(await operations.previewInvitation(c.req.valid('json').token, getClientAddress(c)), 200);
  });

  routes.openapi(acceptInvitationRoute, async (c) => {
    const user = await operations.acceptInvitation(c.req.valid('json'), getClientAddress(c));
    return c.json(await startStaffSession(c, services, user.id), 201);
  });

  return routes;
}
