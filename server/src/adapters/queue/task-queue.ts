import { PgBoss } from 'pg-boss';
import type { Logger } from 'pino';

const MAX_CONNECTION_COUNT = 2;

/** Background work is called a task here, because a job is a vacancy. */
export type TaskQueue = PgBoss;

/** Connects on `start`, which also migrates the `pgboss` schema. */
export function createTaskQueue(connectionString: string, logger: Logger): TaskQueue {
  const taskQueue = new PgBoss({
    connectionString,
    max: MAX_CONNECTION_COUNT,
    useListenNotify: true,
    schedule: false,
  });
  taskQueue.on('error', (error) => logger.warn({ err: error }, 'Task queue error'));
  return taskQueue;
}
