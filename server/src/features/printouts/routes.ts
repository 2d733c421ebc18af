import { documentPackSchema } from '@berthbook/domain/schemas/document';
import { idField } from '@berthbook/domain/schemas/fields';
import { createRoute } from '@hono/zod-openapi';
import { create as createContentDisposition } from 'content-disposition';
import type { Context } from 'hono';
import { z } from 'zod';
import { SEAFARER_ONLY, STAFF_ONLY } from '../../core/access';
import { buildFileName } from '../../core/files/attachments';
import { describeBody, ERROR_RESPONSES } from '../../core/http/openapi';
import { createRouter, type Router } from '../../core/http/router';
import type { Services } from '../../core/services';
import { createPrintoutOperations, type Printout } from './operations';

const PDF_RESPONSES = {
  200: { description: 'Success', content: { 'application/pdf': {} } },
  ...ERROR_RESPONSES,
};

const ownCvRoute = createRoute({
  ...SEAFARER_ONLY,
  method: 'get',
  path: '/profile/cv',
  responses: PDF_RESPONSES,
});

const memberCvRoute = createRoute({
  ...STAFF_ONLY,
  method: 'get',
  path: '/company/seafarers/{userId}/cv',
  request: { params: z.object({ userId: idField }) },
  responses: PDF_RESPONSES,
});

const packRoute = createRoute({
  ...SEAFARER_ONLY,
  method: 'post',
  path: '/documents/pack',
  description: 'An index, then the scans in the order of `documentIds`.',
  request: { body: describeBody(documentPackSchema) },
  responses: PDF_RESPONSES,
});

function sendPrintout(c: Context, { baseName, byteSize, body }: Printout): Response {
  return c.newResponse(body, 200, {
    'Content-Type': 'application/pdf',
    'Content-Length': String(byteSize),
    'Content-Disposition': createContentDisposition(buildFileName(baseName, 'application/pdf')),
  });
}

export function createPrintoutRoutes(services: Services): Router {
  const routes = createRouter();
  const operations = createPrintoutOperations(services);

  routes.openapi(ownCvRoute, async (c) => sendPrintout(c, await operations.createCv(c.var.seafarer)));

  routes.openapi(memberCvRoute, async (c) => {
    return sendPrintout(c, await operations.createMemberCv(c.var.staff.account, c.req.valid('param').userId));
  });

  routes.openapi(packRoute, async (c) => {
    const { documentIds } = c.req.valid('json');
    return sendPrintout(c, await operations.createPack(c.var.seafarer.id, documentIds, c.req.raw.signal));
  });

  return routes;
}
