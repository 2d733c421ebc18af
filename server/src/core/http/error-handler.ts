import type { ErrorHandler } from 'hono';
import { HTTPException } from 'hono/http-exception';
import type { Logger } from 'pino';
import { ApiError, toErrorBody } from '../api-error';
import { describeRequest } from './request-log';
import type { RouterEnv } from './router';

function toApiError(error: Error): ApiError {
  if (error instanceof ApiError) return error;
  // Hono's validators throw these for invalid JSON and for a wrong content type.
  if (error instanceof HTTPException && error.status < 500) return new ApiError('malformed_request');
  return new ApiError('internal_error');
}

export function createErrorHandler(logger: Logger): ErrorHandler<RouterEnv> {
  return (error, c) => {
    const apiError = toApiError(error);
    if (apiError.status >= 500) logger.error({ err: error, ...describeRequest(c) }, 'Request failed');
    return c.json(toErrorBody(apiError), apiError.status);
  };
}
