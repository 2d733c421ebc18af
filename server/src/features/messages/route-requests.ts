import { messageQuerySchema } from '@berthbook/domain/schemas/message';
import { readRequestSchema } from '@berthbook/domain/schemas/thread';
import { describeBody, idParamsSchema } from '../../core/http/openapi';

export const LIST_MESSAGES_REQUEST = { params: idParamsSchema, query: messageQuerySchema };

/** Every field is optional, so a request without a body is valid too. */
export const MARK_READ_REQUEST = {
  params: idParamsSchema,
  body: { ...describeBody(readRequestSchema), required: false },
};
