import { isDeepStrictEqual } from 'node:util';
import type { PgBoss, UpdateQueueOptions } from 'pg-boss';
import type { JobDefinition } from './job-definition.ts';
import type { JobWorker } from './job-worker.ts';

const JOB_TIMEOUT_SECONDS = 30;
export const COMPLETED_JOB_RETENTION_SECONDS = 3600;
const DEFAULT_RETRY_OPTIONS = { retryLimit: 12, retryDelay: 1, retryBackoff: true };

/** Sets every option, because `updateQueue` keeps the stored value of one that is omitted. */
function buildQueueOptions(job: JobDefinition<object>): UpdateQueueOptions {
  return {
    notify: job.isUrgent ?? false,
    deadLetter: job.deadLetterJob?.name ?? null,
    expireInSeconds: JOB_TIMEOUT_SECONDS,
    deleteAfterSeconds: COMPLETED_JOB_RETENTION_SECONDS,
    retryLimit: DEFAULT_RETRY_OPTIONS.retryLimit,
    retryDelay: 0,
    retryDelayMax: null,
    retryBackoff: false,
    ...(job.retryOptions ?? DEFAULT_RETRY_OPTIONS),
  };
}

/**
 * Creates missing queues, and updates each one whose stored options differ from its definition. Jobs that are already
 * queued keep their options. In `workers`, a dead-letter job must precede the jobs that name it.
 */
export async function createQueues(jobQueue: PgBoss, workers: JobWorker[]): Promise<void> {
  const storedQueues = await jobQueue.getQueues();
  for (const { job } of workers) {
    const storedQueue = storedQueues.find(({ name }) => name === job.name);
    const policy = job.isSingleton ? 'short' : 'standard';
    if (storedQueue && storedQueue.policy !== policy) {
      throw new Error(
        `queue ${job.name} cannot change its policy from ${storedQueue.policy} to ${policy}; rename the job`,
      );
    }
    if (!storedQueue) await jobQueue.createQueue(job.name, { policy });

    const options = buildQueueOptions(job);
    if (!isDeepStrictEqual(storedQueue, { ...storedQueue, ...options })) await jobQueue.updateQueue(job.name, options);
  }
}
