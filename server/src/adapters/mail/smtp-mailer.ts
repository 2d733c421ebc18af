import { createTransport } from 'nodemailer';
import { isLoopbackUrl } from '../loopback';
import type { Mailer } from './mailer';

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const url = new URL(smtpUrl);
  // By default, nodemailer sends in clear text when STARTTLS is not offered.
  // A loopback relay needs no encryption and rarely has a valid certificate.
  url.searchParams.set(isLoopbackUrl(url) ? 'ignoreTLS' : 'requireTLS', 'true');
  const transport = createTransport(url.href);

  return {
    async sendMail(mail) {
      await transport.sendMail({ ...mail, from });
    },
  };
}
