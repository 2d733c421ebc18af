import { ERROR_MESSAGES, type ErrorBody, type ErrorCode, type FieldErrors } from '@berthbook/domain/errors';

/** The `status` of an error for which no API response arrived. */
const NO_RESPONSE_STATUS = 0;

export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly status: number;
  readonly code: string;
  readonly fields: FieldErrors;

  constructor(status: number, { code, message, fields = {} }: ErrorBody['error']) {
    super(message);
    this.status = status;
    this.code = code;
    this.fields = fields;
  }
}

export function createOfflineError(): ApiError {
  return new ApiError(NO_RESPONSE_STATUS, { code: 'offline', message: ERROR_MESSAGES.offline });
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return error instanceof ApiError && codes.some((code) => code === error.code);
}

/** True when the same request may succeed later. */
export function isTransientError(error: unknown): boolean {
  if (!(error instanceof ApiError)) return false;
  return error.status === NO_RESPONSE_STATUS || error.status === 429 || error.status >= 500;
}
