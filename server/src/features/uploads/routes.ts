import { idField } from '@berthbook/domain/schemas/fields';
import type { RouteConfig } from '@hono/zod-openapi';
import { createMiddleware } from 'hono/factory';
import { z } from 'zod';
import { SEAFARER_ONLY } from '../../core/access';
import { TUS_CONTENT_TYPE } from '../../core/http/middleware';
import { ERROR_RESPONSES } from '../../core/http/openapi';
import { createRouter, type Router } from '../../core/http/router';
import type { Services } from '../../core/services';
import { createTusHandler } from './tus-handler';

const byteCountHeader = z.string().regex(/^\d+$/);
const tusHeadersSchema = z.object({ 'Tus-Resumable': z.literal('1.0.0') });
const offsetHeadersSchema = tusHeadersSchema.extend({ 'Upload-Offset': byteCountHeader });
const uploadParamsSchema = z.object({ pageId: idField });

/** These only document the routes: the tus server validates its own requests. */
const TUS_ROUTES: RouteConfig[] = [
  {
    method: 'post',
    path: '/uploads',
    description: "Creates a tus 1.0 upload for a document's page. A replay keeps the received bytes.",
    request: {
      headers: tusHeadersSchema.extend({
        'Upload-Length': byteCountHeader,
        'Upload-Metadata': z.string().describe('`documentId`, `pageId` and `sha256` (lowercase hex)'),
      }),
    },
    responses: {
      201: { description: 'Success', headers: tusHeadersSchema.extend({ Location: z.string() }) },
      ...ERROR_RESPONSES,
    },
  },
  {
    method: 'head',
    path: '/uploads/{pageId}',
    description: 'Reports the offset from which the upload continues.',
    request: { params: uploadParamsSchema, headers: tusHeadersSchema },
    responses: {
      200: {
        description: 'Success',
        headers: offsetHeadersSchema.extend({ 'Upload-Length': byteCountHeader }),
      },
      default: { description: 'Error' },
    },
  },
  {
    method: 'patch',
    path: '/uploads/{pageId}',
    description:
      'Appends bytes. After the last one, call `POST /api/documents/{id}/pages/{pageId}/complete`.',
    request: {
      params: uploadParamsSchema,
      headers: offsetHeadersSchema,
      body: {
        required: true,
        content: { [TUS_CONTENT_TYPE]: { schema: { type: 'string', format: 'binary' } } },
      },
    },
    responses: { 204: { description: 'Success', headers: offsetHeadersSchema }, ...ERROR_RESPONSES },
  },
];

/** The unread body of a failed request would stall the next request on the same connection. */
const closeConnectionOnError = createMiddleware(async (c, next) => {
  await next();
  if (c.error) c.header('Connection', 'close');
});

export function createUploadRoutes({ uploadStore }: Services): Router {
  const routes = createRouter();
  const handleTusRequest = createTusHandler(uploadStore);
  const { middleware: requireSeafarer, security } = SEAFARER_ONLY;

  routes.patch('/uploads/:pageId', closeConnectionOnError);
  for (const route of TUS_ROUTES) {
    routes.openAPIRegistry.registerPath({ ...route, security });
    // Hono dispatches HEAD requests to GET handlers.
    const method = route.method === 'head' ? 'get' : route.method;
    routes.on(method, route.path.replace('{pageId}', ':pageId'), requireSeafarer, async (c) => {
      const response = await handleTusRequest(c.var.seafarer.id, c.req.raw, c.env.incoming);
      return c.newResponse(null, response);
    });
  }
  return routes;
}
