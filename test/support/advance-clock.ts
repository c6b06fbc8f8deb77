import { MINUTE_MS } from '@campus-ride/domain/time/durations';
import { WORKERS } from '@campus-ride/server/workers';
import { sql } from 'kysely';
import type { TestApp } from './create-test-app.ts';

const QUEUE_NAMES = WORKERS.map((worker) => worker.job.name);
const CRON_WORKERS = WORKERS.filter((worker) => worker.cron !== null);

async function findNextJob(app: TestApp, endTimeMs: number) {
  const { rows } = await sql<{ name: string; dueTimeMs: number }>`
    select name, ceil(extract(epoch from start_after) * 1000)::float8 as due_time_ms
    from pgboss.job
    where state <= 'active' and name = any(${QUEUE_NAMES}) and start_after <= ${new Date(endTimeMs)}
    order by start_after, name
    limit 1
  `.execute(app.context.database);
  return rows[0];
}

async function runJobsUntil(app: TestApp, endTimeMs: number) {
  for (let job = await findNextJob(app, endTimeMs); job; job = await findNextJob(app, endTimeMs)) {
    if (job.dueTimeMs > app.jobClock.now()) await app.jobClock.setTime(job.dueTimeMs);
    await app.context.jobQueue.drain(job.name);
  }
}

/** Workers do not poll while the clock is stopped, so a test calls this before it asserts the effect of a job. */
export function runDueJobs(app: TestApp) {
  return runJobsUntil(app, app.jobClock.now());
}

/** Runs each deferred job at its own due time. After a minute or more, each cron job also runs once, at the end. */
export async function advanceClock(app: TestApp, durationMs: number) {
  const endTimeMs = app.jobClock.now() + durationMs;
  await runJobsUntil(app, endTimeMs);
  await app.jobClock.setTime(endTimeMs);
  if (durationMs < MINUTE_MS) return;

  for (const worker of CRON_WORKERS) await worker.handleJob(app.context, {});
  await runDueJobs(app);
}

export function advanceClockTo(app: TestApp, timestamp: string) {
  return advanceClock(app, Date.parse(timestamp) - app.jobClock.now());
}
