import {
  APP_VERSION,
  appVersionSchema,
  DEFAULT_MIN_APP_VERSION,
  isVersionBelow,
} from '@campus-ride/domain/api/app-version';
import { emailSchema } from '@campus-ride/domain/credentials/schemas';
import { phoneSchema } from '@campus-ride/domain/phone/phone-number';
import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;

export const DEFAULT_MAX_UNVERIFIED_CODES_PER_HOUR = 300;

const secretSchema = z.string().min(MIN_SECRET_LENGTH);
const httpUrlSchema = z.url({ protocol: /^https?$/, abort: true });
const originSchema = httpUrlSchema
  .refine((url) => new URL(url).pathname === '/', 'must be an origin with no path')
  .transform((url) => new URL(url).origin);

type Environment = Record<string, string | undefined>;

function createListSchema(itemSchema: z.ZodType<string, string>): z.ZodType<string[], string> {
  return z
    .string()
    .transform((text) => text.split(',').map((item) => item.trim()))
    .pipe(z.array(itemSchema));
}

const kannelSchema = z.object({
  KANNEL_URL: httpUrlSchema,
  KANNEL_USERNAME: z.string(),
  KANNEL_PASSWORD: z.string(),
  /** Replaces PUBLIC_URL in delivery reports. Kannel sends no TLS SNI, so many HTTPS proxies refuse it. */
  KANNEL_REPORT_URL: originSchema.optional(),
});

const africasTalkingSchema = z.object({
  AFRICAS_TALKING_URL: originSchema.default('https://api.africastalking.com'),
  AFRICAS_TALKING_USERNAME: z.string(),
  AFRICAS_TALKING_API_KEY: z.string(),
  // It is a path parameter, which Fastify limits to 100 characters.
  AFRICAS_TALKING_REPORT_TOKEN: secretSchema.max(100).regex(/^[\w-]+$/, 'must contain only letters, digits, _ and -'),
});

const turnSchema = z.object({
  TURN_URLS: createListSchema(z.string().regex(/^turns?:\S+$/)),
  TURN_SECRET: secretSchema,
});

const settingsSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(20),
  HOST: z.string(),
  PORT: z.string().regex(/^\d+$/).transform(Number).pipe(z.int().max(65_535)),
  PUBLIC_URL: originSchema,
  TRUSTED_PROXIES: createListSchema(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])).default([]),
  SERVER_SECRET: secretSchema,
  METRICS_TOKEN: secretSchema,
  LOG_LEVEL: z.enum(['error', 'warn', 'info', 'debug']).default('info'),
  MIN_APP_VERSION: appVersionSchema
    .refine((version) => !isVersionBelow(APP_VERSION, version), `must not be above this release's apps, ${APP_VERSION}`)
    .default(DEFAULT_MIN_APP_VERSION),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  EMAIL_FROM: z.string().includes('@'),
  OPERATOR_NAME: z.string().trim().min(1).default('Campus Ride'),
  OPERATOR_PHONE: phoneSchema.optional(),
  OPERATOR_EMAIL: emailSchema.optional(),
  SMS_SENDER_ID: z.string().optional(),
  MAX_UNVERIFIED_CODES_PER_HOUR: z.coerce.number().int().min(1).default(DEFAULT_MAX_UNVERIFIED_CODES_PER_HOUR),
  PAYSTACK_URL: httpUrlSchema.default('https://api.paystack.co'),
  PAYSTACK_SECRET_KEY: z.string().startsWith('sk_').optional(),
  EXPO_ACCESS_TOKEN: z.string().optional(),
  EXPO_PUBLIC_SENTRY_DSN: httpUrlSchema.optional(),
  kannel: kannelSchema.optional(),
  africasTalking: africasTalkingSchema.optional(),
  turn: turnSchema.optional(),
});
export type Settings = z.infer<typeof settingsSchema>;

/** Returns undefined if none of the service's settings is set, which turns the service off. */
function selectServiceSettings(environment: Environment, schema: z.ZodObject): Environment | undefined {
  return Object.keys(schema.shape).some((name) => name in environment) ? environment : undefined;
}

function listSmsProblems(environment: Environment): string[] {
  const kannel = selectServiceSettings(environment, kannelSchema);
  const africasTalking = selectServiceSettings(environment, africasTalkingSchema);
  if (kannel && africasTalking) return ['KANNEL_* and AFRICAS_TALKING_*: only one SMS provider can be set'];
  if (!kannel && !africasTalking) return ['KANNEL_* or AFRICAS_TALKING_*: one SMS provider is required'];
  return kannel && !environment.SMS_SENDER_ID ? ['SMS_SENDER_ID: is required with Kannel'] : [];
}

function formatIssue({ path, message }: z.core.$ZodIssue): string {
  return `${path.findLast((key) => typeof key === 'string')}: ${message}`;
}

/** Throws one error that lists every missing or invalid setting. It quotes no value, since most are secrets. */
export function parseSettings(rawEnvironment: Environment): Settings {
  const environment = Object.fromEntries(Object.entries(rawEnvironment).filter(([, value]) => value));
  const input = {
    ...environment,
    kannel: selectServiceSettings(environment, kannelSchema),
    africasTalking: selectServiceSettings(environment, africasTalkingSchema),
    turn: selectServiceSettings(environment, turnSchema),
  };
  const result = settingsSchema.safeParse(input, {
    error: (issue) => (issue.input === undefined ? 'is required' : undefined),
  });

  const problems = [...(result.error?.issues.map(formatIssue) ?? []), ...listSmsProblems(environment)];
  if (result.success && problems.length === 0) return result.data;
  throw new Error(['Settings are missing or invalid (see docs/operations.md):', ...problems].join('\n  '));
}
