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

const configurationSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' }),
  AUTH_SECRET: z
    .string(`must have at least ${MIN_SECRET_LENGTH} characters; generate it with: openssl rand -hex 32`)
    .min(MIN_SECRET_LENGTH),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string('must be the sender address of sign-in emails').includes('@'),
  PUBLIC_URL: originSchema.optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be an integer from 0 to 65535').int().min(0).max(65_535).default(3000),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(',').map((proxy) => proxy.trim()))
    .pipe(z.array(proxySchema))
    .default([]),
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
  return parseEnvironment(configurationSchema, environment);
}

export function readDatabaseUrl(environment: Environment): string {
  return parseEnvironment(configurationSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}

export function readPublicUrl(environment: Environment): string | undefined {
  return parseEnvironment(configurationSchema.pick({ PUBLIC_URL: true }), environment).PUBLIC_URL;
}

export function readRestoreConfiguration(environment: Environment): {
  DATABASE_URL: string;
  AUTH_SECRET: string;
} {
  return parseEnvironment(configurationSchema.pick({ DATABASE_URL: true, AUTH_SECRET: true }), environment);
}
