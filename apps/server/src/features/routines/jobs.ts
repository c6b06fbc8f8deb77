import type { AppContext } from '../../context.ts';
import { runInTransaction, type TransactionContext } from '../../database/run-in-transaction.ts';
import type { RoutineRow } from '../../database/tables/routines.ts';
import { defineJob } from '../../jobs/job-definition.ts';
import { defineScheduledWorker, defineWorker, EVERY_MINUTE_CRON, type JobWorker } from '../../jobs/job-worker.ts';
import { getUser } from '../auth/queries.ts';
import { checkRoutineNoShowsJob, routineJobPayloadSchema } from '../bookings/job-definitions.ts';
import { getCampus } from '../campuses/get-campus.ts';
import { bookDueOccurrences } from './book-due-occurrences.ts';
import { findRoutine, lockRoutine, type RoutineKey } from './queries.ts';
import { pauseAfterNoShows, pauseRoutine } from './routine-status.ts';

// A routine stays due until a run commits, so the next minute's scan is the retry.
const runRoutineJob = defineJob({
  name: 'run-routine',
  payloadSchema: routineJobPayloadSchema,
  retryOptions: { retryLimit: 0 },
});

async function enqueueDueRoutines({ database, clock, jobQueue }: AppContext): Promise<void> {
  const routineKeys = await database
    .selectFrom('routines')
    .select(['id as routineId', 'riderId'])
    .where('nextRunAt', '<=', clock.now())
    .execute();
  if (routineKeys.length === 0) return;

  const jobs = routineKeys.map((routineKey) => ({ data: routineKey }));
  await jobQueue.insert(runRoutineJob.name, jobs);
}

async function runRoutine(transaction: TransactionContext, lockedRoutine: RoutineRow): Promise<void> {
  const rider = await getUser(transaction.database, lockedRoutine.riderId);
  if (rider.suspendedAt) return pauseRoutine(transaction, lockedRoutine, 'suspension');

  const campus = await getCampus(transaction.database, lockedRoutine.campusId);
  if (!campus.isLive) return pauseRoutine(transaction, lockedRoutine, 'campusNotLive');

  return bookDueOccurrences(transaction, lockedRoutine);
}

async function runIfRoutineExists(
  context: AppContext,
  routineKey: RoutineKey,
  operation: (transaction: TransactionContext, lockedRoutine: RoutineRow) => Promise<void>,
): Promise<void> {
  if (!(await findRoutine(context.database, routineKey))) return;
  await runInTransaction(context, async (transaction) =>
    operation(transaction, await lockRoutine(transaction, routineKey)),
  );
}

export const routineWorkers: JobWorker[] = [
  defineScheduledWorker('enqueue-due-routines', EVERY_MINUTE_CRON, enqueueDueRoutines),
  defineWorker(runRoutineJob, (context, routineKey) => runIfRoutineExists(context, routineKey, runRoutine)),
  defineWorker(checkRoutineNoShowsJob, (context, routineKey) =>
    runIfRoutineExists(context, routineKey, pauseAfterNoShows),
  ),
];
