import { z } from 'zod';
import { ERROR_MESSAGES } from '../errors';
import { LIMITS } from '../limits';
import { storedFileSchema } from './document';
import { createTextField, idField } from './fields';
import { bulkIdsField } from './http';

/** Only the server sends as `system`. */
export const WRITABLE_CATEGORIES = ['general', 'assignment', 'travel'] as const;
export const MESSAGE_CATEGORIES = [...WRITABLE_CATEGORIES, 'system'] as const;
export type MessageCategory = (typeof MESSAGE_CATEGORIES)[number];

export const attachmentSchema = storedFileSchema.extend({ fileName: z.string() });
export type Attachment = z.output<typeof attachmentSchema>;

export const messageSchema = z.object({
  id: z.uuid(),
  threadId: z.uuid(),
  /** Counts from 1 within the thread, without gaps, and fixes the order for both sides. */
  sequence: z.int(),
  senderRole: z.enum(['seafarer', 'company', 'system']),
  /** The staff member who wrote it. */
  senderName: z.string().nullable(),
  category: z.enum(MESSAGE_CATEGORIES),
  body: z.string(),
  /** What a system message's English `body` was made from, for translating it. */
  notice: z
    .object({ kind: z.string(), accountName: z.string().optional(), jobTitle: z.string().optional() })
    .nullable(),
  attachment: attachmentSchema.nullable(),
  /** The job that the message links to. */
  jobId: z.uuid().nullable(),
  sentAt: z.iso.datetime(),
  readAt: z.iso.datetime().nullable(),
  acknowledgedAt: z.iso.datetime().nullable(),
});
export type Message = z.output<typeof messageSchema>;

/** Sending again under the same `id` makes no second message. */
export const messageDraftSchema = z.object({
  id: idField.optional(),
  category: z.enum(WRITABLE_CATEGORIES, ERROR_MESSAGES.invalid_value),
  body: createTextField(LIMITS.messageLength, ERROR_MESSAGES.message_too_long).min(
    1,
    ERROR_MESSAGES.required,
  ),
});
export type MessageDraft = z.output<typeof messageDraftSchema>;

export const companyMessageSchema = messageDraftSchema.extend({
  attachmentId: idField.optional(),
  jobId: idField.optional(),
});
export type CompanyMessage = z.output<typeof companyMessageSchema>;

export const broadcastSchema = companyMessageSchema.extend({ userIds: bulkIdsField });
export type Broadcast = z.output<typeof broadcastSchema>;

export const messageQuerySchema = z.object({
  /** A `sequence`: the page holds the messages before it. */
  cursor: z
    .string()
    .regex(/^\d{1,9}$/, ERROR_MESSAGES.invalid_value)
    .optional(),
});

export const unacknowledgedMessageSchema = messageSchema.extend({ userId: z.uuid(), fullName: z.string() });
export type UnacknowledgedMessage = z.output<typeof unacknowledgedMessageSchema>;
