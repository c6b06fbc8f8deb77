import { z } from 'zod';
import type { AppContext } from '../context.ts';
import type { JobDefinition } from './job-definition.ts';

interface JobAttempt {
  /** True when the queue will not retry the job if the handler throws. */
  isLastAttempt: boolean;
}

type JobHandler<Payload> = (context: AppContext, payload: Payload, attempt: JobAttempt) => Promise<void>;

export interface JobWorker {
  job: JobDefinition<object>;
  cron: string | null;
  handleJob: JobHandler<unknown>;
}

export const EVERY_MINUTE_CRON = '* * * * *';
export const HOURLY_CRON = '0 * * * *';

export function defineWorker<Payload extends object>(
  job: JobDefinition<Payload>,
  handleJob: JobHandler<Payload>,
): JobWorker {
  return {
    job,
    cron: null,
    handleJob: (context, payload, attempt) => handleJob(context, job.payloadSchema.parse(payload), attempt),
  };
}

/** One process runs the handler at each occurrence of `cron`. A failed run is not retried before the next. */
export function defineScheduledWorker(
  name: string,
  cron: string,
  handleJob: (context: AppContext) => Promise<void>,
): JobWorker {
  return { job: { name, payloadSchema: z.object({}), retryOptions: { retryLimit: 0 } }, cron, handleJob };
}
