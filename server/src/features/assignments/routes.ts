import {
  assignmentCreateSchema,
  assignmentSchema,
  assignmentUpdateSchema,
} from '@berthbook/domain/schemas/assignment';
import { createListSchema } from '@berthbook/domain/schemas/http';
import { createRoute } from '@hono/zod-openapi';
import { SEAFARER_ONLY } from '../../core/access';
import { compressWithEtag } from '../../core/http/middleware';
import {
  describeBody,
  describeResponses,
  idParamsSchema,
  NO_CONTENT_RESPONSES,
} from '../../core/http/openapi';
import { createRouter, type Router } from '../../core/http/router';
import type { Services } from '../../core/services';
import { createAssignmentOperations } from './operations';
import { createTransferRoutes } from './transfer-routes';

const listAssignmentsRoute = createRoute({
  ...SEAFARER_ONLY,
  method: 'get',
  path: '/assignments',
  responses: describeResponses(200, createListSchema(assignmentSchema)),
});

const createAssignmentRoute = createRoute({
  ...SEAFARER_ONLY,
  method: 'post',
  path: '/assignments',
  request: { body: describeBody(assignmentCreateSchema) },
  responses: describeResponses(201, assignmentSchema),
});

const getAssignmentRoute = createRoute({
  ...SEAFARER_ONLY,
  method: 'get',
  path: '/assignments/{id}',
  request: { params: idParamsSchema },
  responses: describeResponses(200, assignmentSchema),
});

const updateAssignmentRoute = createRoute({
  ...SEAFARER_ONLY,
  method: 'put',
  path: '/assignments/{id}',
  request: { params: idParamsSchema, body: describeBody(assignmentUpdateSchema) },
  responses: describeResponses(200, assignmentSchema),
});

const deleteAssignmentRoute = createRoute({
  ...SEAFARER_ONLY,
  method: 'delete',
  path: '/assignments/{id}',
  request: { params: idParamsSchema },
  responses: NO_CONTENT_RESPONSES,
});

export function createAssignmentRoutes(services: Services): Router {
  const routes = createRouter();
  const operations = createAssignmentOperations(services);

  // Mounted first, so that `/assignments/{id}` does not match `/assignments/export`.
  routes.route('/', createTransferRoutes(services));

  routes.get(listAssignmentsRoute.path, compressWithEtag);
  routes.openapi(listAssignmentsRoute, async (c) => {
    return c.json({ items: await operations.listAssignments(c.var.seafarer.id), nextCursor: null }, 200);
  });

  routes.openapi(createAssignmentRoute, async (c) => {
    return c.json(await operations.createAssignment(c.var.seafarer.id, c.req.valid('json')), 201);
  });

  routes.openapi(getAssignmentRoute, async (c) => {
    const key = { userId: c.var.seafarer.id, id: c.req.valid('param').id };
    return c.json(await operations.getAssignment(key), 200);
  });

  routes.openapi(updateAssignmentRoute, async (c) => {
    const key = { userId: c.var.seafarer.id, id: c.req.valid('param').id };
    return c.json(await operations.updateAssignment(key, c.req.valid('json')), 200);
  });

  routes.openapi(deleteAssignmentRoute, async (c) => {
    await operations.deleteAssignment({ userId: c.var.seafarer.id, id: c.req.valid('param').id });
    return c.body(null, 204);
  });

  return routes;
}
