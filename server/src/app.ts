import { fileURLToPath } from 'node:url';
import { SECURITY_SCHEMES } from './core/access';
import { ApiError } from './core/api-error';
import { createAddressResolver } from './core/http/client-address';
import { createErrorHandler } from './core/http/error-handler';
import { limitJsonBody, setApiHeaders } from './core/http/middleware';
import { rejectForeignWrites } from './core/http/origin';
import { logRequests } from './core/http/request-log';
import { createRouter, type Router } from './core/http/router';
import { createWebAppRoutes } from './core/http/web-app';
import type { Services } from './core/services';
import { createCompanyApplicationRoutes } from './features/applications/company-routes';
import { createNoteRoutes } from './features/applications/note-routes';
import { createApplicationRoutes } from './features/applications/routes';
import { createAssignmentRoutes } from './features/assignments/routes';
import { createAuthRoutes } from './features/auth/routes';
import { createCompanyRoutes } from './features/companies/routes';
import { createCrewRoutes } from './features/crew/routes';
import { createCompanyCrewInvitationRoutes } from './features/crew-invitations/company-routes';
import { createCrewInvitationRoutes } from './features/crew-invitations/routes';
import { createDeviceRoutes } from './features/devices/routes';
import { createDocumentCheckRoutes } from './features/document-checks/routes';
import { createDocumentRoutes } from './features/documents/routes';
import { createFileRoutes } from './features/files/routes';
import { createHealthRoutes } from './features/health/routes';
import { createCompanyJobRoutes } from './features/jobs/company-routes';
import { createJobRoutes } from './features/jobs/routes';
import { createCompanyMembershipRoutes } from './features/memberships/company-routes';
import { createMembershipRoutes } from './features/memberships/routes';
import { createInboxRoutes } from './features/messages/company-routes';
import { createMessageRoutes } from './features/messages/routes';
import { createPrintoutRoutes } from './features/printouts/routes';
import { createPrivacyRoutes } from './features/privacy/routes';
import { createProfileRoutes } from './features/profile/routes';
import { createStaffInvitationRoutes } from './features/staff/invitation-routes';
import { createStaffRoutes } from './features/staff/routes';
import { createUploadRoutes } from './features/uploads/routes';
import { createPasswordResetRoutes } from './features/users/reset-routes';
import { createUserRoutes } from './features/users/routes';

const WEB_APP_DIRECTORY = fileURLToPath(new URL('../../mobile/dist', import.meta.url));
const PORTAL_DIRECTORY = fileURLToPath(new URL('../../portal/dist', import.meta.url));

const ROUTE_FACTORIES = [
  createAuthRoutes,
  createPasswordResetRoutes,
  createUserRoutes,
  createPrivacyRoutes,
  createProfileRoutes,
  createPrintoutRoutes,
  createDocumentRoutes,
  createUploadRoutes,
  createAssignmentRoutes,
  createMembershipRoutes,
  createCrewInvitationRoutes,
  createJobRoutes,
  createApplicationRoutes,
  createMessageRoutes,
  createDeviceRoutes,
  createCompanyRoutes,
  createStaffRoutes,
  createStaffInvitationRoutes,
  createCompanyMembershipRoutes,
  createCrewRoutes,
  createCompanyJobRoutes,
  createCompanyApplicationRoutes,
  createNoteRoutes,
  createDocumentCheckRoutes,
  createCompanyCrewInvitationRoutes,
  createInboxRoutes,
  createFileRoutes,
  createHealthRoutes,
];

export function createApp(services: Services, trustedProxies?: string[]): Router {
  const resolveAddress = createAddressResolver(trustedProxies);
  const app = createRouter();
  app.onError(createErrorHandler(services.logger));
  app.use(logRequests(services.logger));
  app.use('/api/*', setApiHeaders, limitJsonBody, (c, next) => {
    c.set('sessionStore', services.sessionStore);
    c.set('resolveAddress', resolveAddress);
    return next();
  });
  app.use('/api/company/*', rejectForeignWrites(services.publicUrl));

  for (const createRoutes of ROUTE_FACTORIES) app.route('/api', createRoutes(services));

  for (const [name, scheme] of Object.entries(SECURITY_SCHEMES)) {
    app.openAPIRegistry.registerComponent('securitySchemes', name, scheme);
  }
  app.doc31('/api/openapi.json', { openapi: '3.1.0', info: { title: 'Berthbook API', version: '1' } });

  app.all('/api/*', () => {
    throw new ApiError('not_found');
  });
  app.route('/', createWebAppRoutes(PORTAL_DIRECTORY, '/company'));
  app.route('/', createWebAppRoutes(WEB_APP_DIRECTORY));
  return app;
}
