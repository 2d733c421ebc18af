import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const MAIL_TIMEOUT_MS = 45_000;

interface ReceivedMail {
  recipients: string[];
  subject: string;
  text: string;
}

export interface SmtpListener {
  url: string;
  port: number;
  /** Resolves with the newest mail to `to` whose subject or text matches `pattern`, waiting if there is none. */
  waitForMail: (to: string, pattern?: RegExp | string) => Promise<ReceivedMail>;
  /** Newest first. */
  listMails: (to: string) => ReceivedMail[];
  close: () => Promise<void>;
}

export async function startSmtpListener(requestedPort = 0): Promise<SmtpListener> {
  const mails: ReceivedMail[] = [];
  const events = new EventEmitter().setMaxListeners(0);
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, callback) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        mails.unshift({ recipients, subject, text });
        events.emit('mail');
        callback();
      }, callback);
    },
  });
  // A server process that is killed during a delivery resets its connection.
  smtpServer.on('error', (error) => console.warn(`SMTP listener: ${error.message}`));
  await once(smtpServer.listen(requestedPort, '127.0.0.1'), 'listening');
  const { port } = smtpServer.server.address() as AddressInfo;

  function listMails(to: string): ReceivedMail[] {
    return mails.filter(({ recipients }) => recipients.includes(to));
  }

  return {
    url: `smtp://127.0.0.1:${port}`,
    port,
    listMails,

    async waitForMail(to, pattern = '') {
      const signal = AbortSignal.timeout(MAIL_TIMEOUT_MS);
      for (;;) {
        const mail = listMails(to).find(({ subject, text }) => `${subject}\n${text}`.match(pattern));
        if (mail) return mail;
        await once(events, 'mail', { signal }).catch(() => {
          throw new Error(`No mail to ${to} matched "${pattern}" within ${MAIL_TIMEOUT_MS} ms`);
        });
      }
    },

    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
