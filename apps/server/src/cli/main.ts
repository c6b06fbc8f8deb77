import { CommanderError } from 'commander';
import type { CoreContext } from '../context.ts';
import { closeCoreContext, openCoreContext } from '../core-context.ts';
import { createLogger } from '../create-logger.ts';
import { checkDatabaseConnection } from '../database/check-database-connection.ts';
import { BATCH_TIMEOUTS } from '../database/connect-database.ts';
import { createQueues } from '../jobs/create-queues.ts';
import { loadEnvironmentFile } from '../load-environment-file.ts';
import { WORKERS } from '../workers.ts';
import { buildProgram } from './build-program.ts';

const POOL_SIZE = 2;

async function runWithContext<Result>(operation: (context: CoreContext) => Promise<Result>): Promise<Result> {
  loadEnvironmentFile();
  const databaseUrl = process.env.DATABASE_URL;
  if (!databaseUrl) {
    throw new Error('DATABASE_URL is not set. Set it in the environment, or copy .env.example to .env.');
  }
  await checkDatabaseConnection(databaseUrl);

  const context = await openCoreContext({
    databaseUrl,
    poolSize: POOL_SIZE,
    timeouts: BATCH_TIMEOUTS,
    logger: createLogger('warn', process.stderr),
  });
  try {
    await createQueues(context.jobQueue, WORKERS);
    return await operation(context);
  } finally {
    await closeCoreContext(context);
  }
}

try {
  await buildProgram(runWithContext).parseAsync();
} catch (error) {
  if (!(error instanceof Error)) throw error;
  // Commander has already printed its own errors and help.
  if (!(error instanceof CommanderError)) console.error(error.message);
  process.exitCode = error instanceof CommanderError ? error.exitCode : 1;
}
