import { loginSchema, registrationSchema } from '@berthbook/domain/schemas/auth';
import { z } from 'zod';

export const loginFormSchema = loginSchema.extend({ isPersistent: z.boolean() });
export type LoginValues = z.output<typeof loginFormSchema>;

export const registrationFormSchema = registrationSchema.extend({ isPersistent: z.boolean() });
export type RegistrationValues = z.output<typeof registrationFormSchema>;
