import { buildApp } from '@campus-ride/server/app';
import type { Adapters, AppConfig, AppContext } from '@campus-ride/server/context';
import { closeCoreContext, openCoreContext } from '@campus-ride/server/core-context';
import { createLogger } from '@campus-ride/server/create-logger';
import type { App } from '@campus-ride/server/http/fastify-app';
import { startWorkers } from '@campus-ride/server/jobs/start-workers';
import { WORKERS } from '@campus-ride/server/workers';
import type { Clock as JobClock } from 'pg-boss';
import type { Logger } from 'pino';

const POOL_SIZE = 6;

export interface TestServerOptions {
  config?: Partial<AppConfig>;
  logger?: Logger;
  /** Runs before the server listens. */
  extendApp?: (app: App) => Promise<void>;
}

interface SharedDependencies extends Adapters {
  databaseUrl: string;
  jobClock: JobClock;
}

export interface TestServer {
  url: string;
  context: AppContext;
  fastify: App;
  close: () => Promise<void>;
}

/** Pass a `TestApp` as `shared` to start a second server with the same database, clock and fakes. */
export async function startTestServer(
  shared: SharedDependencies,
  options: TestServerOptions = {},
): Promise<TestServer> {
  const { databaseUrl, jobClock, emailSender, smsSender, paymentGateway, voiceRelay, pushSender } = shared;
  const logger = options.logger ?? createLogger('error');
  const config: AppConfig = {
    publicUrl: '',
    riderWebUrl: '',
    secret: 'test-secret-of-at-least-32-characters',
    metricsToken: 'test-metrics-token',
    corsOrigins: [],
    trustedProxies: [],
    // Tests compress hours of fake time into seconds of real time.
    maxUserRequestsPerMinute: 1_000_000,
    ...options.config,
  };
  const coreContext = await openCoreContext({ databaseUrl, poolSize: POOL_SIZE, logger, jobClock });
  const context = { ...coreContext, config, emailSender, smsSender, paymentGateway, voiceRelay, pushSender };

  await startWorkers(context, WORKERS);
  const fastify = await buildApp(context);
  await options.extendApp?.(fastify);
  const url = await fastify.listen({ host: '127.0.0.1', port: 0 });
  config.publicUrl ||= url;
  config.riderWebUrl ||= url;

  async function closeServer() {
    await fastify.close();
    await closeCoreContext(context);
  }
  return { url, context, fastify, close: closeServer };
}
