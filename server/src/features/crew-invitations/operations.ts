import type { InvitationPreview } from '@berthbook/domain/schemas/company';
import type { Membership } from '@berthbook/domain/schemas/membership';
import { and, eq, gt } from 'drizzle-orm';
import { IS_APPROVED_COMPANY } from '../../core/access';
import { ApiError } from '../../core/api-error';
import { findAndLockUser, updateUser } from '../../core/auth/users';
import { createMembershipReader } from '../../core/hiring/membership-reader';
import { makeMembershipPermanent, transitionMembership } from '../../core/hiring/transitions';
import type { Services } from '../../core/services';
import { computeSha256 } from '../../core/sha256';
import type { QueryExecutor } from '../../db/database';
import { accounts, crewInvitations, users } from '../../db/schema';
import { NOW } from '../../db/schema/columns';

interface CrewInvitationOperations {
  /** Names the invited address, so that a seafarer who signed in with another one can correct it. */
  previewInvitation: (token: string) => Promise<InvitationPreview>;
  acceptInvitation: (userId: string, token: string) => Promise<Membership>;
}

/** Locks the invitation, which orders an acceptance with a revocation. */
async function requireUsableInvitation(
  executor: QueryExecutor,
  token: string,
): Promise<InvitationPreview & { id: string; accountId: string }> {
  const { id, accountId, email, tokenHash, expiresAt } = crewInvitations;
  const [invitation] = await executor
    .select({ id, accountId, email, accountName: accounts.name })
    .from(crewInvitations)
    .innerJoin(accounts, eq(accounts.id, accountId))
    .where(and(eq(tokenHash, computeSha256(token)), gt(expiresAt, NOW), IS_APPROVED_COMPANY))
    .for('update', { of: crewInvitations });
  if (!invitation) throw new ApiError('invitation_invalid');
  return invitation;
}

export function createCrewInvitationOperations(services: Services): CrewInvitationOperations {
  const { database } = services;
  const { getMembership } = createMembershipReader(database);

  return {
    async previewInvitation(token) {
      const { accountName, email } = await requireUsableInvitation(database, token);
      return { accountName, email };
    },

    async acceptInvitation(userId, token) {
      const membership = await database.transaction(async (transaction) => {
        const user = await findAndLockUser(transaction, eq(users.id, userId));
        const { id, accountId, email } = await requireUsableInvitation(transaction, token);
        if (user?.email !== email) throw new ApiError('invitation_invalid');
        await transaction.delete(crewInvitations).where(eq(crewInvitations.id, id));
        // The token arrived by mail, which confirms the address.
        if (!user.emailConfirmedAt) await updateUser(transaction, userId, { emailConfirmedAt: NOW });

        // A step that the membership has already taken changes nothing.
        const key = { userId, accountId };
        await transitionMembership(services, transaction, key, { step: 'request', origin: 'code' });
        await transitionMembership(services, transaction, key, { step: 'activate' });
        return makeMembershipPermanent(transaction, key);
      });
      return getMembership(userId, membership.id);
    },
  };
}
