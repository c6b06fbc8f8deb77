import type { QueueOptions } from 'pg-boss';
import type { z } from 'zod';

/** A job runs at least once, so its handler must be idempotent. */
export interface JobDefinition<Payload extends object> {
  name: string;
  payloadSchema: z.ZodType<Payload>;
  /** Wakes a worker by NOTIFY instead of at its next poll. NOTIFY serialises commits, so few jobs should set it. */
  isUrgent?: boolean;
  /** The queue holds one waiting job for each `singletonKey`, and ignores further ones until that job starts. */
  isSingleton?: boolean;
  retryOptions?: Pick<QueueOptions, 'retryLimit' | 'retryDelay' | 'retryBackoff'>;
  /** Receives the payload after the last attempt has failed or timed out. */
  deadLetterJob?: JobDefinition<Payload>;
}

export function defineJob<Payload extends object>(job: JobDefinition<Payload>): JobDefinition<Payload> {
  return job;
}
