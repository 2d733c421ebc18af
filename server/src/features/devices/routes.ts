import { deviceSchema } from '@berthbook/domain/schemas/device';
import { createRoute } from '@hono/zod-openapi';
import { SEAFARER_ONLY } from '../../core/access';
import { describeBody, NO_CONTENT_RESPONSES } from '../../core/http/openapi';
import { createRouter, type Router } from '../../core/http/router';
import type { Services } from '../../core/services';
import { registerDevice } from './operations';

const registerDeviceRoute = createRoute({
  ...SEAFARER_ONLY,
  method: 'post',
  path: '/devices',
  description:
    'Sends pushes to this APNs or FCM token until the session ends or another session registers it.',
  request: { body: describeBody(deviceSchema) },
  responses: NO_CONTENT_RESPONSES,
});

export function createDeviceRoutes({ database }: Services): Router {
  const routes = createRouter();

  routes.openapi(registerDeviceRoute, async (c) => {
    await registerDevice(database, c.var.sessionId, c.req.valid('json'));
    return c.body(null, 204);
  });

  return routes;
}
