import type { LoginRequest, Session } from '@berthbook/domain/schemas/auth';
import type { Company, StaffMember, StaffRole, StaffSession } from '@berthbook/domain/schemas/company';
import { and, eq } from 'drizzle-orm';
import { assertAdmin } from '../../core/access';
import { ApiError } from '../../core/api-error';
import { endSessions } from '../../core/auth/end-sessions';
import { STAFF_MEMBER_COLUMNS } from '../../core/auth/staff-columns';
import { createCredentialsVerifier, withVerifiedUser } from '../../core/auth/users';
import { createRateLimiter } from '../../core/rate-limiter';
import type { Services } from '../../core/services';
import type { QueryExecutor, Transaction } from '../../db/database';
import { accounts, staff, staffInvitations, users } from '../../db/schema';

interface StaffOperations {
  logIn: (request: LoginRequest, clientAddress: string) => Promise<Session>;
  listStaff: (company: Company) => Promise<StaffMember[]>;
  updateRole: (company: Company, id: string, role: StaffRole) => Promise<StaffMember>;
  /** Deletes the user, and with it their sessions and the invitations that they sent. */
  removeStaff: (actor: StaffSession, id: string) => Promise<void>;
}

export function listStaff(executor: QueryExecutor, accountId: string): Promise<StaffMember[]> {
  return executor
    .select(STAFF_MEMBER_COLUMNS)
    .from(staff)
    .innerJoin(users, eq(users.id, staff.userId))
    .where(eq(staff.accountId, accountId))
    .orderBy(users.createdAt, users.id);
}

export function createStaffOperations(services: Services): StaffOperations {
  const { database, sessionStore } = services;
  const addressLimiter = createRateLimiter(database, 'authRequestsPerAddress');
  const verifyCredentials = createCredentialsVerifier(database, 'staff');

  /** Rolls back when no admin remains. The account's lock serializes two admins who leave at once. */
  function changeStaffMember(
    accountId: string,
    id: string,
    runWrites: (transaction: Transaction) => Promise<unknown>,
  ): Promise<StaffMember> {
    return database.transaction(async (transaction) => {
      await transaction.select().from(accounts).where(eq(accounts.id, accountId)).for('no key update');
      const member = (await listStaff(transaction, accountId)).find((row) => row.id === id);
      if (!member) throw new ApiError('not_found');

      await runWrites(transaction);
      const adminCount = await transaction.$count(
        staff,
        and(eq(staff.accountId, accountId), eq(staff.role, 'admin')),
      );
      if (adminCount === 0) throw new ApiError('last_admin');
      return member;
    });
  }

  return {
    async logIn(request, clientAddress) {
      await addressLimiter.consumeAttempt(clientAddress);
      return withVerifiedUser(database, await verifyCredentials(request), async (transaction, user) => ({
        token: await sessionStore.createSession(user.id, transaction),
        user,
      }));
    },

    listStaff: (company) => listStaff(database, company.id),

    async updateRole(company, id, role) {
      const member = await changeStaffMember(company.id, id, async (transaction) => {
        await transaction.update(staff).set({ role }).where(eq(staff.userId, id));
        // An invitation of their own would let a demoted admin regain the role.
        if (role !== 'admin')
          await transaction.delete(staffInvitations).where(eq(staffInvitations.inviterUserId, id));
      });
      return { ...member, role };
    },

    async removeStaff(actor, id) {
      if (id !== actor.user.id) assertAdmin(actor);
      await changeStaffMember(actor.account.id, id, async (transaction) => {
        await endSessions(services, transaction, { userId: id });
        await transaction.delete(users).where(eq(users.id, id));
      });
    },
  };
}
