import { systemClock, type Clock as JobClock } from 'pg-boss';
import type { Logger } from 'pino';
import type { CoreContext } from './context.ts';
import { connectDatabase, type DatabaseTimeouts } from './database/connect-database.ts';
import { migrateDatabase } from './database/migrate-database.ts';
import { createRouterProvider } from './features/routing/router-provider.ts';
import { startJobQueue } from './jobs/start-job-queue.ts';
import { connectEventBus } from './realtime/event-bus.ts';

const ROUTING_POOL_SIZE = 1;
const SOS_POOL_SIZE = 3;

interface CoreContextOptions {
  databaseUrl: string;
  poolSize: number;
  logger: Logger;
  /** The one time source of the job queue and of `Clock`. */
  jobClock?: JobClock;
  timeouts?: DatabaseTimeouts;
}

/** Uses a connection without timeouts: a migration can be slow, and waits for the migration of another process. */
async function applyMigrations(databaseUrl: string, logger: Logger): Promise<void> {
  await using database = connectDatabase(databaseUrl, 1, logger, {});
  await migrateDatabase(database);
}

/** Connects to PostgreSQL and applies pending migrations. */
export async function openCoreContext(options: CoreContextOptions): Promise<CoreContext> {
  const { databaseUrl, poolSize, logger, timeouts, jobClock = systemClock } = options;
  await applyMigrations(databaseUrl, logger);
  const routingDatabase = connectDatabase(databaseUrl, ROUTING_POOL_SIZE, logger, timeouts);

  return {
    database: connectDatabase(databaseUrl, poolSize, logger, timeouts),
    routingDatabase,
    sosDatabase: connectDatabase(databaseUrl, SOS_POOL_SIZE, logger, timeouts),
    jobQueue: await startJobQueue(databaseUrl, jobClock, logger),
    eventBus: await connectEventBus(databaseUrl, logger),
    routerProvider: createRouterProvider(routingDatabase),
    clock: { now: () => new Date(jobClock.now()) },
    startedAt: new Date(jobClock.now()),
    logger,
  };
}

export async function closeCoreContext(context: CoreContext): Promise<void> {
  await context.jobQueue.stop();
  await context.eventBus.close();
  await context.routingDatabase.destroy();
  await context.database.destroy();
  await context.sosDatabase.destroy();
}
