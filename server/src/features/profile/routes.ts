import type { IsoDate } from '@berthbook/domain/dates/iso-date';
import { createProfileUpdateSchema, profileSchema } from '@berthbook/domain/schemas/profile';
import { createRoute } from '@hono/zod-openapi';
import { SEAFARER_ONLY } from '../../core/access';
import { describeBody, describeResponses, describeUpload } from '../../core/http/openapi';
import { createRouter, type Router } from '../../core/http/router';
import { withUpload } from '../../core/http/upload';
import type { Services } from '../../core/services';
import { createProfileOperations } from './operations';

const MAX_UTC_OFFSET_MS = 14 * 60 * 60_000;

/** The current date at UTC+14. The device's time zone is unknown, and no device is ahead of this one. */
function getLatestCurrentDate(): IsoDate {
  return new Date(Date.now() + MAX_UTC_OFFSET_MS).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

const getProfileRoute = createRoute({
  ...SEAFARER_ONLY,
  method: 'get',
  path: '/profile',
  responses: describeResponses(200, profileSchema),
});

const updateProfileRoute = createRoute({
  ...SEAFARER_ONLY,
  method: 'put',
  path: '/profile',
  request: { body: describeBody(createProfileUpdateSchema(getLatestCurrentDate)) },
  responses: describeResponses(200, profileSchema),
});

const uploadPhotoRoute = createRoute({
  ...SEAFARER_ONLY,
  method: 'post',
  path: '/profile/photo',
  request: { body: describeUpload() },
  responses: describeResponses(200, profileSchema),
});

const deletePhotoRoute = createRoute({
  ...SEAFARER_ONLY,
  method: 'delete',
  path: '/profile/photo',
  responses: describeResponses(200, profileSchema),
});

export function createProfileRoutes(services: Services): Router {
  const routes = createRouter();
  const operations = createProfileOperations(services);

  routes.openapi(getProfileRoute, async (c) => {
    return c.json(await operations.getProfile(c.var.seafarer.id), 200);
  });

  routes.openapi(updateProfileRoute, async (c) => {
    return c.json(await operations.updateProfile(c.var.seafarer.id, c.req.valid('json')), 200);
  });

  routes.openapi(uploadPhotoRoute, async (c) => {
    const profile = await withUpload(c.env.incoming, ({ filePath }) =>
      operations.storePhoto(c.var.seafarer.id, filePath),
    );
    return c.json(profile, 200);
  });

  routes.openapi(deletePhotoRoute, async (c) => {
    return c.json(await operations.deletePhoto(c.var.seafarer.id), 200);
  });

  return routes;
}
