import { randomInt, randomUUID } from 'node:crypto';
import { JOIN_CODE_ALPHABET, JOIN_CODE_LENGTH } from '@berthbook/domain/rules/join-code';
import type { User } from '@berthbook/domain/schemas/auth';
import type { Company, CompanyOverview, CompanyRegistration } from '@berthbook/domain/schemas/company';
import { eq } from 'drizzle-orm';
import { generateCode, issueCode } from '../../core/auth/email-codes';
import { hashNewPassword } from '../../core/auth/passwords';
import { insertUser } from '../../core/auth/users';
import { getCompanyOverview } from '../../core/hiring/company-overview';
import { enqueueMail } from '../../core/mail-queue';
import { createRateLimiter } from '../../core/rate-limiter';
import type { Services } from '../../core/services';
import { accounts, staff } from '../../db/schema';
import { buildRegistrationMail } from './mails';

interface CompanyOperations {
  /** Returns the company's first admin. */
  registerCompany: (request: CompanyRegistration, clientAddress: string) => Promise<User>;
  getOverview: (company: Company) => Promise<CompanyOverview>;
  replaceJoinCode: (company: Company) => Promise<Company>;
}

function generateJoinCode(): string {
  const pickCharacter = (): string => JOIN_CODE_ALPHABET.charAt(randomInt(JOIN_CODE_ALPHABET.length));
  return Array.from({ length: JOIN_CODE_LENGTH }, pickCharacter).join('');
}

export function createCompanyOperations({ database, taskQueue, operatorEmail }: Services): CompanyOperations {
  const addressLimiter = createRateLimiter(database, 'authRequestsPerAddress');

  return {
    async registerCompany(request, clientAddress) {
      const { companyName, fullName, email, password } = request;
      await addressLimiter.consumeAttempt(clientAddress);
      const passwordHash = await hashNewPassword(password);
      const confirmationCode = await generateCode('confirmation');
      const accountId = randomUUID();

      return database.transaction(async (transaction) => {
        const user = await insertUser(transaction, { kind: 'staff', email, passwordHash });
        await transaction
          .insert(accounts)
          .values({ id: accountId, name: companyName, joinCode: generateJoinCode() });
        await transaction.insert(staff).values({ userId: user.id, accountId, fullName, role: 'admin' });
        await enqueueMail(taskQueue, transaction, buildRegistrationMail(operatorEmail, accountId, request));
        await issueCode(taskQueue, transaction, user, confirmationCode);
        return user;
      });
    },

    getOverview: ({ id }) => getCompanyOverview(database, id),

    async replaceJoinCode(company) {
      const joinCode = generateJoinCode();
      await database.update(accounts).set({ joinCode }).where(eq(accounts.id, company.id));
      return { ...company, joinCode };
    },
  };
}
