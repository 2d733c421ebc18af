import { z } from 'zod';

const MAX_PORT = 65_535;
const APNS_CREDENTIAL_NAMES = ['APNS_KEY_FILE', 'APNS_KEY_ID', 'APNS_TEAM_ID', 'APNS_BUNDLE_ID'] as const;

const appleIdField = z.string().regex(/^[A-Z\d]{10}$/, 'must be 10 capital letters or digits');

const settingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  PUBLIC_URL: z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' }),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number(`must be an integer from 0 to ${MAX_PORT}`).int().min(0).max(MAX_PORT).default(3000),
  STORAGE_DIR: z.string(),
  SMTP_URL: z.url({ protocol: /^smtps?$/, hostname: /./, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string().regex(/\S@\S/, 'must be an e-mail address, with or without a display name'),
  OPERATOR_EMAIL: z.email({ pattern: z.regexes.html5Email, error: 'must be an e-mail address' }),
  APNS_KEY_FILE: z.string().optional(),
  APNS_KEY_ID: appleIdField.optional(),
  APNS_TEAM_ID: appleIdField.optional(),
  APNS_BUNDLE_ID: z.string().optional(),
  APNS_ENVIRONMENT: z.enum(['production', 'sandbox'], 'must be production or sandbox').optional(),
  FCM_SERVICE_ACCOUNT_FILE: z.string().optional(),
});
export type Settings = z.output<typeof settingsSchema>;
type Environment = Record<string, string | undefined>;

/** An empty variable counts as unset. The error names each invalid variable but not its value, which may be secret. */
function parseEnvironment<Output>(schema: z.ZodType<Output>, environment: Environment): Output {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(variables);
  if (result.success) return result.data;

  const problems = result.error.issues.map(({ path, message }) => {
    const name = path.join('.');
    return `${name} ${name in variables ? message : 'is not set'}`;
  });
  throw new Error(`Invalid settings: ${problems.join('; ')}`);
}

/** Partial credentials would otherwise turn push off without a message. */
function checkApnsCredentials(settings: Settings, context: z.RefinementCtx): void {
  const missingNames = APNS_CREDENTIAL_NAMES.filter((name) => !settings[name]);
  if (missingNames.length === APNS_CREDENTIAL_NAMES.length) return;
  for (const name of missingNames) context.addIssue({ code: 'custom', path: [name] });
}

export function parseSettings(environment: Environment): Settings {
  return parseEnvironment(settingsSchema.superRefine(checkApnsCredentials), environment);
}

export function parseDatabaseUrl(environment: Environment): string {
  return parseEnvironment(settingsSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}
