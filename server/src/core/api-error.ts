import { ERROR_MESSAGES, type ErrorBody, type ErrorCode, type FieldErrors } from '@berthbook/domain/errors';
import { toFieldErrors } from '@berthbook/domain/schemas/http';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import type { z } from 'zod';

const STATUS_BY_CODE = {
  malformed_request: 400,
  invalid_credentials: 401,
  unauthorized: 401,
  company_not_approved: 403,
  forbidden: 403,
  join_code_unknown: 404,
  not_found: 404,
  already_applied: 409,
  already_member: 409,
  already_requested: 409,
  already_staff: 409,
  default_account_required: 409,
  job_closed: 409,
  last_admin: 409,
  status_changed: 409,
  thread_read_only: 409,
  email_taken: 409,
  id_conflict: 409,
  open_assignment_exists: 409,
  stale_update: 409,
  assignment_limit: 409,
  attachment_limit: 409,
  document_limit: 409,
  invitation_limit: 409,
  page_limit: 409,
  storage_limit: 409,
  upload_incomplete: 409,
  upload_offset_conflict: 409,
  record_deleted: 410,
  body_too_large: 413,
  file_too_large: 413,
  pack_too_large: 413,
  code_invalid: 422,
  document_number_required: 422,
  document_number_wrong: 422,
  file_corrupt: 422,
  file_encrypted: 422,
  file_missing: 422,
  file_type_unsupported: 422,
  image_required: 422,
  image_too_large: 422,
  invitation_invalid: 422,
  password_too_common: 422,
  upload_checksum_mismatch: 422,
  validation_failed: 422,
  wrong_password: 422,
  rate_limited: 429,
  upload_limit: 429,
  internal_error: 500,
} as const satisfies Partial<Record<ErrorCode, ContentfulStatusCode>>;
export type ApiErrorCode = keyof typeof STATUS_BY_CODE;

/** An expected failure. Its code, message and fields are sent to the client. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly status: ContentfulStatusCode;
  readonly code: ApiErrorCode;
  readonly fields?: FieldErrors;

  constructor(code: ApiErrorCode, fields?: FieldErrors) {
    super(ERROR_MESSAGES[code]);
    this.status = STATUS_BY_CODE[code];
    this.code = code;
    this.fields = fields;
  }
}

export function toErrorBody({ code, message, fields }: ApiError): ErrorBody {
  return { error: { code, message, fields } };
}

export function createFieldError(code: ApiErrorCode, fieldPath: string): ApiError {
  return new ApiError(code, { [fieldPath]: ERROR_MESSAGES[code] });
}

export function createValidationError(error: z.ZodError): ApiError {
  return new ApiError('validation_failed', toFieldErrors(error));
}

export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) throw createValidationError(result.error);
  return result.data;
}
