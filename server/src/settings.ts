import { existsSync } from 'node:fs';
import { z } from 'zod';
import { isLoopbackUrl } from './adapters/loopback';

const MAX_PORT = 65_535;
const APNS_CREDENTIAL_NAMES = ['APNS_KEY_FILE', 'APNS_KEY_ID', 'APNS_TEAM_ID', 'APNS_BUNDLE_ID'] as const;

function isEncryptedOrLoopback(url: URL): boolean {
  return url.protocol === 'https:' || isLoopbackUrl(url);
}

function isAddressOrSubnet(text: string): boolean {
  // A prefix length of 0 would trust every client.
  return (
    z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]).safeParse(text).success && !text.endsWith('/0')
  );
}

const secureUrlField = z
  .url({ protocol: /^https?$/, error: 'must be an https:// URL', abort: true })
  .refine(
    (url) => isEncryptedOrLoopback(new URL(url)),
    'must be an https:// URL, unless its host is loopback',
  );
const filePathField = z.string().refine(existsSync, 'must be the path of an existing file');
const appleIdField = z.string().regex(/^[A-Z\d]{10}$/, 'must be 10 capital letters or digits');

const commonSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  PUBLIC_URL: secureUrlField.refine((url) => new URL(url).pathname === '/', 'must be a URL without a path'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number(`must be an integer from 0 to ${MAX_PORT}`).int().min(0).max(MAX_PORT).default(3000),
  TRUSTED_PROXY: z
    .string()
    .transform((list) => list.split(',').map((entry) => entry.trim()))
    .refine(
      (entries) => entries.every(isAddressOrSubnet),
      'must be IP addresses or subnets, separated by commas',
    )
    .optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/, hostname: /./, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string().regex(/\S@\S/, 'must be an e-mail address, with or without a display name'),
  OPERATOR_EMAIL: z.email({ pattern: z.regexes.html5Email, error: 'must be an e-mail address' }),
  APNS_KEY_FILE: filePathField.optional(),
  APNS_KEY_ID: appleIdField.optional(),
  APNS_TEAM_ID: appleIdField.optional(),
  APNS_BUNDLE_ID: z.string().optional(),
  APNS_ENVIRONMENT: z.enum(['production', 'sandbox'], 'must be production or sandbox').optional(),
  FCM_SERVICE_ACCOUNT_FILE: filePathField.optional(),
});

const s3Schema = z.object({
  S3_ENDPOINT: secureUrlField,
  S3_REGION: z.string(),
  S3_BUCKET: z.string(),
  S3_ACCESS_KEY_ID: z.string(),
  S3_SECRET_ACCESS_KEY: z.string(),
});

const diskSettingsSchema = commonSchema.extend({ STORAGE_DIR: z.string() });
const s3SettingsSchema = commonSchema.extend({
  ...s3Schema.shape,
  STORAGE_DIR: z.never('must be unset when an S3 setting is set').optional(),
});

export type S3Settings = z.output<typeof s3Schema>;
export type Settings = z.output<typeof diskSettingsSchema | typeof s3SettingsSchema>;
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
  const usesS3 = Object.keys(s3Schema.shape).some((name) => environment[name]);
  const schema: z.ZodType<Settings> = usesS3 ? s3SettingsSchema : diskSettingsSchema;
  return parseEnvironment(schema.superRefine(checkApnsCredentials), environment);
}

export function parseDatabaseUrl(environment: Environment): string {
  return parseEnvironment(commonSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}
