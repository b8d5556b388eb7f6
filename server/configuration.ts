import { z } from 'zod';

const environmentSchema = z.object({
  DATABASE_URL: z
    .string(
      'Required: a PostgreSQL address such as postgres://user:password@host/gigtill',
    )
    .regex(
      /^postgres(ql)?:\/\//,
      'Expected an address that starts with postgres://',
    ),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info'),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).max(10).default(0),
  PUBLIC_URL: z
    .string()
    .regex(
      /^https?:\/\/[^\s/?#]+\/?$/,
      'Expected an origin with no path, such as https://gigtill.example.com',
    )
    .transform(url => url.replace(/\/$/, ''))
    .optional(),
  SUPPORT_EMAIL: z
    .email('Expected an address such as help@example.com')
    .optional(),
  SMTP_URL: z
    .url({
      protocol: /^smtps?$/,
      error: 'Expected an address such as smtps://user:password@host',
    })
    .optional(),
  MAIL_FROM: z
    .string()
    .includes('@', 'Expected a sender such as Gigtill <mail@example.com>')
    .default('Gigtill <gigtill@localhost>'),
});

export interface SmtpSettings {
  url: string;
  /** The `From` header of every mail. */
  from: string;
}

export interface Configuration {
  databaseUrl: string;
  host: string;
  port: number;
  logLevel: string;
  /** The number of reverse proxies whose `X-Forwarded-For` entry is trusted. */
  trustedProxyCount: number;
  /** The origin of the links that users send. Null means the address that the server listens on. */
  publicUrl: string | null;
  /** The contact address on the terms and privacy pages. */
  supportEmail: string | null;
  smtp: SmtpSettings | null;
}

/** Validates `environment` against `schema`. A variable set to the empty string counts as unset. */
export function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.output<Schema> {
  const variables = Object.entries(environment).filter(
    ([, value]) => value !== '',
  );
  const result = schema.safeParse(Object.fromEntries(variables));
  if (!result.success) {
    const problems = result.error.issues.map(
      issue => `${issue.path.join('.')}: ${issue.message}`,
    );
    throw new Error(`Invalid environment. ${problems.join('; ')}`);
  }
  return result.data;
}

export function readConfiguration(
  environment: NodeJS.ProcessEnv,
): Configuration {
  const variables = parseEnvironment(environmentSchema, environment);
  const { SMTP_URL: url, MAIL_FROM: from } = variables;
  return {
    databaseUrl: variables.DATABASE_URL,
    host: variables.HOST,
    port: variables.PORT,
    logLevel: variables.LOG_LEVEL,
    trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
    publicUrl: variables.PUBLIC_URL ?? null,
    supportEmail: variables.SUPPORT_EMAIL ?? null,
    smtp: url ? { url, from } : null,
  };
}
