import { invitationPreviewSchema, invitationTokenSchema } from '@berthbook/domain/schemas/company';
import { membershipSchema } from '@berthbook/domain/schemas/membership';
import { createRoute } from '@hono/zod-openapi';
import { SEAFARER_ONLY } from '../../core/access';
import { describeBody, describeResponses } from '../../core/http/openapi';
import { createRouter, type Router } from '../../core/http/router';
import type { Services } from '../../core/services';
import { createCrewInvitationOperations } from './operations';

const previewInvitationRoute = createRoute({
  ...SEAFARER_ONLY,
  method: 'post',
  path: '/crew-invitations/preview',
  request: { body: describeBody(invitationTokenSchema) },
  responses: describeResponses(200, invitationPreviewSchema),
});

const acceptInvitationRoute = createRoute({
  ...SEAFARER_ONLY,
  method: 'post',
  path: '/crew-invitations/accept',
  description: 'Only for the invited address. Confirms that address and activates the membership.',
  request: { body: describeBody(invitationTokenSchema) },
  responses: describeResponses(200, membershipSchema),
});

export function createCrewInvitationRoutes(services: Services): Router {
  const routes = createRouter();
  const operations = createCrewInvitationOperations(services);

  routes.openapi(previewInvitationRoute, async (c) => {
    return c.json(await operations.previewInvitation(c.req.valid('json').token), 200);
  });

  routes.openapi(acceptInvitationRoute, async (c) => {
    return c.json(await operations.acceptInvitation(c.var.seafarer.id, c.req.valid('json').token), 200);
  });

  return routes;
}
