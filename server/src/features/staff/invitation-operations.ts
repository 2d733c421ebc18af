import { LIMITS } from '@berthbook/domain/limits';
import type { User } from '@berthbook/domain/schemas/auth';
import type {
  Company,
  InvitationPreview,
  StaffInvitation,
  StaffInvitationCreate,
  StaffRegistration,
  StaffSession,
} from '@berthbook/domain/schemas/company';
import { and, eq, gt, sql } from 'drizzle-orm';
import { assertApproved, IS_APPROVED_COMPANY } from '../../core/access';
import { ApiError, createFieldError } from '../../core/api-error';
import { hashNewPassword } from '../../core/auth/passwords';
import { generateToken } from '../../core/auth/token';
import { insertUser } from '../../core/auth/users';
import { enqueueMail, type QueuedMail } from '../../core/mail-queue';
import { createRateLimiter } from '../../core/rate-limiter';
import type { Services } from '../../core/services';
import { computeSha256 } from '../../core/sha256';
import type { QueryExecutor } from '../../db/database';
import { accounts, staff, staffInvitations } from '../../db/schema';
import { NOW } from '../../db/schema/columns';
import { listStaff } from './operations';

const EXPIRY_TIME = sql`now() + make_interval(days => ${LIMITS.staffInvitationDays})`;
const IS_UNEXPIRED = gt(staffInvitations.expiresAt, NOW);
const INVITATION_COLUMNS = {
  id: staffInvitations.id,
  email: staffInvitations.email,
  role: staffInvitations.role,
  expiresAt: staffInvitations.expiresAt,
};

interface InvitationOperations {
  listInvitations: (company: Company) => Promise<StaffInvitation[]>;
  /** Replaces an earlier invitation to the same address. */
  inviteStaff: (inviter: StaffSession, request: StaffInvitationCreate) => Promise<StaffInvitation>;
  revokeInvitation: (company: Company, id: string) => Promise<void>;
  previewInvitation: (token: string, clientAddress: string) => Promise<InvitationPreview>;
  acceptInvitation: (request: StaffRegistration, clientAddress: string) => Promise<User>;
}

/** The address can be mistyped, so the mail does not name the inviter. */
function buildInvitationMail(to: string, { account }: StaffSession, token: string): QueuedMail {
  return {
    to,
    subject: `Join ${account.name} on Berthbook`,
    text: `You are invited to the staff of ${account.name} on Berthbook. This link works once and expires in ${LIMITS.staffInvitationDays} days:`,
    linkPath: `/company/accept-invitation?token=${token}`,
  };
}

/** Locks the invitation, so that only one transaction can use it. */
async function requireUsableInvitation(
  executor: QueryExecutor,
  token: string,
): Promise<StaffInvitation & { accountId: string; accountName: string }> {
  const [invitation] = await executor
    .select({ ...INVITATION_COLUMNS, accountId: accounts.id, accountName: accounts.name })
    .from(staffInvitations)
    .innerJoin(accounts, eq(accounts.id, staffInvitations.accountId))
    .where(and(eq(staffInvitations.tokenHash, computeSha256(token)), IS_UNEXPIRED, IS_APPROVED_COMPANY))
    .for('update', { of: staffInvitations });
  if (!invitation) throw new ApiError('invitation_invalid');
  return invitation;
}

export function createInvitationOperations({ database, taskQueue }: Services): InvitationOperations {
  const addressLimiter = createRateLimiter(database, 'authRequestsPerAddress');
  const invitationLimiter = createRateLimiter(database, 'staffInvitationsPerCompany');

  return {
    listInvitations(company) {
      return database
        .select(INVITATION_COLUMNS)
        .from(staffInvitations)
        .where(and(eq(staffInvitations.accountId, company.id), IS_UNEXPIRED))
        .orderBy(staffInvitations.email);
    },

    async inviteStaff(inviter, { email, role }) {
      const { account, user } = inviter;
      assertApproved(account);
      const colleagues = await listStaff(database, account.id);
      if (colleagues.some((member) => member.email === email))
        throw createFieldError('already_staff', 'email');
      await invitationLimiter.consumeAttempt(account.id);

      const token = generateToken();
      const values = {
        role,
        inviterUserId: user.id,
        tokenHash: computeSha256(token),
        expiresAt: EXPIRY_TIME,
      };
      return database.transaction(async (transaction) => {
        const [invitation] = await transaction
          .insert(staffInvitations)
          .values({ ...values, accountId: account.id, email })
          .onConflictDoUpdate({ target: [staffInvitations.accountId, staffInvitations.email], set: values })
          .returning(INVITATION_COLUMNS);
        if (!invitation) throw new Error('The upsert into staff_invitations returned no row');
        await enqueueMail(taskQueue, transaction, buildInvitationMail(email, inviter, token));
        return invitation;
      });
    },

    async revokeInvitation(company, id) {
      const { rowCount } = await database
        .delete(staffInvitations)
        .where(and(eq(staffInvitations.id, id), eq(staffInvitations.accountId, company.id)));
      if (rowCount === 0) throw new ApiError('not_found');
    },

    async previewInvitation(token, clientAddress) {
      await addressLimiter.consumeAttempt(clientAddress);
      const { accountName, email } = await requireUsableInvitation(database, token);
      return { accountName, email };
    },

    async acceptInvitation({ token, fullName, email, password }, clientAddress) {
      await addressLimiter.consumeAttempt(clientAddress);
      const passwordHash = await hashNewPassword(password);
      return database.transaction(async (transaction) => {
        const {
          id,
          accountId,
          role,
          email: invitedEmail,
        } = await requireUsableInvitation(transaction, token);
        if (email !== invitedEmail) throw new ApiError('invitation_invalid');
        // The token arrived by mail, which confirms the address.
        const user = await insertUser(transaction, {
          kind: 'staff',
          email,
          passwordHash,
          emailConfirmedAt: NOW,
        });
        await transaction.insert(staff).values({ userId: user.id, accountId, fullName, role });
        await transaction.delete(staffInvitations).where(eq(staffInvitations.id, id));
        return user;
      });
    },
  };
}
