import { deletionRequestSchema, exportLinkSchema } from '@berthbook/domain/schemas/account';
import { userSchema, type User } from '@berthbook/domain/schemas/auth';
import { createRoute } from '@hono/zod-openapi';
import type { Context } from 'hono';
import { z } from 'zod';
import { SEAFARER_ONLY } from '../../core/access';
import { describeBody, describeResponses, ERROR_RESPONSES } from '../../core/http/openapi';
import { createRouter, type Router } from '../../core/http/router';
import type { Services } from '../../core/services';
import { createPrivacyOperations } from './operations';

const ARCHIVE_RESPONSES = {
  200: { description: 'Success', content: { 'application/zip': {} } },
  ...ERROR_RESPONSES,
};
const ARCHIVE_HEADERS = {
  'Content-Type': 'application/zip',
  'Content-Disposition': 'attachment; filename="berthbook-data.zip"',
};

const requestDeletionRoute = createRoute({
  ...SEAFARER_ONLY,
  method: 'post',
  path: '/me/deletion-request',
  description: 'Ends every session. A login during the grace period cancels the request.',
  request: { body: describeBody(deletionRequestSchema) },
  responses: describeResponses(200, userSchema),
});

const exportRoute = createRoute({
  ...SEAFARER_ONLY,
  method: 'get',
  path: '/me/export',
  responses: ARCHIVE_RESPONSES,
});

const createExportLinkRoute = createRoute({
  ...SEAFARER_ONLY,
  method: 'post',
  path: '/me/export-link',
  responses: describeResponses(200, exportLinkSchema),
});

const exportByLinkRoute = createRoute({
  method: 'get',
  path: '/me/export/download',
  description: 'The token expires after five minutes, or with the session that created it.',
  request: { query: z.object({ token: z.string() }) },
  responses: ARCHIVE_RESPONSES,
});

export function createPrivacyRoutes(services: Services): Router {
  const routes = createRouter();
  const operations = createPrivacyOperations(services);

  async function sendArchive(c: Context, seafarer: User): Promise<Response> {
    const body = c.req.method === 'HEAD' ? null : await operations.exportData(seafarer);
    return c.newResponse(body, 200, ARCHIVE_HEADERS);
  }

  routes.openapi(requestDeletionRoute, async (c) => {
    return c.json(await operations.requestDeletion(c.var.seafarer, c.req.valid('json').password), 200);
  });

  routes.openapi(exportRoute, (c) => sendArchive(c, c.var.seafarer));

  routes.openapi(createExportLinkRoute, async (c) => {
    const token = await operations.createExportToken(c.var.seafarer, c.var.sessionId);
    return c.json({ url: `/api${exportByLinkRoute.path}?token=${token}` }, 200);
  });

  routes.openapi(exportByLinkRoute, async (c) => {
    return sendArchive(c, await operations.authenticateExportToken(c.req.valid('query').token));
  });

  return routes;
}
