import { LIMITS } from '@berthbook/domain/limits';
import type { User } from '@berthbook/domain/schemas/auth';
import { and, eq, gt, sql } from 'drizzle-orm';
import { ApiError } from '../../core/api-error';
import { endSessions } from '../../core/auth/end-sessions';
import { generateToken } from '../../core/auth/token';
import {
  createCredentialsVerifier,
  reportWrongPasswordAt,
  updateUser,
  USER_COLUMNS,
  withVerifiedUser,
} from '../../core/auth/users';
import { enqueueUserMail, type MailContent } from '../../core/mail-queue';
import { announceThreadUpdate } from '../../core/messaging/notices';
import { createRateLimiter } from '../../core/rate-limiter';
import type { Services } from '../../core/services';
import { computeSha256 } from '../../core/sha256';
import { exportLinks, sessions, threads, users } from '../../db/schema';
import { NOW } from '../../db/schema/columns';
import { createArchiveStream } from './export-archive';

const LINK_EXPIRY_TIME = sql`now() + interval '5 minutes'`;
const DELETION_REQUESTED_MAIL: MailContent = {
  subject: 'Your Berthbook deletion request is confirmed',
  text: `We have your request to delete your data. You are signed out everywhere, and no company can see your details any more.\n\nAfter ${LIMITS.deletionGraceDays} days your records and scans are erased for good. To keep them, sign in before then.`,
};

interface PrivacyOperations {
  /** `core/access` hides a user with `deletionRequestedAt` from every company. */
  requestDeletion: (seafarer: User, password: string) => Promise<User>;
  /** Replaces the session's previous token. It is reusable, because a download manager repeats the request. */
  createExportToken: (seafarer: User, sessionId: string) => Promise<string>;
  authenticateExportToken: (token: string) => Promise<User>;
  exportData: (seafarer: User) => Promise<ReadableStream<Uint8Array>>;
}

export function createPrivacyOperations(services: Services): PrivacyOperations {
  const { database, taskQueue } = services;
  const verifyCredentials = createCredentialsVerifier(database, 'seafarer');
  const exportLimiter = createRateLimiter(database, 'exportsPerAccount');

  return {
    requestDeletion: ({ email }, password) =>
      reportWrongPasswordAt('password', async () => {
        const credentials = await verifyCredentials({ email, password });
        return withVerifiedUser(database, credentials, async (transaction, user) => {
          await endSessions(services, transaction, { userId: user.id });
          await enqueueUserMail(taskQueue, transaction, user, DELETION_REQUESTED_MAIL);
          const userThreads = await transaction.select().from(threads).where(eq(threads.userId, user.id));
          for (const thread of userThreads) await announceThreadUpdate(services, transaction, thread);
          return updateUser(transaction, user.id, { deletionRequestedAt: NOW });
        });
      }),

    async createExportToken(seafarer, sessionId) {
      // A browser opens the link, so the app can show only an error that this request returns.
      await exportLimiter.assertAttemptAvailable(seafarer.id);
      const token = generateToken();
      const values = { tokenHash: computeSha256(token), expiresAt: LINK_EXPIRY_TIME };
      await database
        .insert(exportLinks)
        .values({ ...values, sessionId })
        .onConflictDoUpdate({ target: exportLinks.sessionId, set: values });
      return token;
    },

    async authenticateExportToken(token) {
      const [user] = await database
        .select(USER_COLUMNS)
        .from(exportLinks)
        .innerJoin(sessions, eq(sessions.id, exportLinks.sessionId))
        .innerJoin(users, eq(users.id, sessions.userId))
        .where(and(eq(exportLinks.tokenHash, computeSha256(token)), gt(exportLinks.expiresAt, NOW)));
      if (!user) throw new ApiError('unauthorized');
      return user;
    },

    async exportData(seafarer) {
      await exportLimiter.consumeAttempt(seafarer.id);
      return createArchiveStream(services, seafarer);
    },
  };
}
