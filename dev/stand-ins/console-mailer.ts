import type { Mailer } from '@berthbook/server/adapters/mail/mailer';

export const consoleMailer: Mailer = {
  async sendMail({ to, subject, text }) {
    console.log(`\nMail to ${to}: ${subject}\n${text.replace(/^/gm, '  | ')}\n`);
  },
};
