import { toIsoDate } from '@berthbook/domain/dates/iso-date';
import type { Services } from '../../core/services';
import { eraseDueUsers } from './erasure';
import { sendExpiryReminders } from './expiry-reminders';
import { sendStaffDigests } from './staff-digest';

/** Cron expressions are in UTC. Each task is idempotent, so a retry or an overlapping run is safe. */
const SCHEDULED_TASKS = [
  { queueName: 'expiry-reminders', cron: '0 1 * * *', runTask: sendExpiryReminders },
  { queueName: 'staff-digest', cron: '0 5 * * *', runTask: sendStaffDigests },
  { queueName: 'erasure', cron: '0 * * * *', runTask: eraseDueUsers },
];
const QUEUE_OPTIONS = { retryLimit: 5, retryDelay: 60, retryBackoff: true, expireInSeconds: 60 * 60 };
const WORKER_OPTIONS = { pollingIntervalSeconds: 60 };

export async function startScheduledTasks(services: Services): Promise<void> {
  const { taskQueue } = services;
  for (const { queueName, cron, runTask } of SCHEDULED_TASKS) {
    await taskQueue.createQueue(queueName, QUEUE_OPTIONS);
    await taskQueue.schedule(queueName, cron, null, { missed: 'once' });
    await taskQueue.work(queueName, WORKER_OPTIONS, () => runTask(services, toIsoDate(new Date())));
  }
}
