import { expect, test } from 'vitest';
import { buildCompanyRegistration } from '../../test-support/hiring';
import { startSmtpListener } from '../../test-support/smtp-listener';
import { OPERATOR_EMAIL, setUpTestServer } from '../../test-support/test-server';
import { enqueueMail, startMailWorker } from './mail-queue';

const { anonymous, database, services, smtpListener, logLines } = await setUpTestServer();

test('enqueues nothing when the transaction rolls back', async () => {
  const result = database.transaction(async (transaction) => {
    await enqueueMail(services.taskQueue, transaction, {
      to: 'nobody@example.com',
      subject: 'Rolled back',
      text: '',
    });
    transaction.rollback();
  });
  await expect(result).rejects.toThrow('Rollback');
  expect(
    (await database.execute(`select id from pgboss.job where data->>'subject' = 'Rolled back'`)).rows,
  ).toEqual([]);
});

test('accepts a request while the SMTP server is down, and delivers its mail afterwards', async ({
  onTestFinished,
}) => {
  await smtpListener.close();
  expect((await anonymous.post('/api/company/auth/register', buildCompanyRegistration())).status).toBe(201);
  await expect.poll(() => logLines.join(), { timeout: 30_000 }).toContain('Sending mail failed');

  const restartedListener = await startSmtpListener(smtpListener.port);
  onTestFinished(restartedListener.close);
  expect((await restartedListener.waitForMail(OPERATOR_EMAIL)).subject).toContain('Example Shipping');
});

test('retries only the mail of a batch that failed', async () => {
  const { taskQueue } = services;
  await taskQueue.offWork('mail-v1', { wait: true });
  await taskQueue.deleteAllJobs('mail-v1');
  await database.transaction(async (transaction) => {
    for (const to of ['first@example.com', 'second@example.com']) {
      await enqueueMail(taskQueue, transaction, { to, subject: 'Batch', text: '' });
    }
  });
  await startMailWorker(services, {
    async sendMail({ to }) {
      if (to === 'first@example.com') throw new Error('Mailbox unavailable');
    },
  });

  await expect
    .poll(() => taskQueue.findJobs('mail-v1'), { timeout: 20_000 })
    .toMatchObject([{ state: 'retry', data: { to: 'first@example.com' } }]);
});
