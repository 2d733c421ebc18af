import { z } from 'zod';

const MAX_PORT = 65_535;

const settingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  PUBLIC_URL: z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' }),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number(`must be an integer from 0 to ${MAX_PORT}`).int().min(0).max(MAX_PORT).default(3000),
  STORAGE_DIR: z.string(),
});
export type Settings = z.output<typeof settingsSchema>;

/** An empty variable counts as unset. The error names each invalid variable but not its value, which may be secret. */
export function parseSettings(environment: Record<string, string | undefined>): Settings {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = settingsSchema.safeParse(variables);
  if (result.success) return result.data;

  const problems = result.error.issues.map(({ path, message }) => {
    const name = path.join('.');
    return `${name} ${name in variables ? message : 'is not set'}`;
  });
  throw new Error(`Invalid settings: ${problems.join('; ')}`);
}
