import { PgBoss, type Clock as JobClock } from 'pg-boss';
import type { Logger } from 'pino';

const POOL_SIZE = 3;

// Bounds the delay before the expired jobs of a killed process are retried.
const SUPERVISE_INTERVAL_SECONDS = 10;

// Finished jobs hold names, and pg-boss deletes them only during maintenance, which is daily by default.
const MAINTENANCE_INTERVAL_SECONDS = 300;

export async function startJobQueue(databaseUrl: string, clock: JobClock, logger: Logger): Promise<PgBoss> {
  const jobQueue = new PgBoss({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    clock,
    useListenNotify: true,
    superviseIntervalSeconds: SUPERVISE_INTERVAL_SECONDS,
    maintenanceIntervalSeconds: MAINTENANCE_INTERVAL_SECONDS,
    monitorIntervalSeconds: SUPERVISE_INTERVAL_SECONDS,
  });
  jobQueue.on('error', (error) => logger.error({ err: error }, 'job queue failed'));
  return jobQueue.start();
}
