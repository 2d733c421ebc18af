import type { CompanyRegistration } from '@berthbook/domain/schemas/company';
import type { QueuedMail } from '../../core/mail-queue';

export function buildRegistrationMail(
  to: string,
  accountId: string,
  { companyName, fullName, email }: CompanyRegistration,
): QueuedMail {
  // The registrant's text is quoted, so that a line break in it cannot forge a line of this mail.
  const lines = [
    'A company has registered on Berthbook and is waiting for approval.',
    '',
    'An approved company can read the passports of seafarers who join it. Check that it is genuine and that this person works for it, then run:',
    '',
    `npm run admin -- approve-company ${accountId}`,
    '',
    `Company: ${JSON.stringify(companyName)}`,
    `Registered by: ${JSON.stringify(fullName)}`,
    `E-mail address (not verified): ${email}`,
  ];
  return { to, subject: `Company waiting for approval: ${companyName}`, text: lines.join('\n') };
}

/** Names neither person nor company, because the address can still be unconfirmed. */
export function buildApprovalMail(to: string): QueuedMail {
  return {
    to,
    subject: 'Your company is approved on Berthbook',
    text: 'Your company has been approved. Your join code now works, seafarers can see your open jobs, and you can invite your colleagues.',
    linkPath: '/company',
  };
}
