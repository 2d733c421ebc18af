import { NotFound, RouteFailure } from '@/components/navigation/RouteFallbacks';
import { Skeleton } from '@/components/ui/Skeleton';
import {
  applicationSearchSchema,
  candidateSearchSchema,
  dueOffSearchSchema,
  expiringSearchSchema,
  inboxSearchSchema,
  invitationSearchSchema,
  jobSearchSchema,
  loginSearchSchema,
  memberSearchSchema,
  newJobSearchSchema,
  sortSearchSchema,
} from '@/lib/search-schemas';
import type { SessionScope } from '@/lib/session-scope';
import { hasErrorCode } from '@berthbook/client/api-error';
import {
  createRootRouteWithContext,
  createRoute,
  createRouter,
  lazyRouteComponent,
  redirect,
  type Router,
  type RouterHistory,
} from '@tanstack/react-router';

const rootRoute = createRootRouteWithContext<SessionScope>()();

const signedInRoute = createRoute({
  getParentRoute: () => rootRoute,
  id: 'signed-in',
  component: lazyRouteComponent(() => import('./SignedInLayout')),
  beforeLoad: async ({ context: { queryClient, queries }, location }) => {
    try {
      await queryClient.ensureQueryData(queries.session);
    } catch (error) {
      if (!hasErrorCode(error, 'unauthorized')) throw error;
      throw redirect({ to: '/login', search: { redirect: location.href } });
    }
  },
});

const loginRoute = createRoute({
  getParentRoute: () => rootRoute,
  path: 'login',
  validateSearch: loginSearchSchema,
  component: lazyRouteComponent(() => import('./LoginRoute')),
});

const forgotPasswordRoute = createRoute({
  getParentRoute: () => rootRoute,
  path: 'forgot-password',
  component: lazyRouteComponent(() => import('./ForgotPasswordRoute')),
});

const registerRoute = createRoute({
  getParentRoute: () => rootRoute,
  path: 'register',
  component: lazyRouteComponent(() => import('./RegisterRoute')),
});

const acceptInvitationRoute = createRoute({
  getParentRoute: () => rootRoute,
  path: 'accept-invitation',
  validateSearch: invitationSearchSchema,
  component: lazyRouteComponent(() => import('./AcceptInvitationRoute')),
});

const overviewRoute = createRoute({
  getParentRoute: () => signedInRoute,
  path: '/',
  component: lazyRouteComponent(() => import('./OverviewRoute')),
});

const inboxRoute = createRoute({
  getParentRoute: () => signedInRoute,
  path: 'inbox',
  validateSearch: inboxSearchSchema,
  component: lazyRouteComponent(() => import('./InboxRoute')),
});

const joinRequestsRoute = createRoute({
  getParentRoute: () => signedInRoute,
  path: 'requests',
  validateSearch: sortSearchSchema,
  component: lazyRouteComponent(() => import('./JoinRequestsRoute')),
});

const membersRoute = createRoute({
  getParentRoute: () => signedInRoute,
  path: 'members',
  validateSearch: memberSearchSchema,
  component: lazyRouteComponent(() => import('./MembersRoute')),
});

const expiringRoute = createRoute({
  getParentRoute: () => signedInRoute,
  path: 'expiring',
  validateSearch: expiringSearchSchema,
  component: lazyRouteComponent(() => import('./ExpiringRoute')),
});

const dueOffRoute = createRoute({
  getParentRoute: () => signedInRoute,
  path: 'due-off',
  validateSearch: dueOffSearchSchema,
  component: lazyRouteComponent(() => import('./DueOffRoute')),
});

const inviteCrewRoute = createRoute({
  getParentRoute: () => signedInRoute,
  path: 'invite-crew',
  component: lazyRouteComponent(() => import('./InviteCrewRoute')),
});

const jobsRoute = createRoute({
  getParentRoute: () => signedInRoute,
  path: 'jobs',
  validateSearch: jobSearchSchema,
  component: lazyRouteComponent(() => import('./JobsRoute')),
});

const newJobRoute = createRoute({
  getParentRoute: () => signedInRoute,
  path: 'jobs/new',
  validateSearch: newJobSearchSchema,
  component: lazyRouteComponent(() => import('./NewJobRoute')),
});

const editJobRoute = createRoute({
  getParentRoute: () => signedInRoute,
  path: 'jobs/$jobId/edit',
  component: lazyRouteComponent(() => import('./EditJobRoute')),
});

const findCrewRoute = createRoute({
  getParentRoute: () => signedInRoute,
  path: 'jobs/$jobId/crew',
  validateSearch: candidateSearchSchema,
  component: lazyRouteComponent(() => import('./FindCrewRoute')),
});

const applicationsRoute = createRoute({
  getParentRoute: () => signedInRoute,
  path: 'applications',
  validateSearch: applicationSearchSchema,
  component: lazyRouteComponent(() => import('./ApplicationsRoute')),
});

const joinCodeRoute = createRoute({
  getParentRoute: () => signedInRoute,
  path: 'join-code',
  component: lazyRouteComponent(() => import('./JoinCodeRoute')),
});

const staffRoute = createRoute({
  getParentRoute: () => signedInRoute,
  path: 'staff',
  validateSearch: sortSearchSchema,
  component: lazyRouteComponent(() => import('./StaffRoute')),
});

const settingsRoute = createRoute({
  getParentRoute: () => signedInRoute,
  path: 'settings',
  component: lazyRouteComponent(() => import('./SettingsRoute')),
});

const routeTree = rootRoute.addChildren([
  loginRoute,
  forgotPasswordRoute,
  registerRoute,
  acceptInvitationRoute,
  signedInRoute.addChildren([
    overviewRoute,
    inboxRoute,
    joinRequestsRoute,
    membersRoute,
    expiringRoute,
    dueOffRoute,
    inviteCrewRoute,
    jobsRoute,
    newJobRoute,
    editJobRoute,
    findCrewRoute,
    applicationsRoute,
    joinCodeRoute,
    staffRoute,
    settingsRoute,
  ]),
]);

type PortalRouter = Router<typeof routeTree>;

declare module '@tanstack/react-router' {
  interface Register {
    router: PortalRouter;
  }
}

export function createPortalRouter(scope: SessionScope, history: RouterHistory): PortalRouter {
  return createRouter({
    routeTree,
    history,
    context: scope,
    basepath: import.meta.env.BASE_URL,
    notFoundMode: 'root',
    defaultPreload: 'intent',
    defaultPendingComponent: Skeleton,
    defaultErrorComponent: RouteFailure,
    defaultNotFoundComponent: NotFound,
  });
}
