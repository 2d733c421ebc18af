import type { Attachment, Message } from '@berthbook/domain/schemas/message';
import type { FileRow, MessageRow } from '../../db/schema';
import { toStoredFile } from '../records/record-reader';

export type AttachmentFile = Pick<FileRow, 'id' | 'fileName' | 'contentType' | 'byteSize'>;

export function toAttachment(file: AttachmentFile): Attachment {
  return { ...toStoredFile({ id: file.id, file }), fileName: file.fileName ?? '' };
}

export function toMessage({ message, file }: { message: MessageRow; file: AttachmentFile | null }): Message {
  return {
    id: message.id,
    threadId: message.threadId,
    sequence: message.sequence,
    senderRole: message.senderRole,
    senderName: message.senderName,
    category: message.category,
    body: message.body,
    notice: message.notice,
    attachment: file && toAttachment(file),
    jobId: message.jobId,
    sentAt: message.sentAt,
    readAt: message.readAt,
    acknowledgedAt: message.acknowledgedAt,
  };
}
