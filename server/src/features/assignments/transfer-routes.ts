import { LIMITS } from '@berthbook/domain/limits';
import {
  DATE_ORDERS,
  importOptionsSchema,
  importPreviewSchema,
  importRequestSchema,
  importResultSchema,
} from '@berthbook/domain/schemas/assignment-import';
import { createRoute } from '@hono/zod-openapi';
import { SEAFARER_ONLY } from '../../core/access';
import { parseInput } from '../../core/api-error';
import { buildCsvHeaders } from '../../core/csv';
import { describeBody, describeResponses, describeUpload, ERROR_RESPONSES } from '../../core/http/openapi';
import { createRouter, type Router } from '../../core/http/router';
import { withUpload, type UploadLimit } from '../../core/http/upload';
import type { Services } from '../../core/services';
import { createSpreadsheetError } from './spreadsheet/sheet';
import { createTransferOperations } from './transfer-operations';

const SPREADSHEET_LIMIT: UploadLimit = {
  maxBytes: LIMITS.spreadsheetBytes,
  createError: () => createSpreadsheetError('spreadsheet_too_large'),
};

const previewImportRoute = createRoute({
  ...SEAFARER_ONLY,
  method: 'post',
  path: '/assignments/import/preview',
  request: { body: describeUpload({ dateOrder: { type: 'string', enum: DATE_ORDERS } }) },
  responses: describeResponses(200, importPreviewSchema),
});

const importAssignmentsRoute = createRoute({
  ...SEAFARER_ONLY,
  method: 'post',
  path: '/assignments/import',
  request: { body: describeBody(importRequestSchema) },
  responses: describeResponses(200, importResultSchema),
});

const exportAssignmentsRoute = createRoute({
  ...SEAFARER_ONLY,
  method: 'get',
  path: '/assignments/export',
  responses: {
    200: { description: 'Success', content: { 'text/csv': { schema: { type: 'string' } } } },
    ...ERROR_RESPONSES,
  },
});

export function createTransferRoutes(services: Services): Router {
  const routes = createRouter();
  const operations = createTransferOperations(services);

  routes.openapi(previewImportRoute, async (c) => {
    const preview = await withUpload(
      c.env.incoming,
      ({ filePath, fields }) =>
        operations.previewImport(
          c.var.seafarer.id,
          filePath,
          parseInput(importOptionsSchema, fields).dateOrder,
        ),
      SPREADSHEET_LIMIT,
    );
    return c.json(preview, 200);
  });

  routes.openapi(importAssignmentsRoute, async (c) => {
    return c.json(await operations.importAssignments(c.var.seafarer.id, c.req.valid('json').rows), 200);
  });

  routes.openapi(exportAssignmentsRoute, async (c) => {
    return c.body(
      await operations.exportAssignments(c.var.seafarer.id),
      200,
      buildCsvHeaders('sea-service.csv'),
    );
  });

  return routes;
}
