import type { Message } from '@berthbook/domain/schemas/message';
import { and, between, eq, getTableColumns } from 'drizzle-orm';
import { toMessage } from '../../core/messaging/message-record';
import type { Database } from '../../db/database';
import {
  accounts,
  applications,
  files,
  jobs,
  memberships,
  messages,
  threads,
  type ThreadRow,
} from '../../db/schema';

const MESSAGE_BATCH_SIZE = 200;

type ExportedThread = Pick<ThreadRow, 'id' | 'lastSequence'> & { accountName: string };

export function listMemberships(database: Database, userId: string): Promise<object[]> {
  const { userId: userIdColumn, accountId, ...exportedColumns } = getTableColumns(memberships);
  return database
    .select({ accountName: accounts.name, ...exportedColumns })
    .from(memberships)
    .innerJoin(accounts, eq(accounts.id, accountId))
    .where(eq(userIdColumn, userId))
    .orderBy(memberships.joinedAt);
}

export function listApplications(database: Database, userId: string): Promise<object[]> {
  const { id, jobId, status, profileSnapshotAt } = applications;
  return database
    .select({ id, accountName: accounts.name, jobId, jobTitle: jobs.title, status, profileSnapshotAt })
    .from(applications)
    .innerJoin(jobs, eq(jobs.id, jobId))
    .innerJoin(accounts, eq(accounts.id, jobs.accountId))
    .where(eq(applications.userId, userId))
    .orderBy(profileSnapshotAt);
}

export function listThreads(database: Database, userId: string): Promise<ExportedThread[]> {
  return database
    .select({ id: threads.id, lastSequence: threads.lastSequence, accountName: accounts.name })
    .from(threads)
    .innerJoin(accounts, eq(accounts.id, threads.accountId))
    .where(eq(threads.userId, userId))
    .orderBy(accounts.name, threads.id);
}

/** Oldest first. Reads in batches, because a thread has no length limit. */
export async function* readMessages(database: Database, thread: ExportedThread): AsyncGenerator<Message> {
  for (let offset = 0; offset < thread.lastSequence; offset += MESSAGE_BATCH_SIZE) {
    const rows = await database
      .select({ message: messages, file: files })
      .from(messages)
      .leftJoin(files, eq(files.id, messages.attachmentId))
      .where(
        and(
          eq(messages.threadId, thread.id),
          between(messages.sequence, offset + 1, offset + MESSAGE_BATCH_SIZE),
        ),
      )
      .orderBy(messages.sequence);
    yield* rows.map(toMessage);
  }
}
