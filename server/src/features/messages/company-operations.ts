import { IMAGE_ENCODING } from '@berthbook/domain/limits';
import type { Company, StaffSession } from '@berthbook/domain/schemas/company';
import type { ListPage } from '@berthbook/domain/schemas/http';
import type { Attachment, Message, UnacknowledgedMessage } from '@berthbook/domain/schemas/message';
import type { CompanyThread, CompanyThreadQuery } from '@berthbook/domain/schemas/thread';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { assertApproved, canReadRecord, canSeeMembership, IS_THREAD_MEMBERSHIP } from '../../core/access';
import { ApiError } from '../../core/api-error';
import { toAttachment, toMessage } from '../../core/messaging/message-record';
import {
  buildOrderBy,
  createNewestFirstKeyset,
  isAfterCursor,
  PAGE_QUERY_LIMIT,
  toListPage,
} from '../../core/pagination';
import type { Services } from '../../core/services';
import { files, IS_UNREAD_BY_COMPANY, memberships, messages, profiles, threads } from '../../db/schema';
import { createMessageReader } from './message-pages';
import { createThreadOperations } from './thread-operations';
import { THREAD_COLUMNS } from './thread-sql';

const THREAD_KEYSET = createNewestFirstKeyset('threads', threads.inboxMessageAt, threads.id);
const MESSAGE_KEYSET = createNewestFirstKeyset('unacknowledged', messages.sentAt, messages.id);
const ATTACHMENT_CONVERSION = { maxEdgePixels: IMAGE_ENCODING.maxEdgePixels, acceptsPdf: true };

interface InboxOperations {
  listThreads: (company: Company, query: CompanyThreadQuery) => Promise<ListPage<CompanyThread>>;
  getThread: (company: Company, id: string) => Promise<CompanyThread>;
  listMessages: (company: Company, threadId: string, cursor?: string) => Promise<ListPage<Message>>;
  markThreadRead: (staff: StaffSession, threadId: string, upToSequence?: number) => Promise<CompanyThread>;
  /** Lists only active members, because no one else can acknowledge. */
  listUnacknowledgedMessages: (company: Company, cursor?: string) => Promise<ListPage<UnacknowledgedMessage>>;
  storeAttachment: (company: Company, filePath: string, fileName?: string) => Promise<Attachment>;
}

export function createInboxOperations(services: Services): InboxOperations {
  const { database, fileStore } = services;
  const { markMessagesRead } = createThreadOperations(services);
  const readMessages = createMessageReader(database, 'list_company_messages');

  function selectThreads(company: Company, condition: SQL | undefined): Promise<CompanyThread[]> {
    return database
      .select({
        ...THREAD_COLUMNS,
        userId: profiles.userId,
        fullName: sql<string>`coalesce(${profiles.fullName}, ${memberships.fullName})`,
        unreadCount: threads.companyUnreadCount,
        lastMessageAt: threads.inboxMessageAt,
      })
      .from(threads)
      .innerJoin(memberships, and(IS_THREAD_MEMBERSHIP, canSeeMembership(company.id)))
      .leftJoin(profiles, and(eq(profiles.userId, threads.userId), canReadRecord(company.id)))
      .leftJoin(
        messages,
        and(eq(messages.threadId, threads.id), eq(messages.sequence, threads.inboxSequence)),
      )
      .where(condition)
      .orderBy(...buildOrderBy(THREAD_KEYSET))
      .limit(PAGE_QUERY_LIMIT);
  }

  async function getThread(company: Company, id: string): Promise<CompanyThread> {
    const [thread] = await selectThreads(company, eq(threads.id, id));
    if (!thread) throw new ApiError('not_found');
    return thread;
  }

  return {
    getThread,

    async listThreads(company, { filter, userId, cursor }) {
      const condition = and(
        filter === 'unread' ? IS_UNREAD_BY_COMPANY : undefined,
        userId ? eq(threads.userId, userId) : undefined,
        isAfterCursor(THREAD_KEYSET, cursor),
      );
      const rows = await selectThreads(company, condition);
      return toListPage(THREAD_KEYSET, rows, ({ lastMessageAt, id }) => [lastMessageAt, id]);
    },

    async listMessages(company, threadId, cursor) {
      const thread = await getThread(company, threadId);
      return readMessages({ threadId: thread.id }, cursor);
    },

    async markThreadRead(staff, threadId, upToSequence) {
      await markMessagesRead({ staff }, threadId, upToSequence);
      return getThread(staff.account, threadId);
    },

    async listUnacknowledgedMessages(company, cursor) {
      const rows = await database
        .select({ message: messages, file: files, userId: profiles.userId, fullName: profiles.fullName })
        .from(messages)
        .innerJoin(threads, eq(threads.id, messages.threadId))
        .innerJoin(memberships, and(IS_THREAD_MEMBERSHIP, canReadRecord(company.id)))
        .innerJoin(profiles, eq(profiles.userId, threads.userId))
        .leftJoin(files, eq(files.id, messages.attachmentId))
        .where(and(sql`${messages.awaitsAcknowledgement}`, isAfterCursor(MESSAGE_KEYSET, cursor)))
        .orderBy(...buildOrderBy(MESSAGE_KEYSET))
        .limit(PAGE_QUERY_LIMIT);
      const items = rows.map((row) => ({ ...toMessage(row), userId: row.userId, fullName: row.fullName }));
      return toListPage(MESSAGE_KEYSET, items, ({ sentAt, id }) => [sentAt, id]);
    },

    async storeAttachment(company, filePath, fileName) {
      assertApproved(company);
      const file = { ownerAccountId: company.id, fileName, filePath, ...ATTACHMENT_CONVERSION };
      return toAttachment(await fileStore.storeAttachment(file));
    },
  };
}
