import { ApiError } from '@berthbook/client/api-error';
import { ERROR_MESSAGES } from '@berthbook/domain/errors';

/** Prefers a field's message, which names the cause, to the general one. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) return ERROR_MESSAGES.internal_error;
  return Object.values(error.fields)[0] ?? error.message;
}
