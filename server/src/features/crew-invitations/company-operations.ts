import { LIMITS } from '@berthbook/domain/limits';
import { parseAddressList } from '@berthbook/domain/rules/address-list';
import type { Company } from '@berthbook/domain/schemas/company';
import type { CrewInvitation, CrewInvitationPreview } from '@berthbook/domain/schemas/crew-invitation';
import type { ListPage } from '@berthbook/domain/schemas/http';
import { and, eq, gt, inArray, not, sql } from 'drizzle-orm';
import { assertApproved, canReadRecord } from '../../core/access';
import { ApiError } from '../../core/api-error';
import { generateToken } from '../../core/auth/token';
import {
  buildOrderBy,
  createNewestFirstKeyset,
  isAfterCursor,
  PAGE_QUERY_LIMIT,
  toListPage,
} from '../../core/pagination';
import type { Services } from '../../core/services';
import { computeSha256 } from '../../core/sha256';
import type { QueryExecutor } from '../../db/database';
import { accounts, crewInvitations, memberships } from '../../db/schema';
import { NOW } from '../../db/schema/columns';
import { consumeQuota, getRemainingQuota } from './daily-quota';
import { enqueueInvitationMails } from './mails';

const EXPIRY_TIME = sql`now() + make_interval(days => ${LIMITS.crewInvitationDays})`;
const IS_UNEXPIRED = gt(crewInvitations.expiresAt, NOW);
const KEYSET = createNewestFirstKeyset('crew-invitations', crewInvitations.expiresAt, crewInvitations.id);
const INVITATION_COLUMNS = {
  id: crewInvitations.id,
  email: crewInvitations.email,
  expiresAt: crewInvitations.expiresAt,
};

interface CompanyCrewInvitationOperations {
  previewInvitations: (company: Company, text: string) => Promise<CrewInvitationPreview>;
  /** Skips members and addresses that are already invited, so a retry sends nothing twice. */
  inviteCrew: (company: Company, emails: string[]) => Promise<CrewInvitation[]>;
  listInvitations: (company: Company, cursor?: string) => Promise<ListPage<CrewInvitation>>;
  revokeInvitation: (company: Company, id: string) => Promise<void>;
}

/** Reads only rows that the company can already see, so the result does not reveal who has an account. */
async function findKnownAddresses(
  executor: QueryExecutor,
  accountId: string,
  emails: string[],
): Promise<Map<string | null, 'member' | 'invited'>> {
  const invitations = await executor
    .select({ email: crewInvitations.email })
    .from(crewInvitations)
    .where(
      and(eq(crewInvitations.accountId, accountId), inArray(crewInvitations.email, emails), IS_UNEXPIRED),
    );
  const members = await executor
    .select({ email: memberships.email })
    .from(memberships)
    .where(and(canReadRecord(accountId), inArray(memberships.email, emails)));

  const statusesByEmail = new Map<string | null, 'member' | 'invited'>();
  for (const { email } of invitations) statusesByEmail.set(email, 'invited');
  for (const { email } of members) statusesByEmail.set(email, 'member');
  return statusesByEmail;
}

export function createCompanyCrewInvitationOperations({
  database,
  taskQueue,
}: Services): CompanyCrewInvitationOperations {
  return {
    async previewInvitations(company, text) {
      assertApproved(company);
      const entries = parseAddressList(text);
      const emails = entries.flatMap(({ email }) => email ?? []);
      const knownAddresses = await findKnownAddresses(database, company.id, emails);
      return {
        entries: entries.map((entry) =>
          entry.status === 'new' ? { ...entry, status: knownAddresses.get(entry.email) ?? 'new' } : entry,
        ),
        remainingToday: await getRemainingQuota(database, company.id),
      };
    },

    async inviteCrew(company, emails) {
      assertApproved(company);
      const accountId = company.id;
      return database.transaction(async (transaction) => {
        // The account's lock serializes colleagues who invite the same address.
        await transaction.select().from(accounts).where(eq(accounts.id, accountId)).for('no key update');
        await transaction
          .delete(crewInvitations)
          .where(and(eq(crewInvitations.accountId, accountId), not(IS_UNEXPIRED)));
        const knownAddresses = await findKnownAddresses(transaction, accountId, emails);
        const recipients = [...new Set(emails)]
          .filter((email) => !knownAddresses.has(email))
          .map((email) => ({ email, token: generateToken() }));
        if (recipients.length === 0) return [];

        await consumeQuota(transaction, accountId, recipients.length);
        await enqueueInvitationMails(taskQueue, transaction, company, recipients);
        const rows = recipients.map(({ email, token }) => ({
          accountId,
          email,
          tokenHash: computeSha256(token),
          expiresAt: EXPIRY_TIME,
        }));
        return transaction.insert(crewInvitations).values(rows).returning(INVITATION_COLUMNS);
      });
    },

    async listInvitations(company, cursor) {
      const rows = await database
        .select(INVITATION_COLUMNS)
        .from(crewInvitations)
        .where(and(eq(crewInvitations.accountId, company.id), IS_UNEXPIRED, isAfterCursor(KEYSET, cursor)))
        .orderBy(...buildOrderBy(KEYSET))
        .limit(PAGE_QUERY_LIMIT);
      return toListPage(KEYSET, rows, ({ expiresAt, id }) => [expiresAt, id]);
    },

    async revokeInvitation(company, id) {
      const { rowCount } = await database
        .delete(crewInvitations)
        .where(and(eq(crewInvitations.id, id), eq(crewInvitations.accountId, company.id)));
      if (rowCount === 0) throw new ApiError('not_found');
    },
  };
}
