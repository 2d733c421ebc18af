import { ApiError } from '@berthbook/client/api-error';
import { ERROR_MESSAGES, type ErrorCode, type FieldErrors } from '@berthbook/domain/errors';
import { toFieldErrors } from '@berthbook/domain/schemas/http';
import type { ZodType } from 'zod';

export function createApiError(status: number, code: ErrorCode, fields?: FieldErrors): ApiError {
  return new ApiError(status, { code, message: ERROR_MESSAGES[code], fields });
}

export function parseRequest<Output>(schema: ZodType<Output>, request: unknown): Output {
  const result = schema.safeParse(request);
  if (result.success) return result.data;
  throw createApiError(422, 'validation_failed', toFieldErrors(result.error));
}

/** The status is not 501, because the app retries every 5xx. */
export function rejectUnsupportedCall(): Promise<never> {
  return Promise.reject(
    new ApiError(400, { code: 'needs_real_server', message: 'This needs the real server.' }),
  );
}
