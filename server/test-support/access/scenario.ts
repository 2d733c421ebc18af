import { randomUUID } from 'node:crypto';
import { STAFF_COOKIE_NAME } from '../../src/core/auth/staff-cookie';
import { buildAssignment, buildDocument } from '../fixtures';
import {
  applyToJob,
  createHiringHelpers,
  joinCompany,
  postJob,
  requestMembership,
  type TestStaff,
} from '../hiring';
import { createInvitationHelpers } from '../recruitment';
import { createTestClient } from '../test-client';
import type { TestServer } from '../test-server';

export type Scenario = Awaited<ReturnType<Awaited<ReturnType<typeof createScenarioFactory>>>>;

/** Each scenario has a new owner and new staff sessions, so a route may end or delete any of them. */
export async function createScenarioFactory(server: TestServer) {
  const helpers = createHiringHelpers(server);
  const { sessionStore } = server.services;
  const admins = {
    active: await helpers.registerCompany(),
    pending: await helpers.registerCompany(),
    left: await helpers.registerCompany(),
    unrelated: await helpers.registerCompany(),
  };

  async function startSession({ user }: TestStaff): Promise<TestStaff> {
    const session = await sessionStore.findStaff(user.id);
    if (!session) throw new Error(`An earlier access case removed the shared admin ${user.id}`);
    const cookie = `${STAFF_COOKIE_NAME}=${await sessionStore.createSession(user.id)}`;
    return { ...session, ...createTestClient(server.url, undefined, cookie) };
  }

  return async function createScenario() {
    const [owner, otherSeafarer] = await Promise.all([server.registerSeafarer(), server.registerSeafarer()]);
    const callers = {
      anonymous: server.anonymous,
      owner,
      otherSeafarer,
      activeStaff: await startSession(admins.active),
      pendingStaff: await startSession(admins.pending),
      leftStaff: await startSession(admins.left),
      unrelatedStaff: await startSession(admins.unrelated),
    };
    const documentId = randomUUID();
    const assignmentId = randomUUID();
    const [job, activeMembershipId, { id: pendingMembershipId }] = await Promise.all([
      postJob(callers.activeStaff),
      joinCompany(owner, callers.activeStaff),
      requestMembership(owner, callers.pendingStaff),
      joinCompany(owner, callers.leftStaff).then((id) => owner.post(`/api/memberships/${id}/leave`)),
      owner.post('/api/documents', buildDocument({ id: documentId })),
      owner.post('/api/assignments', buildAssignment({ id: assignmentId })),
    ]);
    const { id: applicationId } = await applyToJob(owner, job);
    const nationality = `Private ${randomUUID()}`;
    await owner.put('/api/profile', { nationality });

    return {
      ...helpers,
      ...createInvitationHelpers(server),
      callers,
      documentId,
      assignmentId,
      activeMembershipId,
      pendingMembershipId,
      jobId: job.id,
      applicationId,
      /** Only the owner and the active company may receive any of these. */
      privateValues: [nationality, documentId, assignmentId, applicationId, activeMembershipId],
    };
  };
}
