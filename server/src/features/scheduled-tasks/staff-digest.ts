import type { IsoDate } from '@berthbook/domain/dates/iso-date';
import type { CompanyOverview } from '@berthbook/domain/schemas/company';
import { and, eq, isNull, lt, or } from 'drizzle-orm';
import { IS_APPROVED_COMPANY } from '../../core/access';
import { getCompanyOverview } from '../../core/hiring/company-overview';
import { enqueueUserMail, type MailContent } from '../../core/mail-queue';
import type { Services } from '../../core/services';
import { accounts, staff, users } from '../../db/schema';
import { processInBatches } from './batches';

const COUNT_LABELS = [
  ['joinRequestCount', 'Join requests'],
  ['newApplicationCount', 'New applications'],
  ['unreadThreadCount', 'Unread conversations'],
] as const;

/** Holds only counts, so it can go to an unconfirmed address. Returns undefined when every count is 0. */
function buildDigestMail(overview: CompanyOverview): MailContent | undefined {
  const lines = COUNT_LABELS.filter(([field]) => overview[field] > 0).map(
    ([field, label]) => `- ${label}: ${overview[field]}`,
  );
  if (lines.length === 0) return undefined;
  return {
    subject: 'Waiting for you on Berthbook',
    text: `Seafarers are waiting for your company's answer:\n\n${lines.join('\n')}\n\nYou can turn this daily e-mail off in the portal.`,
    linkPath: '/company',
  };
}

/** Sends each subscribed staff member at most one mail for `today`. */
export function sendStaffDigests(services: Services, today: IsoDate): Promise<void> {
  const { database, taskQueue } = services;
  const isDigestDue = and(
    eq(users.notificationsEnabled, true),
    or(isNull(staff.lastDigestDate), lt(staff.lastDigestDate, today)),
  );

  return processInBatches(services, accounts, IS_APPROVED_COMPANY, async (accountId) => {
    const mail = buildDigestMail(await getCompanyOverview(database, accountId));
    if (!mail) return;
    await database.transaction(async (transaction) => {
      const recipients = await transaction
        .update(staff)
        .set({ lastDigestDate: today })
        .from(users)
        .where(and(eq(users.id, staff.userId), eq(staff.accountId, accountId), isDigestDue))
        .returning({ id: users.id, email: users.email });
      for (const recipient of recipients) await enqueueUserMail(taskQueue, transaction, recipient, mail);
    });
  });
}
