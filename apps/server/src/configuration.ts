import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;

const proxySchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'must be a comma-separated list of IP addresses or CIDR ranges',
);

/** The pages link to each other by absolute paths, so the URL cannot have a path of its own. */
const originSchema = z
  .url({ protocol: /^https?$/, abort: true, error: 'must be an https:// or http:// URL' })
  .transform((url) => new URL(url))
  .refine(({ href, origin }) => href === `${origin}/`, 'must have no path, query or credentials')
  .transform(({ origin }) => origin);

const listSchema = z.string().transform((list) => list.split(',').map((item) => item.trim()));

const storeUrlSchema = z.url({ protocol: /^https$/, error: 'must be an https:// URL' });

const fingerprintSchema = z
  .string()
  .toUpperCase()
  .regex(
    /^[\dA-F]{2}(:[\dA-F]{2}){31}$/,
    'must be a comma-separated list of SHA-256 fingerprints, as AB:CD:…',
  );

const configurationSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' }),
  AUTH_SECRET: z
    .string(`must have at least ${MIN_SECRET_LENGTH} characters; generate it with: openssl rand -hex 32`)
    .min(MIN_SECRET_LENGTH),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string('must be the sender address of sign-in emails').includes('@'),
  OPERATOR_EMAIL: z.email('must be the email address that receives reports').optional(),
  PUBLIC_URL: originSchema.optional(),
  APP_IDENTIFIER: z
    .string()
    .regex(/^\w+(\.[\w-]+)+$/, 'must have the form com.example.app')
    .optional(),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[\dA-Z]{10}$/, 'must be 10 capital letters and digits')
    .optional(),
  ANDROID_FINGERPRINTS: listSchema.pipe(z.array(fingerprintSchema)).optional(),
  APP_STORE_URL: storeUrlSchema.optional(),
  PLAY_STORE_URL: storeUrlSchema.optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be an integer from 0 to 65535').int().min(0).max(65_535).default(3000),
  TRUSTED_PROXIES: listSchema.pipe(z.array(proxySchema)).default([]),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
});

type Environment = Record<string, string | undefined>;

/** Throws one error that names every invalid variable, and none of their values. Empty means unset. */
function parseEnvironment<Output>(schema: z.ZodType<Output>, environment: Environment): Output {
  const result = schema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== '')),
  );
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => `  ${String(path[0])}: ${message}`);
  throw new Error(['Missing or invalid environment variables:', ...problems].join('\n'));
}

export function readConfiguration(environment: Environment): z.infer<typeof configurationSchema> {
  const schema = configurationSchema.refine(
    ({ APP_IDENTIFIER, APPLE_TEAM_ID, ANDROID_FINGERPRINTS }) =>
      APP_IDENTIFIER || !(APPLE_TEAM_ID || ANDROID_FINGERPRINTS),
    { path: ['APP_IDENTIFIER'], error: 'is required with APPLE_TEAM_ID or ANDROID_FINGERPRINTS' },
  );
  return parseEnvironment(schema, environment);
}

export function readDatabaseUrl(environment: Environment): string {
  return parseEnvironment(configurationSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}

export function readPublicUrl(environment: Environment): string | undefined {
  return parseEnvironment(configurationSchema.pick({ PUBLIC_URL: true }), environment).PUBLIC_URL;
}

export function readCommandConfiguration(environment: Environment): {
  DATABASE_URL: string;
  AUTH_SECRET: string;
} {
  return parseEnvironment(configurationSchema.pick({ DATABASE_URL: true, AUTH_SECRET: true }), environment);
}
