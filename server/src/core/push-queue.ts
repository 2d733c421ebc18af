import type { Language } from '@berthbook/domain/languages';
import { and, eq, sql } from 'drizzle-orm';
import { fromDrizzle } from 'pg-boss';
import type { Logger } from 'pino';
import type { PushSenders } from '../adapters/push/push-sender';
import { deleteUserTasks, type TaskQueue } from '../adapters/queue/task-queue';
import { preparePerConnection, type Database, type Transaction } from '../db/database';
import { devices, sessions, users } from '../db/schema';

/** The suffix is the version of `QueuedPush`. */
const QUEUE_NAME = 'push-v1';
/** Retries for about a day. */
const RETRY_OPTIONS = { retryLimit: 100, retryDelay: 1, retryBackoff: true, retryDelayMax: 15 * 60 };
const DELETE_AFTER_SECONDS = 60;
/** A retry that falls due raises no NOTIFY, and pg-boss would find it only after 30 seconds. */
const WORKER_OPTIONS = { notifyPollingIntervalSeconds: 5 };
/** A push passes through Apple or Google and shows on a locked phone, so it never holds the message's text. */
const PUSH_BODIES: Record<Language, string> = {
  en: 'You have a new message.',
  fil: 'May bago kang mensahe.',
  id: 'Anda memiliki pesan baru.',
  uk: 'У вас нове повідомлення.',
};

interface PushRequest {
  userId: string;
  threadId: string;
  accountName: string;
}

/** Names a session instead of a token, because the token can move to another user before delivery. */
interface QueuedPush extends PushRequest {
  sessionId: string;
}

interface PushQueueDependencies {
  database: Database;
  taskQueue: TaskQueue;
  logger: Logger;
  pushSenders: PushSenders;
}

export interface PushQueue {
  /** Call it after `taskQueue` has started and before the first `enqueuePushes`. */
  startWorker: () => Promise<void>;
  /** Each of a user's devices gets one push per request, and only if `transaction` commits and notifications are enabled. */
  enqueuePushes: (transaction: Transaction, requests: PushRequest[]) => Promise<void>;
  deleteUserPushes: (transaction: Transaction, userId: string) => Promise<void>;
}

const getDeviceQuery = preparePerConnection((connection) =>
  connection
    .select({ userId: users.id, sessionId: devices.sessionId, platform: devices.platform })
    .from(devices)
    .innerJoin(sessions, eq(sessions.id, devices.sessionId))
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(sql`${sessions.userId} = any(${sql.placeholder('userIds')})`, eq(users.notificationsEnabled, true)),
    )
    .prepare('list_push_devices'),
);

export function createPushQueue({
  database,
  taskQueue,
  logger,
  pushSenders,
}: PushQueueDependencies): PushQueue {
  async function deliverPush({ sessionId, threadId, accountName }: QueuedPush): Promise<void> {
    const belongsToSession = eq(devices.sessionId, sessionId);
    const [device] = await database.select().from(devices).where(belongsToSession);
    const sender = device && pushSenders[device.platform];
    if (!sender) return;

    const { pushToken, platform, language } = device;
    try {
      const result = await sender.sendPush({
        pushToken,
        threadId,
        title: accountName,
        body: PUSH_BODIES[language],
      });
      if (result === 'accepted') return;
    } catch (error) {
      logger.warn({ err: error, platform }, 'Sending push failed');
      throw error;
    }
    await database.delete(devices).where(and(belongsToSession, eq(devices.pushToken, pushToken)));
    logger.info({ platform }, 'Deleted an invalid push token');
  }

  return {
    async startWorker() {
      await taskQueue.createQueue(QUEUE_NAME, {
        ...RETRY_OPTIONS,
        deleteAfterSeconds: DELETE_AFTER_SECONDS,
        notify: true,
      });
      const workerId = await taskQueue.work<QueuedPush>(QUEUE_NAME, WORKER_OPTIONS, async (tasks) => {
        // Drains a backlog without waiting one polling interval per push.
        taskQueue.notifyWorker(workerId);
        for (const { data } of tasks) await deliverPush(data);
      });
    },

    deleteUserPushes: (transaction, userId) =>
      deleteUserTasks(taskQueue, QUEUE_NAME, userId, { db: fromDrizzle(transaction, sql) }),

    async enqueuePushes(transaction, requests) {
      const userDevices = await getDeviceQuery(transaction).execute({
        userIds: requests.map(({ userId }) => userId),
      });
      const tasks = requests.flatMap((request) =>
        userDevices
          .filter(({ userId, platform }) => userId === request.userId && pushSenders[platform])
          .map(({ sessionId }): { data: QueuedPush } => ({ data: { ...request, sessionId } })),
      );
      if (tasks.length > 0) await taskQueue.insert(QUEUE_NAME, tasks, { db: fromDrizzle(transaction, sql) });
    },
  };
}
