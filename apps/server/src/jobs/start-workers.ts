import type { JobResult, JobWithMetadata, PgBoss } from 'pg-boss';
import type { AppContext } from '../context.ts';
import type { JobWorker } from './job-worker.ts';

const JOB_TIMEOUT_SECONDS = 30;
const COMPLETED_JOB_RETENTION_SECONDS = 3600;
const DEFAULT_RETRY_OPTIONS = { retryLimit: 12, retryDelay: 1, retryBackoff: true };
const BATCH_SIZE = 10;
const POLLING_INTERVAL_SECONDS = 1;
const SCHEDULED_POLLING_INTERVAL_SECONDS = 10;

/** In `workers`, a dead-letter job must precede the jobs that name it. */
export async function createQueues(jobQueue: PgBoss, workers: JobWorker[]): Promise<void> {
  const existingNames = new Set((await jobQueue.getQueues()).map((queue) => queue.name));
  for (const { job } of workers.filter((worker) => !existingNames.has(worker.job.name))) {
    await jobQueue.createQueue(job.name, {
      notify: job.isUrgent ?? false,
      policy: job.isSingleton ? 'short' : 'standard',
      deadLetter: job.deadLetterJob?.name,
      expireInSeconds: JOB_TIMEOUT_SECONDS,
      deleteAfterSeconds: COMPLETED_JOB_RETENTION_SECONDS,
      ...(job.retryOptions ?? DEFAULT_RETRY_OPTIONS),
    });
  }
}

async function runJob(context: AppContext, worker: JobWorker, job: JobWithMetadata<unknown>): Promise<JobResult> {
  try {
    await worker.handleJob(context, job.data);
    return { id: job.id, status: 'completed' };
  } catch (error) {
    context.logger.error({ err: error, jobName: job.name, jobId: job.id, retryCount: job.retryCount }, 'job failed');
    return { id: job.id, status: 'failed' };
  }
}

async function startWorker(context: AppContext, worker: JobWorker): Promise<void> {
  const pollingIntervalSeconds = worker.cron ? SCHEDULED_POLLING_INTERVAL_SECONDS : POLLING_INTERVAL_SECONDS;
  const workOptions = {
    batchSize: BATCH_SIZE,
    burstWhenBatchFull: true,
    includeMetadata: true,
    perJobResults: true,
    pollingIntervalSeconds,
    // A deferred job sends no NOTIFY when it becomes due.
    notifyPollingIntervalSeconds: pollingIntervalSeconds,
  } as const;

  await context.jobQueue.work(worker.job.name, workOptions, (jobs) =>
    Promise.all(jobs.map((job) => runJob(context, worker, job))),
  );
  if (worker.cron) await context.jobQueue.schedule(worker.job.name, worker.cron);
}

export async function startWorkers(context: AppContext, workers: JobWorker[]): Promise<void> {
  await createQueues(context.jobQueue, workers);
  await Promise.all(workers.map((worker) => startWorker(context, worker)));
}

export async function stopWorkers(jobQueue: PgBoss, workers: JobWorker[]): Promise<void> {
  await Promise.all(workers.map(({ job }) => jobQueue.offWork(job.name, { wait: true })));
}
