import { noteCreateSchema, noteSchema } from '@berthbook/domain/schemas/application';
import { createListSchema } from '@berthbook/domain/schemas/http';
import { createRoute } from '@hono/zod-openapi';
import { STAFF_ONLY } from '../../core/access';
import { describeBody, describeResponses, idParamsSchema } from '../../core/http/openapi';
import { createRouter, type Router } from '../../core/http/router';
import type { Services } from '../../core/services';
import { createNoteOperations } from './note-operations';

const listNotesRoute = createRoute({
  ...STAFF_ONLY,
  method: 'get',
  path: '/company/applications/{id}/notes',
  description: 'Oldest first. Answers 404 once the membership has ended.',
  request: { params: idParamsSchema },
  responses: describeResponses(200, createListSchema(noteSchema)),
});

const createNoteRoute = createRoute({
  ...STAFF_ONLY,
  method: 'post',
  path: '/company/applications/{id}/notes',
  request: { params: idParamsSchema, body: describeBody(noteCreateSchema) },
  responses: describeResponses(201, noteSchema),
});

export function createNoteRoutes(services: Services): Router {
  const routes = createRouter();
  const operations = createNoteOperations(services);

  routes.openapi(listNotesRoute, async (c) => {
    const items = await operations.listNotes(c.var.staff.account, c.req.valid('param').id);
    return c.json({ items, nextCursor: null }, 200);
  });

  routes.openapi(createNoteRoute, async (c) => {
    const { id } = c.req.valid('param');
    return c.json(await operations.createNote(c.var.staff, id, c.req.valid('json')), 201);
  });

  return routes;
}
