import { z } from 'zod';
import type { AppContext } from '../context.ts';
import type { JobDefinition } from './job-definition.ts';

type JobHandler<Payload> = (context: AppContext, payload: Payload) => Promise<void>;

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
    handleJob: (context, payload) => handleJob(context, job.payloadSchema.parse(payload)),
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
