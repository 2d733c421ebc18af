import { createListSchema } from '@berthbook/domain/schemas/http';
import { messageSchema } from '@berthbook/domain/schemas/message';
import { threadSchema } from '@berthbook/domain/schemas/thread';
import { createRoute } from '@hono/zod-openapi';
import { SEAFARER_ONLY } from '../../core/access';
import { compressWithEtag } from '../../core/http/middleware';
import { describeResponses, idParamsSchema } from '../../core/http/openapi';
import { createRouter, type Router } from '../../core/http/router';
import type { Services } from '../../core/services';
import { createMessageOperations } from './operations';
import { LIST_MESSAGES_REQUEST, MARK_READ_REQUEST } from './route-requests';

const listThreadsRoute = createRoute({
  ...SEAFARER_ONLY,
  method: 'get',
  path: '/threads',
  responses: describeResponses(200, createListSchema(threadSchema)),
});

const listMessagesRoute = createRoute({
  ...SEAFARER_ONLY,
  method: 'get',
  path: '/threads/{id}/messages',
  request: LIST_MESSAGES_REQUEST,
  responses: describeResponses(200, createListSchema(messageSchema)),
});

const markReadRoute = createRoute({
  ...SEAFARER_ONLY,
  method: 'post',
  path: '/threads/{id}/read',
  request: MARK_READ_REQUEST,
  responses: describeResponses(200, threadSchema),
});

const acknowledgeRoute = createRoute({
  ...SEAFARER_ONLY,
  method: 'post',
  path: '/messages/{id}/acknowledge',
  request: { params: idParamsSchema },
  responses: describeResponses(200, messageSchema),
});

export function createMessageRoutes(services: Services): Router {
  const routes = createRouter();
  const operations = createMessageOperations(services);

  routes.get(listThreadsRoute.path, compressWithEtag);
  routes.openapi(listThreadsRoute, async (c) => {
    return c.json({ items: await operations.listThreads(c.var.seafarer), nextCursor: null }, 200);
  });

  routes.get(listMessagesRoute.getRoutingPath(), compressWithEtag);
  routes.openapi(listMessagesRoute, async (c) => {
    const { cursor } = c.req.valid('query');
    return c.json(await operations.listMessages(c.var.seafarer, c.req.valid('param').id, cursor), 200);
  });

  routes.openapi(markReadRoute, async (c) => {
    const { upToSequence } = c.req.valid('json');
    return c.json(
      await operations.markThreadRead(c.var.seafarer, c.req.valid('param').id, upToSequence),
      200,
    );
  });

  routes.openapi(acknowledgeRoute, async (c) => {
    return c.json(await operations.acknowledgeMessage(c.var.seafarer, c.req.valid('param').id), 200);
  });

  return routes;
}
