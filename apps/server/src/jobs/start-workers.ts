import type { JobResult, JobWithMetadata, PgBoss } from 'pg-boss';
import type { AppContext } from '../context.ts';
import { createQueues } from './create-queues.ts';
import type { JobWorker } from './job-worker.ts';

const BATCH_SIZE = 10;
const POLLING_INTERVAL_SECONDS = 1;
const SCHEDULED_POLLING_INTERVAL_SECONDS = 10;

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
