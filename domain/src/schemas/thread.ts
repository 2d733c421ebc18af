import { z } from 'zod';
import { idField } from './fields';
import { pageQuerySchema } from './http';
import { messageSchema } from './message';

const threadRecordSchema = z.object({
  id: z.uuid(),
  accountId: z.uuid(),
  isWritable: z.boolean(),
  /** The messages that the caller's side has not read. */
  unreadCount: z.int(),
  lastMessageAt: z.iso.datetime(),
  /** Its `body` is cut to preview length. */
  lastMessage: messageSchema
    .pick({ sequence: true, senderRole: true, category: true, body: true, notice: true })
    .nullable(),
});

/** A thread as its seafarer sees it. */
export const threadSchema = threadRecordSchema.extend({
  userId: z.uuid(),
  accountName: z.string(),
  isDefault: z.boolean(),
});
export type Thread = z.output<typeof threadSchema>;

/** `userId` is null unless the membership is active. */
export const companyThreadSchema = threadRecordSchema.extend({
  userId: z.uuid().nullable(),
  fullName: z.string(),
});
export type CompanyThread = z.output<typeof companyThreadSchema>;

export const companyThreadQuerySchema = pageQuerySchema.extend({
  filter: z.enum(['unread']).optional(),
  userId: idField.optional(),
});
export type CompanyThreadQuery = z.output<typeof companyThreadQuerySchema>;

/** Without `upToSequence`, the whole thread is marked as read. */
export const readRequestSchema = z.object({ upToSequence: z.int32().min(0).optional() });
