import { fileURLToPath } from 'node:url';
import { SEAFARER_SECURITY_SCHEME } from './core/access';
import { ApiError } from './core/api-error';
import { createErrorHandler } from './core/http/error-handler';
import { limitJsonBody, setApiHeaders } from './core/http/middleware';
import { createRouter, type Router } from './core/http/router';
import { createWebAppRoutes } from './core/http/web-app';
import type { Services } from './core/services';
import { createAssignmentRoutes } from './features/assignments/routes';
import { createAuthRoutes } from './features/auth/routes';
import { createDocumentRoutes } from './features/documents/routes';
import { createFileRoutes } from './features/files/routes';
import { createHealthRoutes } from './features/health/routes';
import { createMembershipRoutes } from './features/memberships/routes';
import { createProfileRoutes } from './features/profile/routes';
import { createUploadRoutes } from './features/uploads/routes';

const WEB_APP_DIRECTORY = fileURLToPath(new URL('../../mobile/dist', import.meta.url));

const ROUTE_FACTORIES = [
  createAuthRoutes,
  createProfileRoutes,
  createDocumentRoutes,
  createUploadRoutes,
  createAssignmentRoutes,
  createMembershipRoutes,
  createFileRoutes,
  createHealthRoutes,
];

export function createApp(services: Services): Router {
  const app = createRouter();
  app.onError(createErrorHandler(services.logger));
  app.use('/api/*', setApiHeaders, limitJsonBody, (c, next) => {
    c.set('sessionStore', services.sessionStore);
    return next();
  });

  for (const createRoutes of ROUTE_FACTORIES) app.route('/api', createRoutes(services));

  app.openAPIRegistry.registerComponent('securitySchemes', SEAFARER_SECURITY_SCHEME, {
    type: 'http',
    scheme: 'bearer',
  });
  app.doc31('/api/openapi.json', { openapi: '3.1.0', info: { title: 'Berthbook API', version: '1' } });

  app.all('/api/*', () => {
    throw new ApiError('not_found');
  });
  app.route('/', createWebAppRoutes(WEB_APP_DIRECTORY));
  return app;
}
