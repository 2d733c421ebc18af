import type { Mailer } from '@berthbook/server/adapters/mail/mailer';
import type { Services } from '@berthbook/server/core/services';
import { setCompanyStatus } from '@berthbook/server/features/companies/approval';

const APPROVAL_COMMAND_PATTERN = /^npm run admin -- approve-company (\S+)$/m;

/** Approves each company whose registration is mailed to the operator, and passes other mail to `mailer`. */
export function createAutomaticOperator(mailer: Mailer, getServices: () => Promise<Services>): Mailer {
  return {
    async sendMail(mail) {
      const services = await getServices();
      const companyId = mail.to === services.operatorEmail && APPROVAL_COMMAND_PATTERN.exec(mail.text)?.[1];
      if (companyId) await setCompanyStatus(services, companyId, 'approved');
      else await mailer.sendMail(mail);
    },
  };
}
