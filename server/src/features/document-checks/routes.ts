import { documentVersionSchema } from '@berthbook/domain/schemas/crew';
import { createRoute } from '@hono/zod-openapi';
import { STAFF_ONLY } from '../../core/access';
import { describeBody, idParamsSchema, NO_CONTENT_RESPONSES } from '../../core/http/openapi';
import { createRouter, type Router } from '../../core/http/router';
import type { Services } from '../../core/services';
import { createDocumentCheckOperations } from './operations';

const checkDocumentRoute = createRoute({
  ...STAFF_ONLY,
  method: 'put',
  path: '/company/documents/{id}/check',
  description: 'Any later change to the document or its pages deletes the mark.',
  request: { params: idParamsSchema, body: describeBody(documentVersionSchema) },
  responses: NO_CONTENT_RESPONSES,
});

const uncheckDocumentRoute = createRoute({
  ...STAFF_ONLY,
  method: 'delete',
  path: '/company/documents/{id}/check',
  request: { params: idParamsSchema },
  responses: NO_CONTENT_RESPONSES,
});

export function createDocumentCheckRoutes(services: Services): Router {
  const routes = createRouter();
  const operations = createDocumentCheckOperations(services);

  routes.openapi(checkDocumentRoute, async (c) => {
    await operations.checkDocument(c.var.staff, c.req.valid('param').id, c.req.valid('json'));
    return c.body(null, 204);
  });

  routes.openapi(uncheckDocumentRoute, async (c) => {
    await operations.uncheckDocument(c.var.staff.account, c.req.valid('param').id);
    return c.body(null, 204);
  });

  return routes;
}
