import { lineField, idField } from '@berthbook/domain/schemas/fields';
import { bulkResultSchema, createListSchema, pageQuerySchema } from '@berthbook/domain/schemas/http';
import {
  attachmentSchema,
  broadcastSchema,
  companyMessageSchema,
  messageSchema,
  unacknowledgedMessageSchema,
} from '@berthbook/domain/schemas/message';
import { companyThreadQuerySchema, companyThreadSchema } from '@berthbook/domain/schemas/thread';
import { createRoute } from '@hono/zod-openapi';
import { z } from 'zod';
import { STAFF_ONLY } from '../../core/access';
import { parseInput } from '../../core/api-error';
import { describeBody, describeResponses, describeUpload, idParamsSchema } from '../../core/http/openapi';
import { createRouter, type Router } from '../../core/http/router';
import { withUpload } from '../../core/http/upload';
import type { Services } from '../../core/services';
import { createInboxOperations } from './company-operations';
import { LIST_MESSAGES_REQUEST, MARK_READ_REQUEST } from './route-requests';
import { createSendOperations } from './send-operations';

const attachmentFieldsSchema = z.object({ fileName: lineField.optional() });

const listThreadsRoute = createRoute({
  ...STAFF_ONLY,
  method: 'get',
  path: '/company/threads',
  request: { query: companyThreadQuerySchema },
  responses: describeResponses(200, createListSchema(companyThreadSchema)),
});

const getThreadRoute = createRoute({
  ...STAFF_ONLY,
  method: 'get',
  path: '/company/threads/{id}',
  request: { params: idParamsSchema },
  responses: describeResponses(200, companyThreadSchema),
});

const listMessagesRoute = createRoute({
  ...STAFF_ONLY,
  method: 'get',
  path: '/company/threads/{id}/messages',
  request: LIST_MESSAGES_REQUEST,
  responses: describeResponses(200, createListSchema(messageSchema)),
});

const markReadRoute = createRoute({
  ...STAFF_ONLY,
  method: 'post',
  path: '/company/threads/{id}/read',
  request: MARK_READ_REQUEST,
  responses: describeResponses(200, companyThreadSchema),
});

const sendMessageRoute = createRoute({
  ...STAFF_ONLY,
  method: 'post',
  path: '/company/seafarers/{userId}/messages',
  request: { params: z.object({ userId: idField }), body: describeBody(companyMessageSchema) },
  responses: describeResponses(201, messageSchema),
});

const broadcastRoute = createRoute({
  ...STAFF_ONLY,
  method: 'post',
  path: '/company/broadcasts',
  request: { body: describeBody(broadcastSchema) },
  responses: describeResponses(200, bulkResultSchema),
});

const uploadAttachmentRoute = createRoute({
  ...STAFF_ONLY,
  method: 'post',
  path: '/company/attachments',
  description: 'An attachment that is not sent is deleted after a day.',
  request: { body: describeUpload({ fileName: { type: 'string' } }) },
  responses: describeResponses(201, attachmentSchema),
});

const listUnacknowledgedRoute = createRoute({
  ...STAFF_ONLY,
  method: 'get',
  path: '/company/messages/unacknowledged',
  request: { query: pageQuerySchema },
  responses: describeResponses(200, createListSchema(unacknowledgedMessageSchema)),
});

export function createInboxRoutes(services: Services): Router {
  const routes = createRouter();
  const inbox = createInboxOperations(services);
  const { sendToMember, broadcastMessage } = createSendOperations(services);

  routes.openapi(listThreadsRoute, async (c) => {
    return c.json(await inbox.listThreads(c.var.staff.account, c.req.valid('query')), 200);
  });

  routes.openapi(getThreadRoute, async (c) => {
    return c.json(await inbox.getThread(c.var.staff.account, c.req.valid('param').id), 200);
  });

  routes.openapi(listMessagesRoute, async (c) => {
    const { cursor } = c.req.valid('query');
    return c.json(await inbox.listMessages(c.var.staff.account, c.req.valid('param').id, cursor), 200);
  });

  routes.openapi(markReadRoute, async (c) => {
    const { upToSequence } = c.req.valid('json');
    return c.json(await inbox.markThreadRead(c.var.staff, c.req.valid('param').id, upToSequence), 200);
  });

  routes.openapi(sendMessageRoute, async (c) => {
    return c.json(await sendToMember(c.var.staff, c.req.valid('param').userId, c.req.valid('json')), 201);
  });

  routes.openapi(broadcastRoute, async (c) => {
    return c.json(await broadcastMessage(c.var.staff, c.req.valid('json')), 200);
  });

  routes.openapi(uploadAttachmentRoute, async (c) => {
    const attachment = await withUpload(c.env.incoming, ({ filePath, fields }) =>
      inbox.storeAttachment(
        c.var.staff.account,
        filePath,
        parseInput(attachmentFieldsSchema, fields).fileName,
      ),
    );
    return c.json(attachment, 201);
  });

  routes.openapi(listUnacknowledgedRoute, async (c) => {
    const { cursor } = c.req.valid('query');
    return c.json(await inbox.listUnacknowledgedMessages(c.var.staff.account, cursor), 200);
  });

  return routes;
}
