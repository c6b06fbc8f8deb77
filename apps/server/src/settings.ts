import {
  APP_VERSION,
  appVersionSchema,
  DEFAULT_MIN_APP_VERSION,
  isVersionBelow,
} from '@campus-ride/domain/api/app-version';
import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;

export const DEFAULT_MAX_UNVERIFIED_CODES_PER_HOUR = 300;

const secretSchema = z.string().min(MIN_SECRET_LENGTH);
const httpUrlSchema = z.url({ protocol: /^https?$/, abort: true });

function createListSchema(itemSchema: z.ZodType<string, string>): z.ZodType<string[], string> {
  return z
    .string()
    .transform((text) => text.split(',').map((item) => item.trim()))
    .pipe(z.array(itemSchema));
}

const settingsSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(20),
  HOST: z.string(),
  PORT: z.string().regex(/^\d+$/).transform(Number).pipe(z.int().max(65_535)),
  PUBLIC_URL: httpUrlSchema
    .refine((url) => new URL(url).pathname === '/', 'must be an origin with no path')
    .transform((url) => new URL(url).origin),
  TRUSTED_PROXIES: createListSchema(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])).default([]),
  SERVER_SECRET: secretSchema,
  METRICS_TOKEN: secretSchema,
  LOG_LEVEL: z.enum(['error', 'warn', 'info', 'debug']).default('info'),
  MIN_APP_VERSION: appVersionSchema
    .refine((version) => !isVersionBelow(APP_VERSION, version), `must not be above this release's apps, ${APP_VERSION}`)
    .default(DEFAULT_MIN_APP_VERSION),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  EMAIL_FROM: z.string().includes('@'),
  KANNEL_URL: httpUrlSchema,
  KANNEL_USERNAME: z.string(),
  KANNEL_PASSWORD: z.string(),
  SMS_SENDER_ID: z.string(),
  MAX_UNVERIFIED_CODES_PER_HOUR: z.coerce.number().int().min(1).default(DEFAULT_MAX_UNVERIFIED_CODES_PER_HOUR),
  PAYSTACK_URL: httpUrlSchema,
  PAYSTACK_SECRET_KEY: z.string().startsWith('sk_'),
  TURN_URLS: createListSchema(z.string().regex(/^turns?:\S+$/)),
  TURN_SECRET: secretSchema,
  EXPO_ACCESS_TOKEN: z.string().optional(),
  EXPO_PUBLIC_SENTRY_DSN: httpUrlSchema.optional(),
});
export type Settings = z.infer<typeof settingsSchema>;

/** Throws one error that lists every missing or invalid setting. It quotes no value, since most are secrets. */
export function parseSettings(environment: Record<string, string | undefined>): Settings {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = settingsSchema.safeParse(Object.fromEntries(nonEmptyEntries), {
    error: (issue) => (issue.input === undefined ? 'is required' : undefined),
  });
  if (result.success) return result.data;

  const lines = result.error.issues.map((issue) => `  ${String(issue.path[0])}: ${issue.message}`);
  throw new Error(['Settings are missing or invalid (see docs/operations.md):', ...lines].join('\n'));
}
