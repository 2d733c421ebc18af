import { LIMITS } from '@berthbook/domain/limits';
import { and, eq, sql, sum } from 'drizzle-orm';
import type { Transaction } from '../../db/database';
import { accounts, files, type FileRow } from '../../db/schema';
import { ApiError, createFieldError } from '../api-error';

const SEND_DEADLINE = sql`now() + interval '1 day'`;
const UNSAFE_NAME_CHARACTER_PATTERN = /[/\\:*?"<>|\p{Cc}\p{Bidi_Control}]/gu;
const UPLOAD_EXTENSION_PATTERN = /\.(jpe?g|png|webp|hei[cf]|pdf)$/i;

/**
 * A condition on `files`: an attachment that was sent, or can still be sent. The margin keeps a send from racing
 * the sweeper, and excludes a file that is still being stored.
 */
export const IS_AVAILABLE_ATTACHMENT = sql`(
  ${files.ownerAccountId} is not null
  and (${files.purgeAt} is null or ${files.purgeAt} > now() + interval '2 hours')
)`;

export function sanitizeFileName(name: string): string {
  return name.replace(UNSAFE_NAME_CHARACTER_PATTERN, '-');
}

/** Devices save the file under this name, so it has no path characters and the extension of the stored format. */
export function buildFileName(uploadedName: string | undefined, contentType: FileRow['contentType']): string {
  const baseName = sanitizeFileName(uploadedName ?? '').replace(UPLOAD_EXTENSION_PATTERN, '');
  return `${baseName || 'Attachment'}.${contentType === 'application/pdf' ? 'pdf' : 'jpg'}`;
}

/** Counts a stored file against the company's limit, and keeps it until `SEND_DEADLINE`. */
export async function acceptAttachment(
  transaction: Transaction,
  accountId: string,
  fileId: string,
): Promise<FileRow> {
  await transaction.select().from(accounts).where(eq(accounts.id, accountId)).for('no key update');
  await transaction.update(files).set({ purgeAt: SEND_DEADLINE }).where(eq(files.id, fileId));
  const [usage] = await transaction
    .select({ totalBytes: sum(files.byteSize) })
    .from(files)
    .where(and(eq(files.ownerAccountId, accountId), IS_AVAILABLE_ATTACHMENT));
  if (Number(usage?.totalBytes) > LIMITS.attachmentBytesPerCompany) throw new ApiError('attachment_limit');
  return requireAttachment(transaction, accountId, fileId);
}

/** The lock keeps the erasure of an earlier recipient from releasing the file meanwhile. */
export async function requireAttachment(
  transaction: Transaction,
  accountId: string,
  fileId: string,
): Promise<FileRow> {
  const [file] = await transaction
    .select()
    .from(files)
    .where(and(eq(files.id, fileId), eq(files.ownerAccountId, accountId), IS_AVAILABLE_ATTACHMENT))
    .for('key share');
  if (!file) throw createFieldError('not_found', 'attachmentId');
  return file;
}

/** Exempts a sent attachment from sweeping. */
export async function retainAttachment(transaction: Transaction, fileId: string): Promise<void> {
  await transaction.update(files).set({ purgeAt: null }).where(eq(files.id, fileId));
}
