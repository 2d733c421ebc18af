import {
  documentCreateSchema,
  documentSchema,
  documentUpdateSchema,
  pageOrderSchema,
} from '@berthbook/domain/schemas/document';
import { idField } from '@berthbook/domain/schemas/fields';
import { createListSchema } from '@berthbook/domain/schemas/http';
import { createRoute } from '@hono/zod-openapi';
import { z } from 'zod';
import { SEAFARER_ONLY } from '../../core/access';
import { parseInput } from '../../core/api-error';
import { compressWithEtag } from '../../core/http/middleware';
import {
  describeBody,
  describeResponses,
  describeUpload,
  idParamsSchema,
  NO_CONTENT_RESPONSES,
} from '../../core/http/openapi';
import { createRouter, type Router } from '../../core/http/router';
import { withUpload } from '../../core/http/upload';
import type { Services } from '../../core/services';
import { createDocumentOperations } from './operations';

const listDocumentsRoute = createRoute({
  ...SEAFARER_ONLY,
  method: 'get',
  path: '/documents',
  responses: describeResponses(200, createListSchema(documentSchema)),
});

const createDocumentRoute = createRoute({
  ...SEAFARER_ONLY,
  method: 'post',
  path: '/documents',
  request: { body: describeBody(documentCreateSchema) },
  responses: describeResponses(201, documentSchema),
});

const getDocumentRoute = createRoute({
  ...SEAFARER_ONLY,
  method: 'get',
  path: '/documents/{id}',
  request: { params: idParamsSchema },
  responses: describeResponses(200, documentSchema),
});

const updateDocumentRoute = createRoute({
  ...SEAFARER_ONLY,
  method: 'put',
  path: '/documents/{id}',
  request: { params: idParamsSchema, body: describeBody(documentUpdateSchema) },
  responses: describeResponses(200, documentSchema),
});

const deleteDocumentRoute = createRoute({
  ...SEAFARER_ONLY,
  method: 'delete',
  path: '/documents/{id}',
  request: { params: idParamsSchema },
  responses: NO_CONTENT_RESPONSES,
});

const pageFieldsSchema = z.object({ pageId: idField.optional() });

const uploadPageRoute = createRoute({
  ...SEAFARER_ONLY,
  method: 'post',
  path: '/documents/{id}/image',
  request: { params: idParamsSchema, body: describeUpload({ pageId: { type: 'string', format: 'uuid' } }) },
  responses: describeResponses(200, documentSchema),
});

const pageParamsSchema = idParamsSchema.extend({ pageId: idField });

const completePageRoute = createRoute({
  ...SEAFARER_ONLY,
  method: 'post',
  path: '/documents/{id}/pages/{pageId}/complete',
  description:
    'Stores a tus upload as a page. Idempotent; answers `upload_incomplete` while bytes are missing.',
  request: { params: pageParamsSchema },
  responses: describeResponses(200, documentSchema),
});

const deletePageRoute = createRoute({
  ...SEAFARER_ONLY,
  method: 'delete',
  path: '/documents/{id}/pages/{pageId}',
  description: 'Also succeeds for a page that has not arrived, which is then discarded when it does.',
  request: { params: pageParamsSchema },
  responses: describeResponses(200, documentSchema),
});

const orderPagesRoute = createRoute({
  ...SEAFARER_ONLY,
  method: 'put',
  path: '/documents/{id}/page-order',
  description: 'Unknown ids are ignored, and unlisted pages go last.',
  request: { params: idParamsSchema, body: describeBody(pageOrderSchema) },
  responses: describeResponses(200, documentSchema),
});

export function createDocumentRoutes(services: Services): Router {
  const routes = createRouter();
  const operations = createDocumentOperations(services);

  routes.get(listDocumentsRoute.path, compressWithEtag);
  routes.openapi(listDocumentsRoute, async (c) => {
    return c.json({ items: await operations.listDocuments(c.var.seafarer.id), nextCursor: null }, 200);
  });

  routes.openapi(createDocumentRoute, async (c) => {
    return c.json(await operations.createDocument(c.var.seafarer.id, c.req.valid('json')), 201);
  });

  routes.openapi(getDocumentRoute, async (c) => {
    const key = { userId: c.var.seafarer.id, id: c.req.valid('param').id };
    return c.json(await operations.getDocument(key), 200);
  });

  routes.openapi(updateDocumentRoute, async (c) => {
    const key = { userId: c.var.seafarer.id, id: c.req.valid('param').id };
    return c.json(await operations.updateDocument(key, c.req.valid('json')), 200);
  });

  routes.openapi(deleteDocumentRoute, async (c) => {
    await operations.deleteDocument({ userId: c.var.seafarer.id, id: c.req.valid('param').id });
    return c.body(null, 204);
  });

  routes.openapi(uploadPageRoute, async (c) => {
    const key = { userId: c.var.seafarer.id, id: c.req.valid('param').id };
    // The document is checked after the body arrives: a client that is still sending would miss a 410.
    const document = await withUpload(c.env.incoming, ({ filePath, fields }) =>
      operations.storePage(key, filePath, parseInput(pageFieldsSchema, fields).pageId),
    );
    return c.json(document, 200);
  });

  routes.openapi(completePageRoute, async (c) => {
    const { id, pageId } = c.req.valid('param');
    return c.json(await operations.completePage({ userId: c.var.seafarer.id, id }, pageId), 200);
  });

  routes.openapi(deletePageRoute, async (c) => {
    const { id, pageId } = c.req.valid('param');
    return c.json(await operations.deletePage({ userId: c.var.seafarer.id, id }, pageId), 200);
  });

  routes.openapi(orderPagesRoute, async (c) => {
    const key = { userId: c.var.seafarer.id, id: c.req.valid('param').id };
    return c.json(await operations.orderPages(key, c.req.valid('json').pageIds), 200);
  });

  return routes;
}
