import { z } from 'zod';
import { ERROR_MESSAGES } from '../errors';
import { LANGUAGES } from '../languages';

const PUSH_TOKEN_MAX_LENGTH = 1024;

export const deviceSchema = z.object({
  pushToken: z
    .string(ERROR_MESSAGES.required)
    .max(PUSH_TOKEN_MAX_LENGTH, ERROR_MESSAGES.invalid_value)
    .regex(/^[\w:.-]+$/, ERROR_MESSAGES.invalid_value),
  platform: z.enum(['ios', 'android', 'web'], ERROR_MESSAGES.invalid_value),
  language: z.enum(LANGUAGES, ERROR_MESSAGES.invalid_value).optional(),
});
export type Device = z.output<typeof deviceSchema>;
