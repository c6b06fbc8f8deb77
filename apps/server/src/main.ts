import { RIDER_BASE_PATH } from '@campus-ride/domain/api/rider-base-path';
import { SECOND_MS } from '@campus-ride/domain/time/durations';
import closeWithGrace from 'close-with-grace';
import type { AppConfig } from './context.ts';
import { closeCoreContext, openCoreContext } from './core-context.ts';
import { createAdapters } from './create-adapters.ts';
import { createLogger } from './create-logger.ts';
import { checkDatabaseConnection } from './database/check-database-connection.ts';
import { exitOnError } from './exit-on-error.ts';
import { MAX_USER_REQUESTS_PER_MINUTE } from './http/register-request-rate-limit.ts';
import { parseSettings, type Settings } from './settings.ts';
import { startServer } from './start-server.ts';
import { assertWebAppsAreBuilt, WEB_APPS } from './web-apps/web-apps.ts';

const SHUTDOWN_TIMEOUT_MS = 25 * SECOND_MS;

function createConfig(settings: Settings): AppConfig {
  const sentryDsn = settings.EXPO_PUBLIC_SENTRY_DSN;
  return {
    publicUrl: settings.PUBLIC_URL,
    riderWebUrl: settings.PUBLIC_URL + RIDER_BASE_PATH,
    secret: settings.SERVER_SECRET,
    metricsToken: settings.METRICS_TOKEN,
    corsOrigins: [],
    trustedProxies: settings.TRUSTED_PROXIES,
    maxUnverifiedCodesPerHour: settings.MAX_UNVERIFIED_CODES_PER_HOUR,
    maxUserRequestsPerMinute: MAX_USER_REQUESTS_PER_MINUTE,
    minAppVersion: settings.MIN_APP_VERSION,
    operator: {
      name: settings.OPERATOR_NAME,
      phone: settings.OPERATOR_PHONE ?? null,
      email: settings.OPERATOR_EMAIL ?? null,
    },
    webApps: WEB_APPS,
    errorReportOrigins: sentryDsn ? [new URL(sentryDsn).origin] : [],
  };
}

const settings = await exitOnError(() => parseSettings(process.env));
await exitOnError(assertWebAppsAreBuilt);
await exitOnError(() => checkDatabaseConnection(settings.DATABASE_URL));

const logger = createLogger(settings.LOG_LEVEL);
const coreContext = await exitOnError(() =>
  openCoreContext({ databaseUrl: settings.DATABASE_URL, poolSize: settings.DATABASE_POOL_SIZE, logger }),
);
const context = { ...coreContext, ...createAdapters(settings, coreContext.clock), config: createConfig(settings) };
const server = await exitOnError(() => startServer(context, { host: settings.HOST, port: settings.PORT }));

closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ signal, err }) => {
  if (err) logger.error({ err }, 'shutting down after an uncaught error');
  else logger.info({ signal }, 'shutting down');
  await server.close();
  await closeCoreContext(coreContext);
});
