import {
  emailChangeSchema,
  emailConfirmationSchema,
  passwordChangeSchema,
  preferencesSchema,
} from '@berthbook/domain/schemas/account';
import { userSchema } from '@berthbook/domain/schemas/auth';
import { createRoute } from '@hono/zod-openapi';
import { USER_SCOPES } from '../../core/access';
import { describeBody, describeResponses, NO_CONTENT_RESPONSES } from '../../core/http/openapi';
import { createRouter, type Router } from '../../core/http/router';
import type { Services } from '../../core/services';
import { createUserOperations } from './operations';

export function createUserRoutes(services: Services): Router {
  const routes = createRouter();

  for (const { kind, pathPrefix, access } of USER_SCOPES) {
    const operations = createUserOperations(services, kind);

    const changePasswordRoute = createRoute({
      ...access,
      method: 'post',
      path: `${pathPrefix}/me/password`,
      description: 'Ends every other session.',
      request: { body: describeBody(passwordChangeSchema) },
      responses: NO_CONTENT_RESPONSES,
    });
    routes.openapi(changePasswordRoute, async (c) => {
      await operations.changePassword(c.var.session, c.req.valid('json'));
      return c.body(null, 204);
    });

    const changeEmailRoute = createRoute({
      ...access,
      method: 'post',
      path: `${pathPrefix}/me/email`,
      description: 'The new address is unconfirmed, and is sent a code.',
      request: { body: describeBody(emailChangeSchema) },
      responses: describeResponses(200, userSchema),
    });
    routes.openapi(changeEmailRoute, async (c) => {
      return c.json(await operations.changeEmail(c.var.session.user, c.req.valid('json')), 200);
    });

    const sendCodeRoute = createRoute({
      ...access,
      method: 'post',
      path: `${pathPrefix}/me/email/code`,
      responses: NO_CONTENT_RESPONSES,
    });
    routes.openapi(sendCodeRoute, async (c) => {
      await operations.sendConfirmationCode(c.var.session.user);
      return c.body(null, 204);
    });

    const confirmEmailRoute = createRoute({
      ...access,
      method: 'post',
      path: `${pathPrefix}/me/email/confirm`,
      request: { body: describeBody(emailConfirmationSchema) },
      responses: describeResponses(200, userSchema),
    });
    routes.openapi(confirmEmailRoute, async (c) => {
      return c.json(await operations.confirmEmail(c.var.session.user, c.req.valid('json').code), 200);
    });

    const updatePreferencesRoute = createRoute({
      ...access,
      method: 'put',
      path: `${pathPrefix}/me/preferences`,
      request: { body: describeBody(preferencesSchema) },
      responses: describeResponses(200, userSchema),
    });
    routes.openapi(updatePreferencesRoute, async (c) => {
      return c.json(await operations.updatePreferences(c.var.session.user, c.req.valid('json')), 200);
    });
  }

  return routes;
}
