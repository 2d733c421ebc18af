import { LIMITS } from '@berthbook/domain/limits';
import type { Company } from '@berthbook/domain/schemas/company';
import { and, eq, inArray } from 'drizzle-orm';
import type { TaskQueue } from '../../adapters/queue/task-queue';
import { enqueueMail, enqueueUserMail, type MailContent } from '../../core/mail-queue';
import type { Transaction } from '../../db/database';
import { users } from '../../db/schema';

function buildInvitationMail({ name }: Company, token: string): MailContent {
  return {
    subject: `${name} invites you to its crew on Berthbook`,
    text: `${name} invites you to join its crew on Berthbook. If you accept, it can see your profile, documents and sea service, and send you jobs and messages. You can leave at any time.\n\nSign in or create an account with this e-mail address. This link works once and expires in ${LIMITS.crewInvitationDays} days:`,
    linkPath: `/invite?token=${token}`,
  };
}

/** A mail to a registered seafarer is tagged with their id, so that erasure deletes it from the queue. */
export async function enqueueInvitationMails(
  taskQueue: TaskQueue,
  transaction: Transaction,
  company: Company,
  recipients: { email: string; token: string }[],
): Promise<void> {
  const emails = recipients.map(({ email }) => email);
  const seafarers = await transaction
    .select({ id: users.id, email: users.email })
    .from(users)
    .where(and(eq(users.kind, 'seafarer'), inArray(users.email, emails)));

  for (const { email, token } of recipients) {
    const content = buildInvitationMail(company, token);
    const seafarer = seafarers.find((user) => user.email === email);
    if (seafarer) await enqueueUserMail(taskQueue, transaction, seafarer, content);
    else await enqueueMail(taskQueue, transaction, { ...content, to: email });
  }
}
