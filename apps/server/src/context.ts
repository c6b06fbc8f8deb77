import type { Operator } from '@campus-ride/domain/deployment/schemas';
import type { Kysely } from 'kysely';
import type { PgBoss } from 'pg-boss';
import type { Logger } from 'pino';
import type { Tables } from './database/schema.ts';
import type { EmailSender } from './features/auth/email-sender.ts';
import type { VoiceRelay } from './features/calls/voice-relay.ts';
import type { PushSender } from './features/notifications/push-sender.ts';
import type { PaymentGateway } from './features/payments/payment-gateway.ts';
import type { RouterProvider } from './features/routing/router.ts';
import type { SmsSender } from './features/sms/sms-sender.ts';
import type { EventBus } from './realtime/event-bus.ts';
import type { WebApp } from './web-apps/web-apps.ts';

export interface Clock {
  now(): Date;
}

export interface AppConfig {
  /** The server's origin as phones reach it, with no trailing slash. Links in SMS start with it. */
  publicUrl: string;
  /** The rider web app's base URL, with no trailing slash. */
  riderWebUrl: string;
  /** Signs tokens and keys the HMAC of verification codes. */
  secret: string;
  metricsToken: string;
  corsOrigins: string[];
  /** Addresses or CIDR ranges of the proxies whose X-Forwarded-For header is trusted. */
  trustedProxies: string[];
  maxUserRequestsPerMinute: number;
  /** Sign-ups pause while this many of their SMS codes have expired unverified in the last hour. */
  maxUnverifiedCodesPerHour: number;
  /** Empty in development, where Metro serves the apps. */
  webApps: WebApp[];
  /** Origins that the content security policy lets the web apps send error reports to. */
  errorReportOrigins: string[];
  /** An app below this version can use SOS and nothing else. */
  minAppVersion: string;
  operator: Operator;
}

/** What a process needs to read and change stored state. The operator's CLI has only this part. */
export interface CoreContext {
  database: Kysely<Tables>;
  /** The connection on which `routerProvider` loads roads. */
  routingDatabase: Kysely<Tables>;
  /** Serves only SOS, so that transactions which wait for a campus lock cannot take its connections. */
  sosDatabase: Kysely<Tables>;
  jobQueue: PgBoss;
  eventBus: EventBus;
  routerProvider: RouterProvider;
  clock: Clock;
  /** When this process started. */
  startedAt: Date;
  logger: Logger;
}

export interface Adapters {
  emailSender: EmailSender;
  smsSender: SmsSender;
  /** Null turns off mobile money. */
  paymentGateway: PaymentGateway | null;
  /** Null turns off calls. */
  voiceRelay: VoiceRelay | null;
  pushSender: PushSender;
}

export interface AppContext extends CoreContext, Adapters {
  config: AppConfig;
}
