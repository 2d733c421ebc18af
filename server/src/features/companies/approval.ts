import type { Company } from '@berthbook/domain/schemas/company';
import { and, eq, not, sql } from 'drizzle-orm';
import { COMPANY_COLUMNS } from '../../core/auth/staff-columns';
import { enqueueMail } from '../../core/mail-queue';
import type { Services } from '../../core/services';
import type { Database } from '../../db/database';
import { accounts, staff, users } from '../../db/schema';
import { buildApprovalMail } from './mails';

export type ApprovalServices = Pick<Services, 'database' | 'taskQueue'>;
type CompanySummary = Pick<Company, 'id' | 'name' | 'status'> & { createdAt: string; adminEmails: string };

/** Oldest first. */
export function listCompanies(database: Database): Promise<CompanySummary[]> {
  return database
    .select({
      id: accounts.id,
      name: accounts.name,
      status: accounts.status,
      createdAt: accounts.createdAt,
      adminEmails: sql<string>`string_agg(${users.email}, ', ' order by ${users.email})`,
    })
    .from(accounts)
    .innerJoin(staff, and(eq(staff.accountId, accounts.id), eq(staff.role, 'admin')))
    .innerJoin(users, eq(users.id, staff.userId))
    .groupBy(accounts.id)
    .orderBy(accounts.createdAt);
}

/** Returns undefined when no company has `id`. A change to `approved` is mailed to the company's admins. */
export function setCompanyStatus(
  { database, taskQueue }: ApprovalServices,
  id: string,
  status: Company['status'],
): Promise<Company | undefined> {
  return database.transaction(async (transaction) => {
    const [company] = await transaction
      .select(COMPANY_COLUMNS)
      .from(accounts)
      .where(and(eq(accounts.id, id), not(accounts.isDefault)))
      .for('no key update');
    if (!company || company.status === status) return company;

    await transaction.update(accounts).set({ status }).where(eq(accounts.id, id));
    if (status === 'approved') {
      const admins = await transaction
        .select({ email: users.email })
        .from(staff)
        .innerJoin(users, eq(users.id, staff.userId))
        .where(and(eq(staff.accountId, id), eq(staff.role, 'admin')));
      for (const { email } of admins) await enqueueMail(taskQueue, transaction, buildApprovalMail(email));
    }
    return { ...company, status };
  });
}
