import { createRoute } from '@hono/zod-openapi';
import { SEAFARER_OR_STAFF } from '../../core/access';
import { ERROR_RESPONSES, idParamsSchema } from '../../core/http/openapi';
import { createRouter, type Router } from '../../core/http/router';
import type { Services } from '../../core/services';
import { createFileOperations } from './operations';

const DOWNLOADS = [
  { variant: 'content', path: '/files/{id}', content: { 'image/jpeg': {}, 'application/pdf': {} } },
  { variant: 'thumbnail', path: '/files/{id}/thumbnail', content: { 'image/jpeg': {} } },
] as const;

export function createFileRoutes(services: Services): Router {
  const routes = createRouter();
  const operations = createFileOperations(services);

  for (const { variant, path, content } of DOWNLOADS) {
    const downloadRoute = createRoute({
      ...SEAFARER_OR_STAFF,
      method: 'get',
      path,
      request: { params: idParamsSchema },
      responses: { 200: { description: 'Success', content }, ...ERROR_RESPONSES },
    });

    routes.openapi(downloadRoute, async (c) => {
      const file = await operations.getFile(c.var.viewer, c.req.valid('param').id, variant);
      // Hono routes HEAD to this handler, and an unread stream would hold its file open.
      const body = c.req.method === 'HEAD' ? null : await file.openStream();
      return c.newResponse(body, 200, { 'Content-Type': file.contentType });
    });
  }

  return routes;
}
