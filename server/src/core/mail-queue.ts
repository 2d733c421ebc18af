import type { User } from '@berthbook/domain/schemas/auth';
import { sql } from 'drizzle-orm';
import { fromDrizzle, type Job, type SendOptions } from 'pg-boss';
import type { Mail, Mailer } from '../adapters/mail/mailer';
import { deleteUserTasks, type TaskQueue } from '../adapters/queue/task-queue';
import type { Transaction } from '../db/database';
import type { Services } from './services';

/** The suffix is the version of `QueuedMail`. */
const QUEUE_NAME = 'mail-v1';
/** Retries for about a week. */
const RETRY_OPTIONS = { retryLimit: 1000, retryDelay: 1, retryBackoff: true, retryDelayMax: 10 * 60 };
/** A mail can hold a token, so it is not kept for pg-boss's default of a week after its last attempt. */
const DELETE_AFTER_SECONDS = 60;
/** Each mail of a batch opens one SMTP connection, and some providers allow only three at once. */
const WORKER_OPTIONS = { batchSize: 3 };

export interface QueuedMail extends Mail {
  /** Appended to `text` as a link. The worker resolves it, so the producer does not need `PUBLIC_URL`. */
  linkPath?: string;
}
export type MailContent = Omit<QueuedMail, 'to'>;

export async function createMailQueue(taskQueue: TaskQueue): Promise<void> {
  await taskQueue.createQueue(QUEUE_NAME, {
    ...RETRY_OPTIONS,
    deleteAfterSeconds: DELETE_AFTER_SECONDS,
    notify: true,
  });
}

/** The mail is sent only if `transaction` commits. */
export async function enqueueMail(
  taskQueue: TaskQueue,
  transaction: Transaction,
  mail: QueuedMail,
): Promise<void> {
  await taskQueue.send(QUEUE_NAME, mail, { db: fromDrizzle(transaction, sql) });
}

/** Like `enqueueMail`, and tags the task so that `deleteUserMails` finds it. */
export async function enqueueUserMail(
  taskQueue: TaskQueue,
  transaction: Transaction,
  user: Pick<User, 'id' | 'email'>,
  content: MailContent,
  options: Pick<SendOptions, 'priority'> = {},
): Promise<void> {
  const mail = { ...content, to: user.email, userId: user.id };
  await taskQueue.send(QUEUE_NAME, mail, { ...options, db: fromDrizzle(transaction, sql) });
}

export function deleteUserMails(
  taskQueue: TaskQueue,
  transaction: Transaction,
  userId: string,
): Promise<void> {
  return deleteUserTasks(taskQueue, QUEUE_NAME, userId, { db: fromDrizzle(transaction, sql) });
}

export async function startMailWorker(
  { taskQueue, publicUrl, logger }: Services,
  mailer: Mailer,
): Promise<void> {
  async function deliverMail({ linkPath, ...mail }: QueuedMail): Promise<void> {
    const text = linkPath ? `${mail.text}\n\n${new URL(linkPath, publicUrl).href}` : mail.text;
    try {
      await mailer.sendMail({ to: mail.to, subject: mail.subject, text });
    } catch (error) {
      // The message of an SMTP error can name the recipient.
      logger.warn({ code: (error as NodeJS.ErrnoException).code }, 'Sending mail failed');
      throw error;
    }
  }

  async function processTask({ id, data }: Job<QueuedMail>): Promise<void> {
    await deliverMail(data);
    // pg-boss deletes completed tasks once a day, and a mail can hold a code in plain text.
    await taskQueue.deleteJob(QUEUE_NAME, id);
  }

  const workerId = await taskQueue.work<QueuedMail>(QUEUE_NAME, WORKER_OPTIONS, async (tasks) => {
    // Without this, the worker would wait one polling interval after each batch of a backlog.
    taskQueue.notifyWorker(workerId);
    const results = await Promise.allSettled(tasks.map(processTask));
    // Delivered tasks are already deleted, so failing the batch retries only the others.
    const failure = results.find((result) => result.status === 'rejected');
    if (failure) throw failure.reason;
  });
}
