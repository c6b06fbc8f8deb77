import { DEFAULT_MIN_APP_VERSION } from '@campus-ride/domain/api/app-version';
import type { Adapters, AppConfig, AppContext, CoreContext } from '@campus-ride/server/context';
import { closeCoreContext, openCoreContext } from '@campus-ride/server/core-context';
import { createLogger } from '@campus-ride/server/create-logger';
import { DEFAULT_MAX_UNVERIFIED_CODES_PER_HOUR } from '@campus-ride/server/settings';
import { startServer, type RunningServer } from '@campus-ride/server/start-server';
import type { Clock as JobClock } from 'pg-boss';
import type { Logger } from 'pino';

export const TEST_POOL_SIZE = 6;

export const TEST_CONFIG: AppConfig = {
  publicUrl: '',
  riderWebUrl: '',
  secret: 'test-secret-of-at-least-32-characters',
  metricsToken: 'test-metrics-token',
  corsOrigins: [],
  trustedProxies: [],
  maxUnverifiedCodesPerHour: DEFAULT_MAX_UNVERIFIED_CODES_PER_HOUR,
  // Tests compress hours of fake time into seconds of real time.
  maxUserRequestsPerMinute: 1_000_000,
  webApps: [],
  errorReportOrigins: [],
  operator: { name: 'Akwaaba Transport Ltd', phone: null, email: 'help@rides.example' },
  minAppVersion: DEFAULT_MIN_APP_VERSION,
};

export interface TestServerOptions {
  config?: Partial<AppConfig>;
  logger?: Logger;
}

interface SharedDependencies extends Adapters {
  databaseUrl: string;
  jobClock: JobClock;
}

export interface TestServer extends RunningServer {
  context: AppContext;
}

/** Sets no database timeouts: the server shares a thread with its test, which can block it while it loads modules. */
export function openTestCoreContext(databaseUrl: string, jobClock: JobClock) {
  return openCoreContext({
    databaseUrl,
    poolSize: TEST_POOL_SIZE,
    logger: createLogger('error'),
    jobClock,
    timeouts: {},
  });
}

export async function startServerOnContext(
  baseContext: CoreContext & Adapters,
  options: TestServerOptions,
): Promise<TestServer> {
  const config = { ...TEST_CONFIG, ...options.config };
  const context = { ...baseContext, config, logger: options.logger ?? baseContext.logger };

  const server = await startServer(context, { host: '127.0.0.1', port: 0 });
  config.publicUrl ||= server.url;
  config.riderWebUrl ||= server.url;
  return { ...server, context };
}

/** Pass a `TestApp` as `shared` to start a second server with the same database, clock and fakes. */
export async function startTestServer(
  shared: SharedDependencies,
  options: TestServerOptions = {},
): Promise<TestServer> {
  const { databaseUrl, jobClock, emailSender, smsSender, paymentGateway, voiceRelay, pushSender } = shared;
  const coreContext = await openTestCoreContext(databaseUrl, jobClock);
  const adapters = { emailSender, smsSender, paymentGateway, voiceRelay, pushSender };
  const server = await startServerOnContext({ ...coreContext, ...adapters }, options);

  async function closeServer() {
    await server.close();
    await closeCoreContext(coreContext);
  }
  return { ...server, close: closeServer };
}
