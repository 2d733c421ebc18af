import { passwordResetSchema, resetRequestSchema } from '@berthbook/domain/schemas/account';
import { createRoute } from '@hono/zod-openapi';
import { USER_SCOPES } from '../../core/access';
import { getClientAddress } from '../../core/http/client-address';
import { describeBody, NO_CONTENT_RESPONSES } from '../../core/http/openapi';
import { createRouter, type Router } from '../../core/http/router';
import type { Services } from '../../core/services';
import { createPasswordResetOperations } from './reset-operations';

export function createPasswordResetRoutes(services: Services): Router {
  const routes = createRouter();

  for (const { kind, pathPrefix } of USER_SCOPES) {
    const operations = createPasswordResetOperations(services, kind);

    const requestResetRoute = createRoute({
      method: 'post',
      path: `${pathPrefix}/auth/forgot`,
      description: 'Mails a code. The response is the same for an unknown address.',
      request: { body: describeBody(resetRequestSchema) },
      responses: NO_CONTENT_RESPONSES,
    });
    routes.openapi(requestResetRoute, async (c) => {
      await operations.requestPasswordReset(c.req.valid('json').email, getClientAddress(c));
      return c.body(null, 204);
    });

    const resetPasswordRoute = createRoute({
      method: 'post',
      path: `${pathPrefix}/auth/reset`,
      description: 'Ends every session and confirms the address.',
      request: { body: describeBody(passwordResetSchema) },
      responses: NO_CONTENT_RESPONSES,
    });
    routes.openapi(resetPasswordRoute, async (c) => {
      await operations.resetPassword(c.req.valid('json'), getClientAddress(c));
      return c.body(null, 204);
    });
  }

  return routes;
}
