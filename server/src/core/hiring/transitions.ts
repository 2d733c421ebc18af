import type { Notice } from '@berthbook/domain/notices';
import {
  getNextApplicationStatus,
  OPEN_APPLICATION_STATUSES,
  type ApplicationStep,
} from '@berthbook/domain/rules/application-steps';
import { getNextMembershipStatus, type MembershipStep } from '@berthbook/domain/rules/membership-steps';
import { and, eq, inArray, type SQL } from 'drizzle-orm';
import type { QueryExecutor, Transaction } from '../../db/database';
import {
  applications,
  crewInvitations,
  memberships,
  profiles,
  users,
  type ApplicationRow,
  type MembershipRow,
} from '../../db/schema';
import { NOW } from '../../db/schema/columns';
import { announceThreadUpdate, openThread, postNotice } from '../messaging/notices';
import type { Services } from '../services';

type MembershipKey = Pick<MembershipRow, 'userId' | 'accountId'>;
type MembershipChanges = Partial<Omit<MembershipRow, 'joinedAt'> & { joinedAt: SQL }>;
type MembershipTransition =
  { step: 'request'; origin: MembershipRow['origin'] } | { step: Exclude<MembershipStep, 'request'> };

// A step that the seafarer takes has no notice.
const MEMBERSHIP_NOTICES: Partial<Record<MembershipStep, Notice['kind']>> = {
  activate: 'membership_activated',
  decline: 'membership_declined',
  remove: 'membership_removed',
  lapse: 'membership_lapsed',
};
const APPLICATION_NOTICES: Partial<Record<ApplicationStep, Notice['kind']>> = {
  view: 'application_viewed',
  shortlist: 'application_shortlisted',
  offer: 'application_offered',
  retract: 'offer_retracted',
  reject: 'application_rejected',
};

export function findMembership(
  executor: QueryExecutor,
  { userId, accountId }: MembershipKey,
): Promise<MembershipRow | undefined> {
  return executor.query.memberships.findFirst({
    where: and(eq(memberships.userId, userId), eq(memberships.accountId, accountId)),
  });
}

/** The membership no longer lapses with its last open application. The caller holds the seafarer's user lock. */
export async function makeMembershipPermanent(
  transaction: Transaction,
  { userId, accountId }: MembershipKey,
): Promise<MembershipRow> {
  const [membership] = await transaction
    .update(memberships)
    .set({ origin: 'code' })
    .where(and(eq(memberships.userId, userId), eq(memberships.accountId, accountId)))
    .returning();
  if (!membership) throw new Error(`User ${userId} has no membership in account ${accountId}`);
  return membership;
}

async function revokeInvitation(
  transaction: Transaction,
  { accountId, email }: MembershipRow,
): Promise<void> {
  if (email === null) return;
  await transaction
    .delete(crewInvitations)
    .where(and(eq(crewInvitations.accountId, accountId), eq(crewInvitations.email, email)));
}

function listOpenApplications(transaction: Transaction, membershipId: string): Promise<ApplicationRow[]> {
  return transaction.query.applications.findMany({
    where: and(
      eq(applications.membershipId, membershipId),
      inArray(applications.status, OPEN_APPLICATION_STATUSES),
    ),
  });
}

async function buildMembershipChanges(
  transaction: Transaction,
  userId: string,
  transition: MembershipTransition,
): Promise<MembershipChanges> {
  if (transition.step === 'activate') return { joinedAt: NOW };
  if (transition.step !== 'request') return { endedBy: transition.step, email: null };

  const [sender] = await transaction
    .select({ fullName: profiles.fullName, email: users.email })
    .from(users)
    .innerJoin(profiles, eq(profiles.userId, users.id))
    .where(eq(users.id, userId));
  return { ...sender, origin: transition.origin, endedBy: null, joinedAt: NOW };
}

async function announceMembershipStep(
  services: Services,
  transaction: Transaction,
  previous: MembershipRow,
  step: MembershipStep,
): Promise<void> {
  const wasActive = previous.status === 'active';
  // A request that lapses never gave the company access, so the seafarer has nothing to learn.
  if (step === 'lapse' && !wasActive) return;

  if (step === 'activate') await openThread(transaction, previous);
  const kind = MEMBERSHIP_NOTICES[step];
  if (kind) await postNotice(services, transaction, previous, { kind });
  if (step === 'activate' || wasActive) await announceThreadUpdate(services, transaction, previous);
}

/**
 * The only writer of a company membership's status. Ending a membership ends its open applications.
 * Returns undefined when the step is not allowed. The caller holds the seafarer's user lock.
 */
export async function transitionMembership(
  services: Services,
  transaction: Transaction,
  { userId, accountId }: MembershipKey,
  transition: MembershipTransition,
): Promise<MembershipRow | undefined> {
  const current = await findMembership(transaction, { userId, accountId });
  const status = getNextMembershipStatus(current?.status ?? 'left', transition.step);
  if (!status) return undefined;

  const changes = { ...(await buildMembershipChanges(transaction, userId, transition)), status };
  const [membership] = await transaction
    .insert(memberships)
    .values({ ...changes, userId, accountId })
    .onConflictDoUpdate({ target: [memberships.userId, memberships.accountId], set: changes })
    .returning();
  if (current) await announceMembershipStep(services, transaction, current, transition.step);
  // An unused invitation would let the seafarer undo the company's decision.
  if (current && ['decline', 'remove'].includes(transition.step))
    await revokeInvitation(transaction, current);

  if (membership?.status === 'left') {
    const applicationStep = transition.step === 'leave' ? 'withdraw' : 'reject';
    for (const application of await listOpenApplications(transaction, membership.id)) {
      await transitionApplication(services, transaction, application, applicationStep);
    }
  }
  return membership;
}

/**
 * The only function that changes an application's status. Ending the last open application ends a membership
 * that an application made, unless it ends in an acceptance. Returns false when `step` is not allowed.
 * The caller read `application` under the seafarer's user lock.
 */
export async function transitionApplication(
  services: Services,
  transaction: Transaction,
  application: ApplicationRow,
  step: ApplicationStep,
  noticeKind: Notice['kind'] | undefined = APPLICATION_NOTICES[step],
): Promise<boolean> {
  const status = getNextApplicationStatus(application.status, step);
  if (!status) return false;
  await transaction.update(applications).set({ status }).where(eq(applications.id, application.id));

  const membership = await transaction.query.memberships.findFirst({
    where: eq(memberships.id, application.membershipId),
  });
  if (!membership) throw new Error(`Application ${application.id} has no membership`);
  // A seafarer's step has no notice, so the portal learns of it through `thread:updated`.
  if (noticeKind)
    await postNotice(services, transaction, membership, { kind: noticeKind, jobId: application.jobId });
  else await announceThreadUpdate(services, transaction, membership);

  if (step === 'accept') {
    await makeMembershipPermanent(transaction, membership);
  } else if (membership.origin === 'application') {
    const openApplications = await listOpenApplications(transaction, membership.id);
    if (openApplications.length === 0)
      await transitionMembership(services, transaction, membership, { step: 'lapse' });
  }
  return true;
}
