import { PgBoss, type ConnectionOptions } from 'pg-boss';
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
  });
  taskQueue.on('error', (error) => logger.warn({ err: error }, 'Task queue error'));
  return taskQueue;
}

/** Deletes the tasks, in any state, whose data has this `userId`. */
export async function deleteUserTasks(
  taskQueue: TaskQueue,
  queueName: string,
  userId: string,
  connection: ConnectionOptions,
): Promise<void> {
  const tasks = await taskQueue.findJobs(queueName, { ...connection, data: { userId } });
  for (const { id } of tasks) await taskQueue.deleteJob(queueName, id, connection);
}
