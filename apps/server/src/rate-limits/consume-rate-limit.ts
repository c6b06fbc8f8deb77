import { hash } from 'node:crypto';
import { ApiError } from '@campus-ride/domain/api/api-error';
import { addMilliseconds, calculateSecondsUntil } from '@campus-ride/domain/time/durations';
import { sql } from 'kysely';
import type { Database } from '../database/schema.ts';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
}

interface RateLimitResult {
  isAllowed: boolean;
  retryAfterSeconds: number;
}

function buildCounterKey(limit: RateLimit, subject: string): string {
  return hash('sha256', `${limit.name}:${subject}`);
}

/** Counts one use of `limit` by `subject` in a fixed window. The counter is a row, so it holds across processes. */
export async function consumeRateLimit(
  database: Database,
  limit: RateLimit,
  subject: string,
  now: Date,
): Promise<RateLimitResult> {
  const isWindowOpen = sql`rate_limit_counters.expires_at > ${now}`;
  const counter = await database
    .insertInto('rateLimitCounters')
    .values({
      key: buildCounterKey(limit, subject),
      useCount: 1,
      expiresAt: addMilliseconds(now, limit.windowMs),
    })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        useCount: sql`case when ${isWindowOpen} then rate_limit_counters.use_count + 1 else 1 end`,
        expiresAt: sql`case when ${isWindowOpen} then rate_limit_counters.expires_at else excluded.expires_at end`,
      }),
    )
    .returning(['useCount', 'expiresAt'])
    .executeTakeFirstOrThrow();

  return {
    isAllowed: counter.useCount <= limit.maxCount,
    retryAfterSeconds: calculateSecondsUntil(counter.expiresAt, now),
  };
}

/** A rollback also undoes the count, so call this outside any transaction that a failed attempt aborts. */
export async function enforceRateLimit(
  database: Database,
  limit: RateLimit,
  subject: string,
  now: Date,
): Promise<void> {
  const { isAllowed, retryAfterSeconds } = await consumeRateLimit(database, limit, subject, now);
  if (isAllowed) return;
  throw new ApiError('RATE_LIMITED', `${limit.name} allows ${limit.maxCount} uses in ${limit.windowMs} ms`, {
    retryAfterSeconds,
  });
}

/** Undoes one counted use, for an attempt that failed through no fault of `subject`. */
export async function refundRateLimit(database: Database, limit: RateLimit, subject: string): Promise<void> {
  await database
    .updateTable('rateLimitCounters')
    .set({ useCount: sql`greatest(use_count - 1, 0)` })
    .where('key', '=', buildCounterKey(limit, subject))
    .execute();
}
